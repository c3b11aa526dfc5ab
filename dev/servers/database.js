import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

const LOCAL_POSTGRES_URL = 'postgres://postgres:postgres@127.0.0.1:5432';

export const DEFAULT_DATABASE_URL = `${LOCAL_POSTGRES_URL}/hookless_dev`;

const CONNECTION_TIMEOUT_MS = 5_000;
const MISSING_DATABASE_CODE = '3D000';
// duplicate_database, and the unique_violation that a concurrent CREATE DATABASE raises.
const EXISTING_DATABASE_CODES = ['42P04', '23505'];

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function removePassword(databaseUrl) {
  const url = new URL(databaseUrl);
  url.password = '';
  url.searchParams.delete('password');
  return url.href;
}

/** Runs one statement on its own connection and returns the rows. */
export async function runQuery(databaseUrl, sql, values) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const adminUrl = replaceDatabaseName(databaseUrl, 'postgres');
  try {
    await runQuery(adminUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  } catch (error) {
    if (!EXISTING_DATABASE_CODES.includes(error.code)) throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== MISSING_DATABASE_CODE) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates an empty database on the PostgreSQL server of TEST_DATABASE_URL, or on localhost. */
export async function createTemporaryDatabase() {
  const adminUrl = process.env.TEST_DATABASE_URL || `${LOCAL_POSTGRES_URL}/postgres`;
  const databaseName = `hookless_test_${randomBytes(8).toString('hex')}`;
  try {
    await runQuery(adminUrl, `CREATE DATABASE ${databaseName}`);
  } catch (cause) {
    const address = removePassword(adminUrl);
    throw new Error(`Cannot create a database at ${address}. Set TEST_DATABASE_URL.`, { cause });
  }
  return {
    url: replaceDatabaseName(adminUrl, databaseName),
    drop: () => runQuery(adminUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`),
  };
}
