import express from 'express';
import helmet from 'helmet';

import {
  createBodyParser,
  createErrorHandler,
  createRateLimiter,
  createRequestLogger,
  disableCaching,
  rejectUnknownRoute,
} from './middleware.js';
import { registerApiRoutes } from './routes.js';

export function createApp({ config, logger, middleware, store, verifier, webRisk, ai }) {
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.disable('etag');

  app.use(...middleware, createRequestLogger(logger), helmet(), disableCaching);

  // Registered before the rate limiter, so that a 503 here always means the database.
  app.get('/health', async (request, response) => {
    await store.checkConnection();
    response.json({ status: 'ok' });
  });

  app.use(createRateLimiter(config.rateLimitPerMinute), createBodyParser());
  registerApiRoutes(app, { logger, store, verifier, webRisk, ai });
  app.use(rejectUnknownRoute, createErrorHandler(logger));
  return app;
}
