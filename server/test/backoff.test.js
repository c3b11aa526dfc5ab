import { jest } from '@jest/globals';

import { createPremiumInstall } from './support/install.js';
import { setUpBackend } from './support/testBackend.js';

const FAILURE_THRESHOLD = 20;
const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 4_000;

const backend = setUpBackend();
let install;
let currentTime;

beforeEach(async () => {
  install = await createPremiumInstall(await backend.startInstance());
  currentTime = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => currentTime);
});

afterEach(() => jest.restoreAllMocks());

/** Sends lookups while the provider responds with `status`, then restores the provider. */
async function sendFailingLookups(lookupCount, status = 503) {
  backend.provider.setHandler((request, response) => response.sendStatus(status));
  for (let index = 0; index < lookupCount; index += 1) {
    await install.post('/threat/url').expect(502);
  }
  backend.provider.reset();
}

async function sendFailingTrials(trialCount) {
  for (let index = 0; index < trialCount; index += 1) {
    currentTime += MAX_DELAY_MS;
    await sendFailingLookups(1);
  }
}

test.each([403, 429, 503])('consecutive %i replies suspend Web Risk requests', async (status) => {
  await sendFailingLookups(FAILURE_THRESHOLD, status);

  const response = await install.post('/threat/url').expect(502);

  expect(response.body.error.code).toBe('provider_failed');
  expect(backend.provider.requests).toEqual([]);
});

test('failures that a success separates start no back-off', async () => {
  await sendFailingLookups(FAILURE_THRESHOLD - 1);
  await install.post('/threat/url').expect(200);
  await sendFailingLookups(FAILURE_THRESHOLD - 1);

  await install.post('/threat/url').expect(200);
});

test('URLs that Web Risk rejects with 400 start no back-off', async () => {
  await sendFailingLookups(FAILURE_THRESHOLD, 400);

  await install.post('/threat/url').expect(200);
});

describe('during a back-off', () => {
  beforeEach(() => sendFailingLookups(FAILURE_THRESHOLD));

  test('a lookup is not counted', async () => {
    await install.post('/threat/url').expect(502);

    expect(await backend.getUsageCount(install.id)).toBe(0);
  });

  test('AI analysis still works', async () => {
    await install.post('/ai/sms').expect(200);
  });

  test('failed trial requests increase the delay', async () => {
    await sendFailingTrials(2);

    currentTime += INITIAL_DELAY_MS;

    await install.post('/threat/url').expect(502);
  });

  test('lookups resume within the maximum delay, however long the outage was', async () => {
    await sendFailingTrials(10);

    currentTime += MAX_DELAY_MS;

    await Promise.all(Array.from({ length: 5 }, () => install.post('/threat/url').expect(200)));
  });
});
