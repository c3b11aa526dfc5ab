/** Resolves to the name of the first SIGINT or SIGTERM. */
export function waitForShutdownSignal() {
  return new Promise((resolve) => {
    // The listeners stay registered, because both the terminal and npm deliver Ctrl-C.
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
