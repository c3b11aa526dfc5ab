import path from 'node:path';

import { runExpo } from './expoCli.js';

export const WEB_EXPORT_DIRECTORY = path.resolve('dev/dist');
export const API_PATH = '/api';
export const BREACH_API_PATH = '/pwned';

/** Exports the development entry as an optimized web build. */
export function exportWebBuild() {
  return runExpo(['export', '--platform', 'web', '--output-dir', 'dist', 'dev'], {
    env: {
      EXPO_PUBLIC_API_URL: API_PATH,
      EXPO_PUBLIC_BREACH_API_URL: BREACH_API_PATH,
      EXPO_PUBLIC_STAND_INS: '',
    },
  });
}
