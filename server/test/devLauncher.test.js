import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { createTemporaryDatabase } from '../../dev/servers/database.js';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const COPIED_PATHS = ['dev/start.js', 'dev/package.json'];
const LINKED_PATHS = ['dev/launcher', 'dev/servers', 'server', 'node_modules'];

let rootDirectory;
let database;

// The launcher runs from a temporary root, which leaves the developer's own .env untouched.
beforeAll(async () => {
  database = await createTemporaryDatabase();
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'hookless-'));
  for (const name of COPIED_PATHS) {
    await cp(path.join(REPOSITORY_DIRECTORY, name), path.join(rootDirectory, name));
  }
  for (const name of LINKED_PATHS) {
    await symlink(path.join(REPOSITORY_DIRECTORY, name), path.join(rootDirectory, name));
  }
});

afterAll(async () => {
  await rm(rootDirectory, { recursive: true });
  await database.drop();
});

/** Returns standard error. One setting must be invalid, so that the launcher exits before Expo. */
async function getStartupError(envFileLines, environment) {
  await writeFile(path.join(rootDirectory, '.env'), envFileLines.join('\n'));
  const { stderr } = await promisify(execFile)(process.execPath, ['dev/start.js'], {
    cwd: rootDirectory,
    env: { DATABASE_URL: database.url, ...environment },
    timeout: 30_000,
  }).catch((error) => error);
  return stderr;
}

test('a setting in .env is read after a line of spaces', async () => {
  const errorOutput = await getStartupError(['AI_MODEL=model', '  ', 'APP_PORT=invalid']);

  expect(errorOutput).toContain('APP_PORT must be a port number.');
});

test('the environment takes precedence over .env', async () => {
  const errorOutput = await getStartupError(['APP_PORT=8081'], { APP_PORT: 'invalid' });

  expect(errorOutput).toContain('APP_PORT must be a port number.');
});

test('ENTITLEMENT_PUBLIC_KEY is not validated, because the test key replaces it', async () => {
  const errorOutput = await getStartupError(['ENTITLEMENT_PUBLIC_KEY=invalid', 'TRUST_PROXY=1']);

  expect(errorOutput).toContain('TRUST_PROXY');
  expect(errorOutput).not.toContain('ENTITLEMENT_PUBLIC_KEY');
});
