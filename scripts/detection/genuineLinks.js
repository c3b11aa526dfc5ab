import {
  BUSINESS_SUFFIXES,
  NAME_WORDS,
  PATH_TEMPLATES,
  PLATFORM_TEMPLATES,
  SERVICE_SUBDOMAINS,
  SHORT_LINK_TEMPLATES,
  SITE_BUILDER_TEMPLATES,
  TRADE_WORDS,
} from './genuineLinkParts.js';
import { pickItem } from './random.js';

const DIGITS = '0123456789';
const LOWER_CASE = 'abcdefghijklmnopqrstuvwxyz';
const UPPER_CASE = LOWER_CASE.toUpperCase();
const ALPHABET_BY_CODE = {
  a: LOWER_CASE,
  n: DIGITS,
  h: `${DIGITS}abcdef`,
  l: DIGITS + LOWER_CASE,
  u: DIGITS + UPPER_CASE,
  t: DIGITS + LOWER_CASE + UPPER_CASE,
};
const SHORT_NAME_LENGTHS = [3, 4, 5, 6];

function generateBusinessName(random) {
  const words = [pickItem(NAME_WORDS, random), pickItem(TRADE_WORDS, random)];
  if (random() < 0.3) words.unshift(pickItem(['the', 'my', pickItem(NAME_WORDS, random)], random));
  return words.join(random() < 0.25 ? '-' : '');
}

/** Replaces the placeholders that genuineLinkParts.js describes. */
export function fillTemplate(template, random) {
  return template
    .replaceAll('{uuid}', '{h8}-{h4}-{h4}-{h4}-{h12}')
    .replaceAll('{name}', () => generateBusinessName(random))
    .replace(/\{([a-z])(\d+)\}/g, (placeholder, code, length) =>
      Array.from({ length: Number(length) }, () => pickItem(ALPHABET_BY_CODE[code], random)).join(
        '',
      ),
    );
}

/** Returns a sign-in, payment, booking or tracking link on `host`, often on a subdomain of it. */
export function generateServiceLink(host, random) {
  const subdomain = random() < 0.4 ? `${pickItem(SERVICE_SUBDOMAINS, random)}.` : '';
  return `https://${subdomain}${host}${fillTemplate(pickItem(PATH_TEMPLATES, random), random)}`;
}

/** Returns a link of an invented small business on its own domain. */
export function generateBusinessLink(random) {
  const domain = `${generateBusinessName(random)}.${pickItem(BUSINESS_SUFFIXES, random)}`;
  return generateServiceLink(domain, random);
}

/** Returns a link on an invented company's own short domain, such as "mplbn.io". */
export function generateShortLink(random) {
  const consonants = generateBusinessName(random).replace(/(?!^)[aeiou-]/g, '');
  const name = consonants.slice(0, pickItem(SHORT_NAME_LENGTHS, random));
  const template = pickItem(SHORT_LINK_TEMPLATES, random).replace('{name}', name);
  return `https://${fillTemplate(template, random)}`;
}

/** Returns a link to the home page or to `path` of a site called `name` on a site builder. */
export function generateSiteBuilderLink(name, path, random) {
  const template = pickItem(SITE_BUILDER_TEMPLATES, random).replace('{name}', name);
  return `https://${fillTemplate(template, random)}${random() < 0.5 ? path : ''}`;
}

/** Returns a link to an invented app, form or document on a shared platform. */
export function generatePlatformLink(random) {
  return `https://${fillTemplate(pickItem(PLATFORM_TEMPLATES, random), random)}`;
}
