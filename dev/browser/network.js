// NetInfo's web build listens to navigator.connection, which misses a return to online.
export const network = {
  isOffline: async () => !navigator.onLine,

  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(!navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};
