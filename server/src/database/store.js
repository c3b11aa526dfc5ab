import { Op, QueryTypes, Sequelize } from 'sequelize';

import { DatabaseUnavailableError } from '../errors.js';
import { createIncrementBatcher } from './incrementBatcher.js';
import { defineModels } from './models.js';

export const POOL_SIZE = 10;

const QUERY_TIMEOUT_MS = 2_000;
const ACQUIRE_TIMEOUT_MS = 3_000;
const DELETE_BATCH_SIZE = 5_000;

// One statement checks and increments, so concurrent requests cannot exceed the limit.
// ORDER BY gives every statement the same lock order, which prevents deadlocks.
const INCREMENT_COUNTS_SQL = `
  INSERT INTO usage_rows (install_id, day, count)
  SELECT install_id, $2, 1 FROM unnest($1::uuid[]) AS install_id ORDER BY install_id
  ON CONFLICT (install_id, day) DO UPDATE SET count = usage_rows.count + 1
  WHERE usage_rows.count < $3
  RETURNING install_id, count`;

function wrapDatabaseErrors(operation) {
  return async (...parameters) => {
    try {
      return await operation(...parameters);
    } catch (error) {
      throw new DatabaseUnavailableError(error);
    }
  };
}

/** Keeps each DELETE within the query timeout, however many rows match `where`. */
async function destroyInBatches(model, where) {
  let deletedRowCount;
  do {
    deletedRowCount = await model.destroy({ where, limit: DELETE_BATCH_SIZE });
  } while (deletedRowCount === DELETE_BATCH_SIZE);
}

/** Creates the data access layer. A failed operation rejects with DatabaseUnavailableError. */
export function createStore(databaseUrl) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: POOL_SIZE, acquire: ACQUIRE_TIMEOUT_MS },
    dialectOptions: {
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      // The client-side timeout covers a silent network; the server-side one cancels the statement.
      query_timeout: QUERY_TIMEOUT_MS,
      statement_timeout: QUERY_TIMEOUT_MS,
    },
  });
  const { UsageRow, DeletionRequest } = defineModels(sequelize);

  async function incrementCounts(installIds, day, limit) {
    const rows = await sequelize.query(INCREMENT_COUNTS_SQL, {
      bind: [installIds, day, limit],
      type: QueryTypes.SELECT,
    });
    return new Map(rows.map((row) => [row.install_id, row.count]));
  }

  async function decrementUsage(installId, day) {
    await UsageRow.decrement('count', { where: { installId, day, count: { [Op.gt]: 0 } } });
  }

  /** The request stays "pending" if a later statement fails, and a retry completes it. */
  async function deleteInstallData(installId) {
    await DeletionRequest.upsert({ installId, requestedAt: new Date(), status: 'pending' });
    await UsageRow.destroy({ where: { installId } });
    await DeletionRequest.update({ status: 'done' }, { where: { installId } });
  }

  async function deleteRowsBefore(day) {
    await destroyInBatches(UsageRow, { day: { [Op.lt]: day } });
    await destroyInBatches(DeletionRequest, { requestedAt: { [Op.lt]: new Date(day) } });
  }

  return {
    incrementUsage: createIncrementBatcher(wrapDatabaseErrors(incrementCounts)),
    decrementUsage: wrapDatabaseErrors(decrementUsage),
    deleteInstallData: wrapDatabaseErrors(deleteInstallData),
    deleteRowsBefore: wrapDatabaseErrors(deleteRowsBefore),
    checkConnection: wrapDatabaseErrors(() => sequelize.authenticate()),
    close: () => sequelize.close(),
  };
}
