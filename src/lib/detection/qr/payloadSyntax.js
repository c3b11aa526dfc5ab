import { decodePercentEscapes } from '../percentEscapes.js';

const EMV_HEADER_LENGTH = 4;

function splitOnce(text, separator) {
  const index = text.indexOf(separator);
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

// Every parser returns `[key, value]` entries with lower-case keys.

/** Parses `KEY:value;KEY:value;;`, in which a backslash escapes a separator. */
export function parseKeyValueList(body) {
  const entries = [];
  for (const [item] of body.matchAll(/(?:\\[^]|[^;])+/g)) {
    const unescapedItem = item.replace(/\\([\\;,:"])/g, '$1');
    const keyMatch = /^\s*([a-z][a-z\d-]*):/i.exec(item);
    if (keyMatch) {
      entries.push([keyMatch[1].toLowerCase(), unescapedItem.slice(keyMatch[0].length)]);
    } else if (entries.length > 0) {
      // Some generators leave a semicolon inside a value unescaped.
      entries[entries.length - 1][1] += `;${unescapedItem}`;
    }
  }
  return entries;
}

/** Parses `path?key=value&key=value`. The path has the key ''. */
export function parseUriBody(body) {
  const [path, query] = splitOnce(body.replace(/^\/\//, ''), '?');
  const parameters = query
    .split('&')
    .map((parameter) => splitOnce(parameter, '='))
    .filter(([key]) => key !== '');
  return [['', path], ...parameters].map(([key, value]) => [
    key.toLowerCase(),
    decodePercentEscapes(value),
  ]);
}

/** Parses `first:second:…` into `keys`. The last value keeps any further colons. */
export function parseColonList(body, keys) {
  const values = body.split(':');
  return keys.map((key, index) => [
    key,
    values.slice(index, index === keys.length - 1 ? undefined : index + 1).join(':'),
  ]);
}

/** Parses the `KEY;PARAMETER=x:value` lines of vCard and iCalendar. */
export function parseContentLines(body) {
  const lines = body.replace(/\r?\n[ \t]/g, '').split(/[\r\n]+/);
  return lines.map((line) => {
    const [property, value] = splitOnce(line, ':');
    const key = property.split(';')[0].split('.').pop().toLowerCase();
    const components = value.match(/(?:\\.|[^;])+/g) ?? [];
    const text = key === 'url' ? value : components.join(', ');
    return [key, text.replace(/\\(.)/g, (_, escaped) => (/n/i.test(escaped) ? '\n' : escaped))];
  });
}

/** Parses an EMV merchant code: a two-digit tag, a two-digit length and a value, repeated. */
export function parseEmvFields(body) {
  const entries = [];
  let offset = 0;
  while (/^\d{4}$/.test(body.slice(offset, offset + EMV_HEADER_LENGTH))) {
    const valueStart = offset + EMV_HEADER_LENGTH;
    const valueEnd = valueStart + Number(body.slice(offset + 2, valueStart));
    entries.push([body.slice(offset, offset + 2), body.slice(valueStart, valueEnd)]);
    offset = valueEnd;
  }
  return entries;
}
