import { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import * as createTables from './migrations/001-create-tables.js';

// A migration must be idempotent: it runs again if the process exits before recording it.
const MIGRATIONS = [createTables];

const ACQUIRE_LOCK_SQL = "SELECT pg_advisory_xact_lock(hashtext('hookless_migrations'))";

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function runMigrations(databaseUrl) {
  // A separate pool, because the store's query timeout would abort a long migration.
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    dialectOptions: { connectionTimeoutMillis: 10_000 },
  });
  const umzug = new Umzug({
    migrations: MIGRATIONS,
    context: sequelize.getQueryInterface(),
    storage: new SequelizeStorage({ sequelize, tableName: 'schema_migrations' }),
    logger: undefined,
  });
  try {
    await sequelize.transaction(async (transaction) => {
      await sequelize.query(ACQUIRE_LOCK_SQL, { transaction });
      await umzug.up();
    });
  } finally {
    await sequelize.close();
  }
}
