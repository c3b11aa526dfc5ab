import { json as readJson } from 'node:stream/consumers';

import { createChecksStore } from '@/features/checks/checks.store';
import { createHistoryStore } from '@/features/history/history.store';

import { startHttpServer } from '../../../dev/servers/startHttpServer';
import { createPremiumContainer } from '../../support/premiumServices';

const SAFE_LINK = { kind: 'url', input: 'example.org' };
const PLAIN_MESSAGE = { kind: 'sms', input: 'See you at six' };
const NO_MATCH = { match: false, threatTypes: [] };

function respondWith(body, status = 200) {
  return (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** Runs one premium check to its end against a backend that answers with `respond(response)`. */
async function runPremiumCheck(check, respond, overrides) {
  const requests = [];
  const server = await startHttpServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await readJson(request) });
    respond(response);
  });
  const container = await createPremiumContainer({
    endpoints: { apiUrl: server.url },
    ...overrides,
  });
  const checksStore = container.resolve(createChecksStore);
  const recordSaved = new Promise((resolve) => {
    container
      .resolve(createHistoryStore)
      .subscribe(({ records }) => records[0] && resolve(records[0]));
  });

  const { resultId } = await checksStore.getState().runCheck(check);
  const record = await recordSaved;
  await server.close();

  const storedText = [...container.services.storage.items.values()].join();
  return { result: checksStore.getState().results.get(resultId), record, requests, storedText };
}

afterEach(() => jest.useRealTimers());

describe('Web Risk', () => {
  test('a match makes a clean link Dangerous with a score of 90', async () => {
    const { result } = await runPremiumCheck(
      SAFE_LINK,
      respondWith({ match: true, threatTypes: ['MALWARE'] }),
    );

    expect(result).toMatchObject({
      verdict: 'dangerous',
      score: 90,
      sources: ['rules', 'webrisk'],
    });
  });

  test('no match keeps the local score', async () => {
    const check = { kind: 'qr', input: 'http://192.168.4.7/login@bank' };
    const { result } = await runPremiumCheck(check, respondWith(NO_MATCH));

    expect(result).toMatchObject({ verdict: 'dangerous', score: 65, remoteStatus: 'done' });
  });

  test.each([
    ['HTML', '<html>Sign in</html>'],
    ['truncated JSON', '{"match": fal'],
    ['an empty object', {}],
    ['a string in place of a boolean', { match: 'false', threatTypes: [] }],
  ])('a 200 with %s is a failure, not a clean result', async (name, body) => {
    const { result } = await runPremiumCheck(SAFE_LINK, respondWith(body));

    expect(result).toMatchObject({ remoteStatus: 'failed', sources: ['rules'] });
  });
});

describe('AI analysis', () => {
  test('a higher AI score decides the verdict, whatever its verdict field says', async () => {
    const analysis = { verdict: 'safe', score: 70, reasons: ['First', 'Second'] };
    const { result } = await runPremiumCheck(PLAIN_MESSAGE, respondWith(analysis));

    expect(result).toMatchObject({
      verdict: 'dangerous',
      score: 70,
      reasons: [{ weight: 70 }, { weight: 0 }],
    });
  });

  test('a lower AI score leaves the rules score', async () => {
    const check = { kind: 'sms', input: 'Your parcel is held, pay fee at bit.ly/x1' };
    const rulesOnly = await runPremiumCheck(check, respondWith({}, 500));
    const withAi = await runPremiumCheck(check, respondWith({ score: 5, reasons: ['Ordinary'] }));

    expect(withAi.result).toMatchObject({
      score: rulesOnly.result.score,
      sources: ['rules', 'ai'],
    });
  });

  test('a score without reasons still counts', async () => {
    const { result } = await runPremiumCheck(
      PLAIN_MESSAGE,
      respondWith({ score: 40, reasons: [] }),
    );

    expect(result).toMatchObject({ verdict: 'suspicious', reasons: [{ weight: 40 }] });
  });

  test('an out-of-range score is a failure', async () => {
    const { result } = await runPremiumCheck(
      PLAIN_MESSAGE,
      respondWith({ score: 140, reasons: [] }),
    );

    expect(result.remoteStatus).toBe('failed');
  });
});

describe('requests', () => {
  test('carry the install id and the entitlement', async () => {
    const { requests } = await runPremiumCheck(SAFE_LINK, respondWith(NO_MATCH));

    expect(requests[0].headers).toMatchObject({
      authorization: 'Bearer signed-token',
      'x-install-id': requests[0].body.installId,
    });
  });

  test.each([
    [SAFE_LINK, '/threat/url'],
    [PLAIN_MESSAGE, '/ai/sms'],
    [{ kind: 'qr', input: 'HELLO' }, '/usage'],
  ])('for %j go only to %s', async (check, expectedPath) => {
    const { requests } = await runPremiumCheck(check, respondWith({}));

    expect(requests.map((request) => request.path)).toEqual([expectedPath]);
  });

  test('are retried once after a network error', async () => {
    const { requests } = await runPremiumCheck(SAFE_LINK, (response) => response.destroy());

    expect(requests).toHaveLength(2);
  });

  test.each([401, 429, 500])('are not retried after status %i', async (status) => {
    const { requests } = await runPremiumCheck(SAFE_LINK, respondWith({}, status));

    expect(requests).toHaveLength(1);
  });

  test('time out after 8 s and are not retried', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
    const { result, requests } = await runPremiumCheck(SAFE_LINK, () =>
      jest.advanceTimersByTime(8000),
    );

    expect(result.remoteStatus).toBe('failed');
    expect(requests).toHaveLength(1);
  });

  test("report a 429 with the server's reset time", async () => {
    const serverLimit = { limit: 100, resetAt: '2027-03-11T00:00:00.000Z' };
    const { result } = await runPremiumCheck(SAFE_LINK, respondWith(serverLimit, 429));

    expect(result).toMatchObject({ remoteStatus: 'limited', serverLimit });
  });

  test('are skipped in a build without a backend address', async () => {
    const { result } = await runPremiumCheck(SAFE_LINK, respondWith(NO_MATCH), {
      endpoints: { apiUrl: null },
    });

    expect(result).toMatchObject({ remoteStatus: 'failed', verdict: 'safe' });
  });
});

test.each([
  ['url', 'https://ann:marker77@example.org/a', 'marker77'],
  ['qr', 'https://example.org/a#marker77', 'marker77'],
  ['url', 'https://www.google.com/url?q=https%3A%2F%2Fann%3Amarker77%40example.org', 'marker77'],
  ['qr', 'WIFI:T:WPA;S:Attic;P:marker77;;', 'marker77'],
  ['qr', 'WIFI:T:WPA;S:Attic;P:marker77.com;;', 'marker77'],
  ['qr', 'otpauth://totp/Mail:ann?secret=MARKERAAAAAAAAAA&issuer=Mail', 'MARKER'],
  ['sms', 'Urgent: your PayPal code is 48291375, send me the code now', '48291375'],
  ['sms', 'Your code is 48291375, or tap https://example.org/v/48291375', '48291375'],
  ['sms', 'Sign in at https://ann:marker77@example.org/a#marker77 today', 'marker77'],
])(
  'the secret in %s input %s reaches neither the server nor storage',
  async (kind, input, secret) => {
    const { requests, storedText } = await runPremiumCheck({ kind, input }, respondWith({}));

    expect(requests).toHaveLength(1);
    expect(JSON.stringify(requests)).not.toContain(secret);
    expect(storedText).not.toContain(secret);
  },
);
