import { createPublicKey } from 'node:crypto';
import { isIP } from 'node:net';

import { number, object, string } from 'yup';

import { hasProtocol, isHttpUrl } from './urls.js';

const MAX_PORT = 65_535;
const NAMED_SUBNETS = ['loopback', 'linklocal', 'uniquelocal'];
const UNESCAPED_PERCENT_SIGN = /%(?![\da-f]{2})/i;

function isPostgresUrl(url) {
  return hasProtocol(url, ['postgres:', 'postgresql:']) && !UNESCAPED_PERCENT_SIGN.test(url);
}

/** Rejects userinfo, a query and a fragment, which the provider client would not send. */
function isBaseUrl(url, pathPattern) {
  if (!isHttpUrl(url)) return false;
  const { href, origin, pathname } = new URL(url);
  return href === origin + pathname && pathPattern.test(pathname);
}

// Express would read a hop count such as "1" as the address 0.0.0.1, and trust no proxy.
function isProxyList(list) {
  return list
    .split(',')
    .map((entry) => entry.trim())
    .every((entry) => NAMED_SUBNETS.includes(entry) || isIP(entry.split('/')[0]) !== 0);
}

function isP256PublicKey(pem) {
  // createPublicKey also accepts a private key, which the server must never hold.
  if (!pem.startsWith('-----BEGIN PUBLIC KEY-----')) return false;
  try {
    return createPublicKey(pem).asymmetricKeyDetails.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

function createStringSchema(requirement, isValid) {
  return string()
    .trim()
    .test({
      message: ({ path }) => `${path} must be ${requirement}`,
      skipAbsent: true,
      test: isValid,
    });
}

function createIntegerSchema() {
  return number()
    .typeError(({ path }) => `${path} must be an integer`)
    .integer();
}

const environmentSchema = object({
  DATABASE_URL: createStringSchema('a percent-encoded postgres:// URL', isPostgresUrl).required(
    'DATABASE_URL is required',
  ),
  PORT: createIntegerSchema().min(0).max(MAX_PORT).default(3000),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema().min(1).default(600),
  TRUST_PROXY: createStringSchema(
    'a comma-separated list of addresses or subnets',
    isProxyList,
  ).default(NAMED_SUBNETS.join(', ')),
  ENTITLEMENT_PUBLIC_KEY: createStringSchema('a P-256 public key in PEM format', isP256PublicKey)
    // Many hosts accept only single-line environment variables.
    .transform((pem) => pem.replaceAll('\\n', '\n')),
  WEB_RISK_API_KEY: string().trim(),
  WEB_RISK_BASE_URL: createStringSchema('an http(s) origin', (url) =>
    isBaseUrl(url, /^\/$/),
  ).default('https://webrisk.googleapis.com'),
  AI_BASE_URL: createStringSchema('an http(s) URL that ends in /v1 and has no credentials', (url) =>
    isBaseUrl(url, /\/v1\/?$/),
  ),
  AI_MODEL: string()
    .trim()
    .when('AI_BASE_URL', {
      is: Boolean,
      then: (schema) => schema.required('AI_MODEL is required when AI_BASE_URL is set'),
    }),
  AI_API_KEY: string().trim(),
  AI_REASONING_EFFORT: string().trim(),
});

function validateEnvironment(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  try {
    return environmentSchema.validateSync(Object.fromEntries(nonEmptyEntries), {
      abortEarly: false,
      stripUnknown: true,
    });
  } catch (error) {
    // The ValidationError is not the cause, because it holds every value, secrets included.
    throw new Error(`Invalid settings: ${error.errors.join('; ')}.`);
  }
}

/** Builds the server's configuration. A provider without settings is null. */
export function loadConfig(environment) {
  const settings = validateEnvironment(environment);
  const webRisk = { baseUrl: settings.WEB_RISK_BASE_URL, apiKey: settings.WEB_RISK_API_KEY };
  const ai = {
    baseUrl: settings.AI_BASE_URL,
    model: settings.AI_MODEL,
    apiKey: settings.AI_API_KEY,
    reasoningEffort: settings.AI_REASONING_EFFORT,
  };
  return {
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
    entitlementPublicKey: settings.ENTITLEMENT_PUBLIC_KEY ?? null,
    webRisk: webRisk.apiKey ? webRisk : null,
    ai: ai.baseUrl ? ai : null,
  };
}
