import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { LOOPBACK_HOST } from '../../../dev/servers/startHttpServer.js';

const ENTRY_PATH = fileURLToPath(new URL('../../src/index.js', import.meta.url));

/** Runs the production entry point. It rejects with the output if the process exits early. */
export async function startServerProcess(settings) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const outputLines = [];

  const port = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      outputLines.push(line);
      const entry = JSON.parse(line);
      if (entry.msg === 'Listening') resolve(entry.port);
    });
    exitCode.then((code) => reject(new Error(`Exit code ${code}: ${outputLines.join('\n')}`)));
  });

  /** Sends SIGTERM and resolves to the exit code. */
  function stop() {
    child.kill('SIGTERM');
    return exitCode;
  }

  return { url: `http://${LOOPBACK_HOST}:${port}`, stop };
}
