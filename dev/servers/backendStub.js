import { setTimeout as sleep } from 'node:timers/promises';

import cors from 'cors';
import express from 'express';

import { createStandInAnalysis } from './standInAnalysis.js';
import { startHttpServer } from './startHttpServer.js';
import { findTestThreatTypes } from './testThreats.js';
import { ApiError, DailyLimitError } from '../../server/src/errors.js';
import { THREAT_TYPES } from '../../server/src/providers/threatTypes.js';
import { DAILY_LIMITS, getResetTime, getUtcDay } from '../../server/src/usage/dailyLimit.js';

const API_PATHS = ['/threat/url', '/ai/sms', '/usage', '/deletion'];

/** The stub accepts any bearer token as a premium entitlement. */
function hasBearerToken(request) {
  return /^Bearer \S+$/.test(request.get('Authorization') ?? '');
}

function getDailyLimit(request) {
  return hasBearerToken(request) ? DAILY_LIMITS.premium : DAILY_LIMITS.free;
}

function createDailyLimitError(request) {
  return new DailyLimitError(getDailyLimit(request), getResetTime(getUtcDay(new Date())));
}

function getInstallId(request) {
  const installId = request.get('X-Install-Id');
  if (!installId || (request.body?.installId ?? installId) !== installId) {
    throw new ApiError(400, 'invalid_request', 'X-Install-Id must be set and equal installId.');
  }
  return installId;
}

function requireBearerToken(request, response, next) {
  if (!hasBearerToken(request)) {
    throw new ApiError(401, 'invalid_entitlement', 'Authorization must hold a bearer token.');
  }
  next();
}

function sendApiError(error, request, response, next) {
  if (error instanceof ApiError) response.status(error.status).json(error);
  else next(error);
}

/**
 * Starts a stand-in for the backend that needs no database.
 *
 * `PUT /switches/:installId` replaces that install's switches; `{}` clears them.
 * - `delayMs`: time to wait before responding.
 * - `status`: an error status to respond with. 429 has the daily limit's body.
 * - `paths`: the routes that the switches apply to. The default is every route.
 */
export async function startBackendStub({ port, host } = {}) {
  const switchesByInstallId = new Map();
  const countByInstallId = new Map();

  async function applySwitches(request, response, next) {
    const switches = switchesByInstallId.get(getInstallId(request)) ?? {};
    const { delayMs, status, paths = API_PATHS } = switches;
    if (paths.includes(request.path)) {
      if (delayMs) await sleep(delayMs, undefined, { ref: false });
      if (status === 429) throw createDailyLimitError(request);
      if (status) throw new ApiError(status, 'internal_error', `The status switch is ${status}.`);
    }
    next();
  }

  function countCheck(request) {
    const installId = getInstallId(request);
    const count = (countByInstallId.get(installId) ?? 0) + 1;
    const limit = getDailyLimit(request);
    if (count > limit) throw createDailyLimitError(request);
    countByInstallId.set(installId, count);
    return { count, limit };
  }

  const app = express();
  app.use(cors({ origin: true }), express.json());
  app.get('/health', (request, response) => response.json({ status: 'ok' }));
  app.put('/switches/:installId', (request, response) => {
    switchesByInstallId.set(request.params.installId, request.body);
    response.sendStatus(204);
  });
  app.post(API_PATHS, applySwitches);
  app.post('/threat/url', requireBearerToken, (request, response) => {
    countCheck(request);
    const threatTypes = findTestThreatTypes(request.body.url, THREAT_TYPES);
    response.json({ match: threatTypes.length > 0, threatTypes });
  });
  app.post('/ai/sms', requireBearerToken, (request, response) => {
    countCheck(request);
    response.json(createStandInAnalysis(request.body.text));
  });
  app.post('/usage', (request, response) => response.json(countCheck(request)));
  app.post('/deletion', (request, response) => {
    countByInstallId.delete(getInstallId(request));
    response.json({ status: 'done' });
  });
  app.use(sendApiError);

  return startHttpServer(app, { port, host });
}
