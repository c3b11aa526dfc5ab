import pino from 'pino';

import { ApiError } from './errors.js';

const STACK_FRAME = /^ +at .*/gm;

/**
 * Logs an allowlist of fields. Library errors quote their input in the message and carry request
 * headers, bodies or SQL parameters as properties.
 */
function serializeError(error) {
  const { name, message, stack, cause } = error;
  if (error instanceof ApiError) {
    return { name, message, cause: cause && serializeError(cause) };
  }
  const stackFrames = stack?.replace(message, '').match(STACK_FRAME);
  // Sequelize keeps the driver's error in `original`.
  return { name, code: error.original?.code ?? error.code, stack: stackFrames?.join('\n') };
}

/** Creates a JSON logger. Pass errors under the `error` key. */
export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
