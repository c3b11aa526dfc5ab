import { cipher } from './cipher';

const keystore = {
  getItem: async (key) => localStorage.getItem(`keystore:${key}`),
  setItem: async (key, value) => localStorage.setItem(`keystore:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`keystore:${key}`),
};

const files = {
  readText: async (fileName) => localStorage.getItem(`file:${fileName}`),
  hasFile: async (fileName) => localStorage.getItem(`file:${fileName}`) !== null,
  writeText: async (fileName, text) => localStorage.setItem(`file:${fileName}`, text),
  removeFile: async (fileName) => localStorage.removeItem(`file:${fileName}`),
  // The browser's picker keeps no copy of an image.
  clearImageCache: async () => {},
};

// A page cannot block screenshots, so the state is exposed as an attribute for tests to read.
const blockingKeys = new Set();
const screenCapture = {
  async block(key) {
    blockingKeys.add(key);
    document.body.toggleAttribute('data-capture-blocked', true);
  },
  async unblock(key) {
    blockingKeys.delete(key);
    document.body.toggleAttribute('data-capture-blocked', blockingKeys.size > 0);
  },
};

const backgroundTimer = {
  schedule(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

export const passwordServices = {
  backgroundTimer,
  // A browser sets its own User-Agent, and the service's CORS policy rejects Cache-Control.
  breachClientHeaders: {},
  cipher,
  files,
  keystore,
  screenCapture,
};
