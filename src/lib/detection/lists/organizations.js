import { BRAND_TABLES } from './brands/index.js';
import { parseRows, parseWords } from './table.js';

const AMBIGUITY_MARKER = '?';

let brands;
let ownersByDomain;

function parseHostWord(entry) {
  return {
    word: entry.replace(AMBIGUITY_MARKER, ''),
    isAmbiguous: entry.endsWith(AMBIGUITY_MARKER),
  };
}

function parseMessageName(entry) {
  return {
    name: entry.replace(AMBIGUITY_MARKER, ''),
    isAmbiguous: entry.endsWith(AMBIGUITY_MARKER),
  };
}

function parseBrandTable({ category, table }) {
  return parseRows(table).map(([name, hostWords, messageNames, domains]) => ({
    name: name.trim(),
    category,
    domains: parseWords(domains),
    hostWords: parseWords(hostWords).map(parseHostWord),
    messageNames: messageNames.split(',').map((entry) => parseMessageName(entry.trim())),
  }));
}

function buildOwnerIndex() {
  const index = new Map();
  for (const organization of getBrands()) {
    for (const domain of organization.domains) index.set(domain, organization);
  }
  return index;
}

/**
 * Returns the organisations that scams imitate, as
 * `{ name, category, domains, hostWords, messageNames }`. Every call returns the same records.
 */
export function getBrands() {
  brands ??= BRAND_TABLES.flatMap(parseBrandTable);
  return brands;
}

/**
 * Returns the organisation that owns the lower-case ASCII `host` or its nearest listed parent
 * domain, or null. A brand's record is the one in `getBrands()`; any other organisation's is
 * `{ name, domains }`. The caller must check the host against userContent.js before trusting it.
 */
export function findOwner(host) {
  ownersByDomain ??= buildOwnerIndex();
  let labelStart = 0;
  do {
    const owner = ownersByDomain.get(host.slice(labelStart));
    if (owner) return owner;
    labelStart = host.indexOf('.', labelStart) + 1;
  } while (labelStart > 0);
  return null;
}
