import express from 'express';

import { startHttpServer } from '../../../dev/servers/startHttpServer.js';

export const SAFE_ANALYSIS = { verdict: 'safe', score: 5, reasons: ['No warning signs.'] };

export function createCompletion(content, finishReason = 'stop') {
  return { choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] };
}

export function getCleanResult(request) {
  return request.method === 'GET' ? {} : createCompletion(JSON.stringify(SAFE_ANALYSIS));
}

export function sendCleanResult(request, response) {
  response.json(getCleanResult(request));
}

/** Starts a scriptable server that acts as both providers and records their requests. */
export async function startFakeProvider() {
  const requests = [];
  let handleRequest = sendCleanResult;

  const app = express().use(express.json(), (request, response) => {
    const { method, path, query, headers, body } = request;
    requests.push({ method, path, query, headers, body });
    return handleRequest(request, response);
  });

  function setHandler(handler) {
    handleRequest = handler;
  }

  function setReply(body) {
    setHandler((request, response) => response.json(body));
  }

  function reset() {
    requests.length = 0;
    setHandler(sendCleanResult);
  }

  return { ...(await startHttpServer(app)), requests, setHandler, setReply, reset };
}
