import express from 'express';

import { startHttpServer } from './startHttpServer.js';
import { findTestThreatTypes, KNOWN_THREAT_TYPES } from './testThreats.js';

const KNOWN_PARAMETERS = ['uri', 'threatTypes', 'key'];
const MATCH_LIFETIME_MS = 5 * 60 * 1000;

function sendError(response, code, status, message) {
  response.status(code).json({ error: { code, message, status } });
}

function findQueryError(query, requestedTypes) {
  const unknownName = Object.keys(query).find((name) => !KNOWN_PARAMETERS.includes(name));
  if (unknownName) return `Unknown query parameter "${unknownName}".`;
  if (typeof query.uri !== 'string' || query.uri === '') return 'Exactly one uri is required.';
  if (requestedTypes.length === 0) return 'threatTypes is required.';
  if (requestedTypes.some((type) => !KNOWN_THREAT_TYPES.includes(type))) {
    return 'threatTypes has an unknown value.';
  }
  return null;
}

function createReply(threatTypes) {
  if (threatTypes.length === 0) return {};
  // Google's timestamps have nanosecond precision.
  const expireTime = new Date(Date.now() + MATCH_LIFETIME_MS).toISOString().replace('Z', '000000Z');
  return { threat: { threatTypes, expireTime } };
}

function searchUri(request, response) {
  const { query } = request;
  const requestedTypes = [query.threatTypes ?? []].flat();
  const queryError = findQueryError(query, requestedTypes);
  if (!request.get('x-goog-api-key') && !query.key) {
    sendError(response, 403, 'PERMISSION_DENIED', 'An API key is required.');
  } else if (queryError) {
    sendError(response, 400, 'INVALID_ARGUMENT', queryError);
  } else {
    response.json(createReply(findTestThreatTypes(query.uri, requestedTypes)));
  }
}

/** Starts a stand-in for the Web Risk Lookup API. It accepts any key. `url` is an origin. */
export async function startWebRiskStub({ port, host } = {}) {
  const app = express();
  app.get('/v1/uris\\:search', searchUri);
  return startHttpServer(app, { port, host });
}
