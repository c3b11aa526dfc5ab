import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = path.resolve('node_modules/expo/bin/cli');

/** Runs the Expo CLI offline and unattended. Rejects with its output if it fails. */
export function runExpo(args, { cwd, env } = {}) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      JEST_WORKER_ID: undefined,
      NODE_ENV: 'production',
      ...env,
    },
  });
}
