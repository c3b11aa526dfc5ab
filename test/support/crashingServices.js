const WRITE_METHOD_NAMES = {
  files: ['clearImageCache', 'removeFile', 'writeText'],
  keystore: ['removeItem', 'setItem'],
  storage: ['multiRemove', 'removeItem', 'setItem'],
};

/**
 * Wraps `services` to simulate a killed process. After `crashAfter(writeCount)`, that many more
 * writes succeed and all later ones reject. `services` itself stays usable for the next launch.
 */
export function createCrashingServices(services) {
  let remainingWriteCount = Infinity;
  const crashingServices = {
    ...services,
    crashAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    hasCrashed: () => remainingWriteCount < 0,
  };

  for (const [serviceName, methodNames] of Object.entries(WRITE_METHOD_NAMES)) {
    crashingServices[serviceName] = { ...services[serviceName] };
    for (const methodName of methodNames) {
      crashingServices[serviceName][methodName] = async (...args) => {
        remainingWriteCount -= 1;
        if (remainingWriteCount < 0) throw new Error(`Crashed before ${methodName}`);
        return services[serviceName][methodName](...args);
      };
    }
  }
  return crashingServices;
}
