import { createMetroConfig } from './metro.shared.js';

export default createMetroConfig(import.meta.dirname);
