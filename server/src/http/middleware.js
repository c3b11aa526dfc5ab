import { json } from 'express';
import { rateLimit } from 'express-rate-limit';

import { ApiError } from '../errors.js';

// Holds the longest text even when every character is a JSON-escaped surrogate pair.
const MAX_BODY_BYTES = 32 * 1024;

/** Logs the matched route and not the URL, which is client input. No client is identified. */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const { method, route } = request;
      logger.info(
        { method, route: route?.path, status: response.statusCode, durationMs },
        'Request completed',
      );
    });
    next();
  };
}

/** Limits requests per client address. It responds 503, because 429 means the daily limit. */
export function createRateLimiter(limitPerMinute) {
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // The library's validation prints header values to the console.
    validate: false,
    handler: (request, response, next) =>
      next(new ApiError(503, 'rate_limited', 'Too many requests from this address.')),
  });
}

function createBodyError(parserError) {
  if (parserError.status === 413) {
    return new ApiError(413, 'body_too_large', `The body must be at most ${MAX_BODY_BYTES} bytes.`);
  }
  return new ApiError(400, 'invalid_json', 'The body must be a JSON object in uncompressed UTF-8.');
}

/** Replaces the parser's errors, which quote the body. */
export function createBodyParser() {
  const parseJson = json({ limit: MAX_BODY_BYTES, inflate: false });
  return function parseBody(request, response, next) {
    parseJson(request, response, (error) => next(error && createBodyError(error)));
  };
}

export function rejectUnknownRoute() {
  throw new ApiError(404, 'not_found', 'No route matches this method and path.');
}

export function createErrorHandler(logger) {
  return function handleError(error, request, response, next) {
    const apiError =
      error instanceof ApiError
        ? error
        : new ApiError(500, 'internal_error', 'An unexpected error occurred.');
    if (apiError.status >= 500) logger.error({ error }, 'Request failed');
    if (apiError.status === 401) response.set('WWW-Authenticate', 'Bearer');
    response.status(apiError.status).json(apiError);
  };
}

// iOS caches a response together with its request, and that cache outlives a wipe of the app.
export function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
