import { getDefaultConfig } from 'expo/metro-config.js';
import path from 'node:path';

const config = getDefaultConfig(import.meta.dirname);

// The app's source is outside this project root.
config.watchFolders = [path.dirname(import.meta.dirname)];
config.resolver.assetExts.push('wasm');

export default config;
