import { createHash } from 'node:crypto';

import cors from 'cors';
import express from 'express';

import { startHttpServer } from './startHttpServer.js';

const PREFIX_LENGTH = 5;
const FILLER_ROW_COUNT = 800;
const PADDING_ROW_COUNT = 150;
const HIGHEST_BREACH_COUNT = 37_615;

const COMMON_PASSWORDS = `
  password 123456 123456789 12345678 12345 1234567 1234567890 1234 111111 000000 123123 654321
  qwerty qwerty123 qwertyuiop asdfghjkl 1q2w3e4r abc123 password1 password123 Password Password1
  Password123 P@ssw0rd passw0rd admin welcome letmein iloveyou monkey dragon football baseball
  sunshine princess superman shadow master secret hello trustno1 changeme hunter2 pässword
`
  .trim()
  .split(/\s+/);

function computeSha1(text) {
  return createHash('sha1').update(text).digest('hex').toUpperCase();
}

// The counts are synthetic: they decrease with the password's index.
const BREACHED_HASHES = COMMON_PASSWORDS.map((password, index) => ({
  hash: computeSha1(password),
  count: Math.ceil(HIGHEST_BREACH_COUNT / (index + 1)),
}));

function formatRow({ hash, count }) {
  return `${hash.slice(PREFIX_LENGTH)}:${count}`;
}

function createRangeRows(prefix) {
  const matches = BREACHED_HASHES.filter(({ hash }) => hash.startsWith(prefix));
  const filler = Array.from({ length: FILLER_ROW_COUNT }, (_, index) => ({
    hash: computeSha1(`filler:${prefix}:${index}`),
    count: (index % 20) + 1,
  }));
  return [...matches, ...filler].map(formatRow).sort();
}

function createPaddingRows(prefix) {
  return Array.from({ length: PADDING_ROW_COUNT }, (_, index) =>
    formatRow({ hash: computeSha1(`padding:${prefix}:${index}`), count: 0 }),
  );
}

function sendRange(request, response) {
  const prefix = request.params.prefix.toUpperCase();
  response.type('text/plain');
  if (!/^[0-9A-F]{5}$/.test(prefix)) {
    response.status(400).send('The hash prefix must be 5 hexadecimal characters.');
    return;
  }
  const paddingRows = request.get('Add-Padding') === 'true' ? createPaddingRows(prefix) : [];
  response.send([...createRangeRows(prefix), ...paddingRows].join('\r\n'));
}

/** Starts a stand-in for the Pwned Passwords range API. */
export async function startBreachRangeStub({ port, host } = {}) {
  const app = express();
  app.use(cors({ methods: ['GET'], allowedHeaders: ['Add-Padding'] }));
  app.get('/range/:prefix', sendRange);
  app.all('/range/:prefix', (request, response) => response.sendStatus(405));
  return startHttpServer(app, { port, host });
}
