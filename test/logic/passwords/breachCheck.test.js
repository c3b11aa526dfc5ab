import { createBreachService } from '@/features/breach/breach.service';
import { createUsageStore } from '@/features/usage/usage.store';
import { createContainer } from '@/lib/container';

import { startHttpServer } from '../../../dev/servers/startHttpServer';
import { createTestServices } from '../../support/testServices';

const PASSWORD_SUFFIX = '1E4C9B93F3F0682250B6CF8331B7EE68FD8';
const OTHER_ROW = `${'A'.repeat(35)}:3`;

let server;
let requests;
let handleRequest;
let container;

function setReply(body, status = 200) {
  handleRequest = (response) => response.writeHead(status).end(body);
}

const checkPassword = (password) => container.resolve(createBreachService).checkPassword(password);
const getUsageCount = () => container.resolve(createUsageStore).getState().count;

beforeAll(async () => {
  server = await startHttpServer((request, response) => {
    requests.push({ method: request.method, url: request.url, headers: request.headers });
    handleRequest(response);
  });
});

afterAll(() => server.close());

beforeEach(() => {
  requests = [];
  setReply(OTHER_ROW);
  container = createContainer(createTestServices({ endpoints: { breachApiUrl: server.url } }));
});

afterEach(() => jest.useRealTimers());

test.each([
  ['CRLF rows', `${OTHER_ROW}\r\n${PASSWORD_SUFFIX}:37615`, 37615],
  ['LF rows', `${PASSWORD_SUFFIX}:2\n${OTHER_ROW}\n`, 2],
  ['no matching row', OTHER_ROW, 0],
  ['a matching padding row', `${OTHER_ROW}\r\n${PASSWORD_SUFFIX}:0`, 0],
])('a reply with %s gives its count', async (_, body, count) => {
  setReply(body);
  expect(await checkPassword('password')).toMatchObject({ status: 'answered', count });
});

test.each([
  ['Grünkohl-été7', '024C8', 'C041E10473954F3E925B2A37ADAABF62825'],
  [' plum kettle 48 ', 'D3A9A', 'EB072D91F6B797876399981881119C5C498'],
])('%j is hashed unchanged, as UTF-8', async (password, prefix, suffix) => {
  setReply(`${suffix}:9`);
  expect((await checkPassword(password)).count).toBe(9);
  expect(requests).toMatchObject([{ method: 'GET', url: `/range/${prefix}` }]);
});

test('the request asks for padding and carries no identifier', async () => {
  await checkPassword('password');
  expect(requests[0].headers).toEqual({
    accept: expect.any(String),
    'accept-encoding': expect.any(String),
    'add-padding': 'true',
    'cache-control': 'no-store',
    connection: expect.any(String),
    host: expect.any(String),
    'user-agent': 'Hookless',
  });
});

test('an answer counts as one check', async () => {
  await checkPassword('password');
  expect(getUsageCount()).toBe(1);
});

test.each([
  ['a captive portal', '<html><body>Sign in to Wi-Fi</body></html>', 200],
  ['an empty body', '', 200],
  ['a JSON body', '{}', 200],
  ['a truncated row', `${OTHER_ROW}\r\n1E4C9B93`, 200],
  ['partial content', OTHER_ROW, 206],
  ['status 404', '', 404],
  ['status 503', OTHER_ROW, 503],
])('%s is no answer', async (_, body, status) => {
  setReply(body, status);
  expect(await checkPassword('password')).toEqual({ status: 'unavailable' });
});

test('a check without an answer is refunded', async () => {
  handleRequest = (response) => response.destroy();
  await checkPassword('password');
  expect(getUsageCount()).toBe(0);
});

test("a check that fails after midnight is not refunded from the new day's count", async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate'],
    now: new Date(2027, 2, 10, 23, 59, 59),
  });
  handleRequest = (response) => {
    jest.advanceTimersByTime(2000);
    container.resolve(createUsageStore).getState().consumeCheck();
    response.destroy();
  };
  await checkPassword('password');
  expect(getUsageCount()).toBe(1);
});

test('a request times out after 8 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  handleRequest = () => jest.advanceTimersByTime(8000);
  expect(await checkPassword('password')).toEqual({ status: 'unavailable' });
});

test('an offline check sends nothing', async () => {
  container.services.network.isOffline = async () => true;
  expect(await checkPassword('password')).toEqual({ status: 'unavailable' });
  expect(requests).toEqual([]);
});

test('a check at the daily limit sends nothing', async () => {
  container.resolve(createUsageStore).setState({ count: 10 });
  expect(await checkPassword('password')).toEqual({ status: 'limitReached' });
  expect(requests).toEqual([]);
});
