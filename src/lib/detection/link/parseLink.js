import { createErrorResult } from '../inputError.js';
import { createLinkRecord } from './linkRecord.js';
import { parseUrl } from './parseUrl.js';
import { readWrapper } from './wrappers.js';

// Each level parses the remaining text again, so unbounded nesting would take quadratic time.
const MAX_WRAPPER_DEPTH = 10;

// With these errors a wrapper leads nowhere, so the wrapper's own page is judged.
const NO_DESTINATION_CODES = new Set(['no_host', 'has_spaces']);

function parseWrappedLink(text, wrapperNames) {
  const parsed = parseUrl(text);
  if (parsed.error) return parsed;

  const link = createLinkRecord(parsed.urlParts, wrapperNames);
  const wrapper = readWrapper(link);
  if (wrapper === null) return { link };
  if (wrapper.destinations.length > 1) return createErrorResult('conflicting_destinations');
  if (wrapperNames.length === MAX_WRAPPER_DEPTH) return createErrorResult('too_many_wrappers');

  const unwrapped = parseWrappedLink(wrapper.destinations[0], [...wrapperNames, wrapper.name]);
  return NO_DESTINATION_CODES.has(unwrapped.error?.code) ? { link } : unwrapped;
}

/** Returns `{ link }` for the final destination of `text`, or `{ error }`. Makes no request. */
export function parseLink(text) {
  return parseWrappedLink(text, []);
}
