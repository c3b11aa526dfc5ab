import { execFileSync } from 'node:child_process';

function runScoreScript(input) {
  const output = execFileSync(process.execPath, ['scripts/score.js'], { input, encoding: 'utf8' });
  return output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}

function formatRequest(kind, input) {
  return JSON.stringify({ kind, input });
}

test('writes the documented fields for a link', () => {
  expect(runScoreScript(formatRequest('url', 'http://example.org:8080/a'))).toEqual([
    {
      verdict: 'safe',
      score: 10,
      normalizedUrl: 'http://example.org:8080/a',
      host: 'example.org',
      reasons: [{ code: 'plain_http', message: expect.stringContaining('http'), weight: 10 }],
      links: [],
    },
  ]);
});

test('lists the links of a message', () => {
  const [result] = runScoreScript(formatRequest('sms', 'The rota\u2028is at example.org/rota'));
  expect(result.links).toEqual([{ url: 'https://example.org/rota', host: 'example.org' }]);
});

test('writes one error line for each malformed or refused line', () => {
  const lines = ['{"kind":', 'null', '[]', '{"kind":"url"}', formatRequest('url', 'hello')];
  expect(runScoreScript(lines.join('\n'))).toEqual(
    lines.map(() => ({ error: expect.any(String) })),
  );
});

test('ignores a byte order mark, carriage returns and blank lines', () => {
  const input = `\ufeff${formatRequest('url', 'example.org')}\r\n\r\n${formatRequest('qr', 'HELLO')}\r\n`;
  expect(runScoreScript(input).map((result) => result.verdict)).toEqual(['safe', 'not_a_link']);
});

test('keeps the order of lines that span several input chunks', () => {
  const hosts = Array.from({ length: 3000 }, (_, index) => `shop${index}.example.org`);
  const input = hosts.map((host) => formatRequest('url', `${host}/ä`)).join('\n');
  expect(runScoreScript(input).map((result) => result.host)).toEqual(hosts);
});
