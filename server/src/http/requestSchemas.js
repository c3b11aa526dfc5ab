import { object, string } from 'yup';

import { ApiError } from '../errors.js';
import { isHttpUrl } from '../urls.js';

const MAX_TEXT_LENGTH = 2_000;
// Web Risk takes the URL in a query string, and Google limits the size of a request line.
const MAX_ENCODED_URL_LENGTH = 8_000;

const BODY_MESSAGE = 'The body must be a JSON object sent as application/json.';

// Every message is explicit, because Yup's default type error quotes the value.
function createStringSchema() {
  return string()
    .typeError(({ path }) => `${path} must be a string.`)
    .required(({ path }) => `${path} is required.`);
}

function createBodySchema(fields) {
  return object(fields).typeError(BODY_MESSAGE).required(BODY_MESSAGE);
}

const installIdSchema = createStringSchema().uuid(({ path }) => `${path} must be a UUID.`);

const installIdHeaderSchema = installIdSchema.label('X-Install-Id');

const urlSchema = createStringSchema()
  .test('protocol', 'url must be an http or https URL.', isHttpUrl)
  .test(
    'length',
    `url must be at most ${MAX_ENCODED_URL_LENGTH} bytes when percent-encoded.`,
    (url) => encodeURIComponent(URL.parse(url)?.href ?? '').length <= MAX_ENCODED_URL_LENGTH,
  );

const textSchema = createStringSchema()
  .matches(/\S/, 'text must not be blank.')
  .test(
    'length',
    `text must be at most ${MAX_TEXT_LENGTH} characters.`,
    (text) => [...text].length <= MAX_TEXT_LENGTH,
  );

export const threatBodySchema = createBodySchema({ installId: installIdSchema, url: urlSchema });
export const smsBodySchema = createBodySchema({ installId: installIdSchema, text: textSchema });
export const deletionBodySchema = createBodySchema({ installId: installIdSchema });
export const usageBodySchema = deletionBodySchema.partial().optional();

function validateInput(schema, input) {
  try {
    return schema.validateSync(input, { strict: true });
  } catch (error) {
    throw new ApiError(400, 'invalid_request', error.message);
  }
}

/** Returns the validated body, with the header's install id in lower case as `installId`. */
export function parseRequest(request, bodySchema) {
  const installId = validateInput(installIdHeaderSchema, request.get('X-Install-Id')).toLowerCase();
  const body = validateInput(bodySchema, request.body);
  if (body?.installId !== undefined && body.installId.toLowerCase() !== installId) {
    throw new ApiError(400, 'install_id_mismatch', 'installId must equal X-Install-Id.');
  }
  return { ...body, installId };
}
