import { createPublicKey } from 'node:crypto';

import { number, object, string } from 'yup';

const MAX_PORT = 65_535;

function hasProtocol(url, protocols) {
  return protocols.includes(URL.parse(url)?.protocol);
}

function isHttpUrl(url) {
  return hasProtocol(url, ['http:', 'https:']);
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
  DATABASE_URL: createStringSchema('a postgres:// URL', (url) =>
    hasProtocol(url, ['postgres:', 'postgresql:']),
  ).required('DATABASE_URL is required'),
  PORT: createIntegerSchema().min(0).max(MAX_PORT).default(3000),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema().min(1).default(600),
  TRUST_PROXY: string().default('loopback, linklocal, uniquelocal'),
  ENTITLEMENT_PUBLIC_KEY: createStringSchema('a P-256 public key in PEM format', isP256PublicKey)
    // Many hosts accept only single-line environment variables.
    .transform((pem) => pem.replaceAll('\\n', '\n')),
  WEB_RISK_API_KEY: string().trim(),
  WEB_RISK_BASE_URL: createStringSchema(
    'an http(s) origin',
    (url) => isHttpUrl(url) && new URL(url).pathname === '/',
  ).default('https://webrisk.googleapis.com'),
  AI_BASE_URL: createStringSchema(
    'an http(s) URL that ends in /v1',
    (url) => isHttpUrl(url) && /\/v1\/?$/.test(url),
  ),
  AI_MODEL: string().when('AI_BASE_URL', {
    is: Boolean,
    then: (schema) => schema.required('AI_MODEL is required when AI_BASE_URL is set'),
  }),
  AI_API_KEY: string().trim(),
  AI_REASONING_EFFORT: string(),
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
