import { ApiError } from '../errors.js';
import { createUsageCounter } from '../usage/counter.js';
import { DAILY_LIMITS } from '../usage/dailyLimit.js';
import {
  deletionBodySchema,
  parseRequest,
  smsBodySchema,
  threatBodySchema,
  usageBodySchema,
} from './requestSchemas.js';

function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
}

/** `verifier`, `webRisk` and `ai` are null when their settings are missing. */
export function registerApiRoutes(app, { logger, store, verifier, webRisk, ai }) {
  const usageCounter = createUsageCounter(store, logger);

  async function getEntitledInstallId(request) {
    const token = getBearerToken(request);
    return token && verifier ? verifier.getEntitledInstallId(token) : null;
  }

  async function authorizeLookup(request, installId, provider) {
    if (!provider || !verifier) {
      throw new ApiError(503, 'not_configured', 'This lookup is not configured on the server.');
    }
    const entitledInstallId = await getEntitledInstallId(request);
    if (entitledInstallId === null) {
      throw new ApiError(401, 'invalid_entitlement', 'The token is missing, invalid or expired.');
    }
    if (entitledInstallId !== installId) {
      throw new ApiError(403, 'entitlement_mismatch', 'The token belongs to another install.');
    }
  }

  app.post('/threat/url', async (request, response) => {
    const { installId, url } = parseRequest(request, threatBodySchema);
    await authorizeLookup(request, installId, webRisk);
    const threatTypes = await usageCounter.runCountedLookup(installId, () =>
      webRisk.findThreatTypes(url),
    );
    response.json({ match: threatTypes.length > 0, threatTypes });
  });

  app.post('/ai/sms', async (request, response) => {
    const { installId, text } = parseRequest(request, smsBodySchema);
    await authorizeLookup(request, installId, ai);
    response.json(await usageCounter.runCountedLookup(installId, () => ai.analyzeMessage(text)));
  });

  app.post('/usage', async (request, response) => {
    const { installId } = parseRequest(request, usageBodySchema);
    const isPremium = (await getEntitledInstallId(request)) === installId;
    const limit = isPremium ? DAILY_LIMITS.premium : DAILY_LIMITS.free;
    response.json({ count: await usageCounter.countCheck(installId, limit), limit });
  });

  app.post('/deletion', async (request, response) => {
    const { installId } = parseRequest(request, deletionBodySchema);
    await store.deleteInstallData(installId);
    response.json({ status: 'done' });
  });
}
