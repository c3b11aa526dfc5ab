import { randomUUID } from 'node:crypto';

import express from 'express';

import { createStandInAnalysis } from './standInAnalysis.js';
import { startHttpServer } from './startHttpServer.js';

function findRequestError({ model, messages, stream, response_format: responseFormat } = {}) {
  if (!model) return 'model is required.';
  if (!Array.isArray(messages) || typeof messages.at(-1)?.content !== 'string') {
    return 'messages must end with a text message.';
  }
  if (stream) return 'The stand-in does not support streaming.';
  if (responseFormat?.type === 'json_schema' && !responseFormat.json_schema?.name) {
    return 'response_format.json_schema.name is required.';
  }
  return null;
}

/** The server sends `{message}` as JSON, whose escapes would hide keywords from the patterns. */
function getMessageText(content) {
  try {
    return JSON.parse(content).message;
  } catch {
    return content;
  }
}

function sendCompletion(request, response) {
  const message = findRequestError(request.body);
  if (message) {
    response.status(400).json({ error: { message, type: 'invalid_request_error', code: 400 } });
    return;
  }
  const { model, messages } = request.body;
  const content = JSON.stringify(createStandInAnalysis(getMessageText(messages.at(-1).content)));
  response.json({
    id: `chatcmpl-${randomUUID()}`,
    object: 'chat.completion',
    model,
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
  });
}

/** Starts a stand-in for a chat completions server. `url` is an origin; the API is under /v1. */
export async function startChatCompletionsStub({ port, host } = {}) {
  const app = express();
  app.post('/v1/chat/completions', express.json(), sendCompletion);
  return startHttpServer(app, { port, host });
}
