import path from 'node:path';

import { config as loadEnvFile } from 'dotenv';

import { waitForShutdownSignal } from '../server/src/shutdownSignal.js';
import { startBackend } from './launcher/backend.js';
import { startExpo } from './launcher/expo.js';
import { waitForParentExit } from './launcher/parentExit.js';
import { selectPort } from './launcher/ports.js';
import { printSummary } from './launcher/summary.js';
import { startBreachRangeStub } from './servers/breachRangeStub.js';
import { getStandInProviders } from './servers/devServer.js';

const ENV_FILE_PATH = path.join(import.meta.dirname, '..', '.env');
const DEFAULT_APP_PORT = 8081;

const runningServices = [];

/** Starts every service and resolves to Expo's exit code. */
async function runServices() {
  const appPort = await selectPort('APP_PORT', DEFAULT_APP_PORT);
  const standIns = getStandInProviders(process.env).map(({ name }) => name);

  const backend = await startBackend();
  if (backend) runningServices.push(backend);

  let breachApiUrl = process.env.EXPO_PUBLIC_BREACH_API_URL;
  if (!breachApiUrl) {
    const breachStub = await startBreachRangeStub();
    runningServices.push(breachStub);
    standIns.push('breach');
    breachApiUrl = breachStub.url;
  }

  const expo = startExpo(appPort, {
    EXPO_PUBLIC_API_URL: backend?.url ?? '',
    EXPO_PUBLIC_BREACH_API_URL: breachApiUrl,
    EXPO_PUBLIC_STAND_INS: standIns.join(','),
  });
  runningServices.push(expo);

  if (await expo.waitUntilReady()) {
    printSummary({ appUrl: expo.url, serverUrl: backend?.url, standIns });
  }
  return expo.exitCode;
}

// Node 20's process.loadEnvFile drops the setting that follows a line of spaces.
loadEnvFile({ path: ENV_FILE_PATH });

const shutdownRequest = Promise.race([waitForShutdownSignal(), waitForParentExit()]);
try {
  process.exitCode = await Promise.race([runServices(), shutdownRequest.then(() => 0)]);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
while (runningServices.length > 0) await runningServices.pop().close();
// A signal can arrive while a service is still starting.
process.exit();
