import {
  parseColonList,
  parseContentLines,
  parseEmvFields,
  parseKeyValueList,
  parseUriBody,
} from './payloadSyntax.js';

const SECRET_FIELDS = new Set(['password', 'secret']);
const DATE_FIELDS = new Set(['start', 'end']);

/**
 * The first format whose `prefix` matches applies. `parse` receives the text after the prefix, and
 * `fields` maps the format's keys to field names, in display order.
 */
const PAYLOAD_FORMATS = [
  {
    type: 'wifi',
    prefix: /^WIFI:/i,
    parse: parseKeyValueList,
    fields: { s: 'network', i: 'username', p: 'password', t: 'security' },
  },
  {
    type: 'phone',
    prefix: /^(?:tel|callto|facetime(?:-audio)?):/i,
    parse: parseUriBody,
    fields: { '': 'phone' },
  },
  {
    type: 'sms',
    prefix: /^(?:sms|mms)(?:to)?:(?=[^:]*\?)/i,
    parse: parseUriBody,
    fields: { '': 'phone', body: 'message' },
  },
  {
    type: 'sms',
    prefix: /^(?:sms|mms)(?:to)?:/i,
    parse: (body) => parseColonList(body, ['to', 'body']),
    fields: { to: 'phone', body: 'message' },
  },
  {
    type: 'email',
    prefix: /^mailto:|^(?=[\w.+-]+@[\w-]+(?:\.[\w-]+)+$)/i,
    parse: parseUriBody,
    fields: {
      '': 'email',
      to: 'email',
      cc: 'copy',
      bcc: 'copy',
      subject: 'subject',
      body: 'message',
    },
  },
  {
    type: 'email',
    prefix: /^MATMSG:/i,
    parse: parseKeyValueList,
    fields: { to: 'email', sub: 'subject', body: 'message' },
  },
  {
    type: 'email',
    prefix: /^SMTP:/i,
    parse: (body) => parseColonList(body, ['to', 'subject', 'body']),
    fields: { to: 'email', subject: 'subject', body: 'message' },
  },
  {
    type: 'contact',
    prefix: /^MECARD:/i,
    parse: parseKeyValueList,
    fields: {
      n: 'name',
      org: 'organization',
      tel: 'phone',
      email: 'email',
      adr: 'address',
      url: 'website',
      note: 'note',
    },
  },
  {
    type: 'contact',
    prefix: /^BEGIN:VCARD/i,
    parse: parseVCard,
    fields: {
      fn: 'name',
      n: 'name',
      org: 'organization',
      title: 'jobTitle',
      tel: 'phone',
      email: 'email',
      adr: 'address',
      url: 'website',
      note: 'note',
    },
  },
  {
    type: 'calendar',
    prefix: /^BEGIN:(?:VCALENDAR|VEVENT)/i,
    parse: parseContentLines,
    fields: {
      summary: 'title',
      dtstart: 'start',
      dtend: 'end',
      location: 'place',
      url: 'website',
      description: 'note',
    },
  },
  {
    type: 'authenticator',
    prefix: /^(?:apple-)?otpauth:(?:\/\/[a-z]*\/?)?/i,
    parse: parseUriBody,
    fields: { issuer: 'issuer', '': 'account', secret: 'secret' },
  },
  {
    type: 'authenticator',
    prefix: /^otpauth-migration:/i,
    parse: parseUriBody,
    fields: { data: 'secret' },
  },
  {
    type: 'payment',
    prefix: /^upi:/i,
    parse: parseUriBody,
    fields: {
      pn: 'payee',
      pa: 'account',
      am: 'amount',
      cu: 'currency',
      tn: 'note',
      url: 'website',
    },
  },
  {
    type: 'payment',
    prefix:
      /^(?:bitcoin|bitcoincash|dogecoin|ethereum|lightning|litecoin|monero|payto|solana|tron):(?=\S)/i,
    parse: parseUriBody,
    fields: { label: 'payee', '': 'account', amount: 'amount', message: 'note' },
  },
  // A SEPA credit transfer and a Swiss QR-bill have one value on each line.
  {
    type: 'payment',
    prefix: /^(?=BCD\r?\n00\d\r?\n)/,
    parse: parseNumberedLines,
    fields: {
      line6: 'payee',
      line7: 'account',
      line8: 'amount',
      line10: 'reference',
      line11: 'note',
    },
  },
  {
    type: 'payment',
    prefix: /^(?=SPC\r?\n02\d\d\r?\n)/,
    parse: parseNumberedLines,
    fields: {
      line6: 'payee',
      line4: 'account',
      line19: 'amount',
      line20: 'currency',
      line29: 'reference',
      line30: 'note',
    },
  },
  {
    type: 'payment',
    prefix: /^000201(?=.*6304[\da-f]{4}$)/i,
    parse: parseEmvFields,
    fields: { 54: 'amount', 59: 'payee', 60: 'place' },
  },
  {
    type: 'bookmark',
    prefix: /^MEBKM:/i,
    parse: parseKeyValueList,
    fields: { title: 'title', url: 'website' },
  },
  {
    type: 'bookmark',
    prefix: /^URL(?:TO)?:/i,
    parse: (body) => [['url', body]],
    fields: { url: 'website' },
  },
  {
    type: 'location',
    prefix: /^geo:/i,
    parse: parseUriBody,
    fields: { '': 'coordinates', q: 'place' },
  },
];

function parseNumberedLines(body) {
  return body.split(/\r?\n/).map((line, index) => [`line${index + 1}`, line]);
}

/** Drops the structured name (N) when the card also has a display name (FN). */
function parseVCard(body) {
  const entries = parseContentLines(body);
  const hasDisplayName = entries.some(([key, value]) => key === 'fn' && value !== '');
  return hasDisplayName ? entries.filter(([key]) => key !== 'n') : entries;
}

/** Turns an iCalendar date such as 20270314T183000Z into "2027-03-14 18:30 UTC". */
function formatCalendarDate(value) {
  return value
    .replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3')
    .replace(/T(\d\d)(\d\d)\d\d/, ' $1:$2')
    .replace(/Z$/, ' UTC');
}

function createField(name, value) {
  return {
    name,
    value: DATE_FIELDS.has(name) ? formatCalendarDate(value) : value,
    isSecret: SECRET_FIELDS.has(name),
  };
}

/**
 * Returns `{ type, fields, publicText }` for a QR payload that is not a link. `publicText` has
 * every decoded value that is not a secret, including those that no field shows.
 */
export function parsePayload(text) {
  const trimmedText = text.trim();
  const plainText = { type: 'text', fields: [createField('text', text)], publicText: text };
  const format = PAYLOAD_FORMATS.find(({ prefix }) => prefix.test(trimmedText));
  if (!format) return plainText;

  const entries = format.parse(trimmedText.replace(format.prefix, ''));
  const fields = Object.entries(format.fields).flatMap(([fieldKey, name]) =>
    entries
      .filter(([key, value]) => key === fieldKey && value !== '')
      .map(([, value]) => createField(name, value)),
  );
  if (fields.length === 0) return plainText;

  const publicText = entries
    .filter(([key]) => !SECRET_FIELDS.has(format.fields[key]))
    .map(([, value]) => value)
    .join('\n');
  return { type: format.type, fields, publicText };
}
