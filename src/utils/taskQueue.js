/** Returns `enqueue(task)`, which runs async tasks one at a time in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueue(task) {
    const result = lastTask.then(() => task());
    // The caller receives the rejection through `result`; later tasks must still run.
    lastTask = result.catch(() => {});
    return result;
  };
}
