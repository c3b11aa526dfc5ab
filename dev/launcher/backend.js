import { loadConfig } from '../../server/src/config.js';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  removePassword,
} from '../servers/database.js';
import { startDevServer } from '../servers/devServer.js';
import { selectPort } from './ports.js';

function printDatabaseHelp(databaseUrl, error) {
  console.warn(`
Cannot use PostgreSQL at ${removePassword(databaseUrl)}: ${error.message || error.code}
Start PostgreSQL, or set DATABASE_URL in .env or the environment, for example:
  DATABASE_URL=postgres://user:password@127.0.0.1:5432/hookless_dev
The server is not started. Free features work, and premium lookups are skipped.
`);
}

/** Starts the dev server, or explains the problem and returns null if PostgreSQL is unusable. */
export async function startBackend() {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  // Validates the address before it is used. startDevServer validates the other settings.
  const { port: defaultPort } = loadConfig({ DATABASE_URL: databaseUrl });
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    printDatabaseHelp(databaseUrl, error);
    return null;
  }
  const port = await selectPort('PORT', defaultPort);
  return startDevServer({ port, databaseUrl, environment: process.env });
}
