import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { signEntitlement } from './entitlement.js';

const DEFAULT_FIELDS_BY_PATH = {
  '/threat/url': { url: 'https://example.test/' },
  '/ai/sms': { text: 'See you at six' },
};

/** Creates an API client for one install. Without `token` it is a free install. */
export function createInstall(serverUrl, { id = randomUUID(), token } = {}) {
  /** Returns a supertest request with the install's headers and no body. */
  function createRequest(path) {
    const request = supertest(serverUrl).post(path).set('X-Install-Id', id);
    return token ? request.auth(token, { type: 'bearer' }) : request;
  }

  /** Sends a valid body for `path`, with `fields` overriding its own. */
  function post(path, fields) {
    return createRequest(path).send({ installId: id, ...DEFAULT_FIELDS_BY_PATH[path], ...fields });
  }

  return { id, token, createRequest, post };
}

export async function createPremiumInstall(serverUrl, createToken = signEntitlement) {
  const id = randomUUID();
  return createInstall(serverUrl, { id, token: await createToken(id) });
}
