import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** npm forwards SIGTERM only to the shell that runs a script, and dash exits without relaying it. */
export async function waitForParentExit() {
  const parentPid = process.ppid;
  while (process.ppid === parentPid) await sleep(POLL_INTERVAL_MS);
}
