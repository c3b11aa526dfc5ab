import path from 'node:path';

import { createMetroConfig } from '../metro.shared.js';

const config = createMetroConfig(import.meta.dirname);

// The app's source is outside this project root.
config.watchFolders = [path.dirname(import.meta.dirname)];
config.resolver.assetExts.push('wasm');

export default config;
