import { array, object, string } from 'yup';

import { createJsonClient } from './jsonClient.js';
import { buildPromptMessages, parseAnalysis, RESPONSE_FORMAT } from './messageAnalysis.js';

const TIMEOUT_MS = 6_000;
const MAX_OUTPUT_TOKENS = 512;

const choiceSchema = object({
  // Truncated output also has status 200, with finish_reason "length".
  finish_reason: string().required().oneOf(['stop']),
  message: object({ content: string().required() }).required(),
});

const completionSchema = object({
  choices: array(choiceSchema.required()).required().min(1),
}).required();

function parseCompletion(reply) {
  const { choices } = completionSchema.validateSync(reply, { strict: true });
  return parseAnalysis(choices[0].message.content);
}

/** Creates a client for any server that implements the chat completions protocol. */
export function createChatCompletionsClient({ baseUrl, model, apiKey, reasoningEffort }) {
  const requestJson = createJsonClient({
    providerName: 'AI',
    baseUrl,
    headers: {
      'content-type': 'application/json',
      ...(apiKey && { authorization: `Bearer ${apiKey}` }),
    },
    timeoutMs: TIMEOUT_MS,
    parseReply: parseCompletion,
  });

  /** Resolves to `{verdict, score, reasons}`. */
  function analyzeMessage(text) {
    return requestJson({
      method: 'POST',
      path: '/chat/completions',
      body: JSON.stringify({
        model,
        messages: buildPromptMessages(text),
        response_format: RESPONSE_FORMAT,
        max_tokens: MAX_OUTPUT_TOKENS,
        reasoning_effort: reasoningEffort,
        temperature: 0,
        stream: false,
      }),
    });
  }

  return { analyzeMessage };
}
