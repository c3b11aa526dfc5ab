// Reads JSON lines {"kind", "input"} from standard input and writes one JSON result per line.
import { pipeline } from 'node:stream/promises';

import { i18n } from '../src/i18n/index.js';
import { analyzeInput } from '../src/lib/detection/index.js';

function scoreLine(line) {
  let request;
  try {
    request = JSON.parse(line);
  } catch {
    return { error: 'The line is not valid JSON. Expected {"kind": "url", "input": "…"}.' };
  }

  const result = analyzeInput(request ?? {}, i18n.t);
  if (result.error) return { error: result.error.message };
  return {
    verdict: result.verdict,
    score: result.score,
    normalizedUrl: result.normalizedUrl,
    host: result.link?.host ?? null,
    reasons: result.reasons,
    links: result.links.map(({ url, host }) => ({ url, host })),
  };
}

// trim() also removes a byte order mark and a carriage return.
function scoreLines(lines) {
  return lines
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((line) => `${JSON.stringify(scoreLine(line))}\n`)
    .join('');
}

// readline is avoided because newer versions split at U+2028, which JSON strings may contain.
async function* scoreChunks(chunks) {
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = chunk.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop();
    yield scoreLines(lines);
  }
  yield scoreLines([partialLine]);
}

try {
  await pipeline(process.stdin.setEncoding('utf8'), scoreChunks, process.stdout);
} catch (error) {
  // EPIPE means that the reader, such as `head`, has all the output it needs.
  if (error.code !== 'EPIPE') throw error;
}
