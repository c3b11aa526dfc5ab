import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const POLL_INTERVAL_MS = 250;
const KILL_TIMEOUT_MS = 5_000;

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_METRO_LAZY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

async function isResponding(url) {
  try {
    return (await fetch(url, { method: 'HEAD' })).ok;
  } catch {
    return false;
  }
}

/** Runs `expo start` on the dev project. `publicSettings` are its EXPO_PUBLIC_ variables. */
export function startExpo(port, publicSettings) {
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port), PROJECT_DIRECTORY],
    {
      env: { ...process.env, ...EXPO_ENVIRONMENT, ...publicSettings },
      // With piped output, Expo shows no interactive menu and leaves Ctrl-C to this process.
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  child.stdout.pipe(process.stdout);

  const url = `http://localhost:${port}`;
  const exitCode = once(child, 'exit').then(([code]) => code);

  /** Resolves to true once `url` responds, or to false if Expo exits first. */
  async function waitUntilReady() {
    while (child.exitCode === null && child.signalCode === null) {
      if (await isResponding(url)) return true;
      await sleep(POLL_INTERVAL_MS);
    }
    return false;
  }

  async function close() {
    child.kill('SIGTERM');
    const timer = setTimeout(() => child.kill('SIGKILL'), KILL_TIMEOUT_MS);
    await exitCode;
    clearTimeout(timer);
  }

  return { url, exitCode, waitUntilReady, close };
}
