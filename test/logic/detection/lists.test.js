import { parse as parseHost } from 'tldts';

import { BRAND_TABLES } from '@/lib/detection/lists/brands/index.js';
import { findOwner, getBrands } from '@/lib/detection/lists/organizations.js';
import { OTHER_ORGANIZATION_TABLES } from '@/lib/detection/lists/others/index.js';
import { SHORTENER_DOMAINS } from '@/lib/detection/lists/shorteners.js';
import { SUSPICIOUS_TLDS } from '@/lib/detection/lists/suspiciousTlds.js';
import {
  parseCells,
  parseDomains,
  parsePhrases,
  parseRows,
  parseWords,
} from '@/lib/detection/lists/table.js';
import { FREE_HOSTING_DOMAINS, USER_CONTENT_HOSTS } from '@/lib/detection/lists/userContent.js';

const ASCII_HOST = /^[a-z\d]+(?:(?:\.|-+)[a-z\d]+)*$/;
const GOVERNMENT_SUFFIX =
  /^(?:gov|govt|gob|gouv|go|gv|gc|lg|mil|nhs|nic|police|jus)(?:\.[a-z]{2})?$/;

const brands = getBrands();
const hostWords = brands.flatMap((brand) => brand.hostWords.map(({ word }) => word));
const messageNames = brands.flatMap((brand) => brand.messageNames.map(({ name }) => name));
const otherRows = OTHER_ORGANIZATION_TABLES.flatMap(parseRows);
const otherDomains = otherRows.flatMap(parseDomains);
const ownedDomains = [...brands.flatMap((brand) => brand.domains), ...otherDomains];

function findDuplicates(values) {
  return values.toSorted().filter((value, index, sorted) => value === sorted[index - 1]);
}

function isRegistrableHost(host) {
  const { domain, isIcann } = parseHost(host);
  return ASCII_HOST.test(host) && isIcann && domain !== null;
}

describe('table syntax', () => {
  test('an indented line continues the row above', () => {
    const rows = parseRows('\nFirst | a.example\n  b.example\nSecond | c.example\n');

    expect(rows.map(parseDomains)).toEqual([['a.example', 'b.example'], ['c.example']]);
  });

  test('phrases keep their inner spaces', () => {
    expect(parsePhrases(' Royal Mail,\n  Parcelforce ')).toEqual(['Royal Mail', 'Parcelforce']);
  });

  test.each([parseWords, parsePhrases])('%p returns no entries for a blank cell', (parseCell) => {
    expect(parseCell(' ')).toEqual([]);
  });

  test('every brand row has four cells', () => {
    const rows = BRAND_TABLES.flatMap(({ table }) => parseRows(table));

    expect(rows.filter((row) => parseCells(row).length !== 4)).toEqual([]);
  });

  test('every other organization row has two cells', () => {
    expect(otherRows.filter((row) => parseCells(row).length !== 2)).toEqual([]);
  });
});

describe('list sizes', () => {
  test.each([
    [400, 'brands', brands.length],
    [2500, 'domains of other organizations', otherDomains.length],
    [120, 'shorteners', SHORTENER_DOMAINS.size],
    [50, 'suspicious TLDs', SUSPICIOUS_TLDS.size],
    [300, 'free hosting domains', FREE_HOSTING_DOMAINS.size],
    [150, 'user content hosts', USER_CONTENT_HOSTS.size],
  ])('there are at least %i %s', (minCount, _listName, count) => {
    expect(count).toBeGreaterThanOrEqual(minCount);
  });
});

describe('domains', () => {
  test('an owned domain is registrable, or a suffix reserved for a government', () => {
    const suffixes = ownedDomains.filter((domain) => !isRegistrableHost(domain));

    expect(suffixes.filter((suffix) => !GOVERNMENT_SUFFIX.test(suffix))).toEqual([]);
  });

  test.each([
    ['shortener', SHORTENER_DOMAINS],
    ['free hosting domain', FREE_HOSTING_DOMAINS],
    ['user content host', USER_CONTENT_HOSTS],
  ])('every %s is valid under the Public Suffix List', (_listName, hosts) => {
    expect([...hosts].filter((host) => !isRegistrableHost(host))).toEqual([]);
  });

  test('every suspicious TLD is in the Public Suffix List', () => {
    expect([...SUSPICIOUS_TLDS].filter((tld) => !isRegistrableHost(`example.${tld}`))).toEqual([]);
  });

  test('no domain has two owners', () => {
    expect(findDuplicates(ownedDomains)).toEqual([]);
  });

  test.each([
    ['shortener', SHORTENER_DOMAINS],
    ['free hosting domain', FREE_HOSTING_DOMAINS],
  ])('no %s has an owner', (_listName, domains) => {
    expect([...domains].filter((domain) => findOwner(domain) !== null)).toEqual([]);
  });

  test('the shortener, free hosting and user content lists are disjoint', () => {
    const hosts = [...SHORTENER_DOMAINS, ...FREE_HOSTING_DOMAINS, ...USER_CONTENT_HOSTS];

    expect(findDuplicates(hosts)).toEqual([]);
  });
});

describe('getBrands', () => {
  test('parses a row into a complete record', () => {
    expect(brands.find(({ name }) => name === 'Chase')).toEqual({
      name: 'Chase',
      category: 'bank',
      domains: expect.arrayContaining(['chase.com', 'jpmorgan.com']),
      hostWords: expect.arrayContaining([
        { word: 'chase', isAmbiguous: true },
        { word: 'jpmorgan', isAmbiguous: false },
      ]),
      messageNames: expect.arrayContaining([
        { name: 'Chase', isAmbiguous: true },
        { name: 'Chase Bank', isAmbiguous: false },
      ]),
    });
  });

  test('covers every category', () => {
    const expectedCategories = parseWords(
      'bank payment delivery toll tax government carrier shop mail social crypto service',
    );

    expect(new Set(brands.map(({ category }) => category))).toEqual(new Set(expectedCategories));
  });

  test('every brand has a domain', () => {
    expect(brands.filter(({ domains }) => domains.length === 0)).toEqual([]);
  });

  test('every brand has a host word or a message name', () => {
    expect(
      brands.filter((brand) => brand.hostWords.length + brand.messageNames.length === 0),
    ).toEqual([]);
  });

  test('host words are lower-case host labels', () => {
    expect(hostWords.filter((word) => !/^[a-z\d][a-z\d-]*[a-z\d]$/.test(word))).toEqual([]);
  });

  test('message names are single lines of Latin script', () => {
    expect(messageNames.filter((name) => !/^[\p{Script=Latin}\d &'*+.-]+$/u.test(name))).toEqual(
      [],
    );
  });

  test.each([
    ['host word', hostWords],
    ['message name', messageNames],
    ['name', [...brands.map(({ name }) => name), ...otherRows.map((row) => parseCells(row)[0])]],
  ])('no two organizations share a %s', (_fieldName, values) => {
    expect(findDuplicates(values)).toEqual([]);
  });
});

describe('findOwner', () => {
  test.each([
    ['a main domain', 'paypal.com', 'PayPal'],
    ['a nested subdomain', 'a.b.tools.usps.com', 'USPS'],
    ['a country domain', 'www.amazon.co.jp', 'Amazon'],
    ['a closed short domain', 'amzn.to', 'Amazon'],
    ['a closed subdomain of an open shortener', 'maps.app.goo.gl', 'Google'],
    ['a user content host', 'docs.google.com', 'Google'],
    ['a host under a government suffix', 'www.leeds.gov.uk', 'UK Government'],
    ['an agency under a government suffix', 'www.tax.service.gov.uk', 'HMRC'],
  ])('finds the owner of %s', (_description, host, expectedName) => {
    expect(findOwner(host).name).toBe(expectedName);
  });

  test.each([
    ['an unlisted domain', 'example.org'],
    ['a listed domain used as a subdomain', 'paypal.com.example.net'],
    ['a domain that only ends in a listed one', 'quillbrookpineapple.com'],
    ['a government suffix used as a subdomain', 'gov.uk.example.net'],
    ['an open public suffix', 'co.uk'],
    ['an IP address', '192.0.2.1'],
    ['an Object.prototype key', 'constructor'],
    ['an empty host', ''],
  ])('returns null for %s', (_description, host) => {
    expect(findOwner(host)).toBeNull();
  });

  test('returns the same record as getBrands for a brand', () => {
    expect(findOwner('netflix.com')).toBe(brands.find(({ name }) => name === 'Netflix'));
  });

  test('returns only the name and domains for any other organization', () => {
    expect(findOwner('www.spothero.com')).toEqual({ name: 'SpotHero', domains: ['spothero.com'] });
  });
});
