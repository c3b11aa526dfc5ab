import { BRAND_TABLES } from './brands/index.js';
import { OTHER_ORGANIZATION_TABLES } from './others/index.js';
import { parseCells, parseDomains, parsePhrases, parseRows, parseWords } from './table.js';

const AMBIGUITY_MARKER = '?';

let brands;
let brandsByDomain;
let otherRowsByDomain;

function parseMarkedEntry(entry, fieldName) {
  return {
    [fieldName]: entry.replace(AMBIGUITY_MARKER, ''),
    isAmbiguous: entry.endsWith(AMBIGUITY_MARKER),
  };
}

function parseBrand(row, category) {
  const [name, hostWords, messageNames] = parseCells(row);
  return {
    name,
    category,
    domains: parseDomains(row),
    hostWords: parseWords(hostWords).map((entry) => parseMarkedEntry(entry, 'word')),
    messageNames: parsePhrases(messageNames).map((entry) => parseMarkedEntry(entry, 'name')),
  };
}

function indexByDomain(entries, getDomains) {
  const index = new Map();
  entries.forEach((entry) => getDomains(entry).forEach((domain) => index.set(domain, entry)));
  return index;
}

function findBrand(domain) {
  brandsByDomain ??= indexByDomain(getBrands(), (brand) => brand.domains);
  return brandsByDomain.get(domain) ?? null;
}

// The index holds unparsed rows, because building every record would double its build time.
function findOtherOrganization(domain) {
  otherRowsByDomain ??= indexByDomain(OTHER_ORGANIZATION_TABLES.flatMap(parseRows), parseDomains);
  const row = otherRowsByDomain.get(domain);
  return row ? { name: parseCells(row)[0], domains: parseDomains(row) } : null;
}

/**
 * Returns the organisations that scams imitate, as
 * `{ name, category, domains, hostWords, messageNames }`. Every call returns the same records.
 */
export function getBrands() {
  brands ??= BRAND_TABLES.flatMap(({ category, table }) =>
    parseRows(table).map((row) => parseBrand(row, category)),
  );
  return brands;
}

/**
 * Returns the organisation that owns the lower-case ASCII `host` or its nearest listed parent
 * domain, or null. A brand's record is the one in `getBrands()`; any other organisation's is
 * `{ name, domains }`. The caller must check the host against userContent.js before trusting it.
 */
export function findOwner(host) {
  let labelStart = 0;
  do {
    const domain = host.slice(labelStart);
    const owner = findBrand(domain) ?? findOtherOrganization(domain);
    if (owner) return owner;
    labelStart = host.indexOf('.', labelStart) + 1;
  } while (labelStart > 0);
  return null;
}
