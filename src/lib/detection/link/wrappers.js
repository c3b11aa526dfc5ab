import { decodePercentEscapes } from '../percentEscapes.js';

function getQueryValues({ query }, names) {
  return query
    .split('&')
    .filter((pair) => names.some((name) => pair.startsWith(`${name}=`)))
    .map((pair) => decodePercentEscapes(pair.slice(pair.indexOf('=') + 1)));
}

function createQueryReader(...names) {
  return (link) => getQueryValues(link, names);
}

function readProofpointV2(link) {
  return getQueryValues(link, ['u']).map((value) =>
    decodePercentEscapes(value.replace(/-/g, '%').replace(/_/g, '/')),
  );
}

const BASE64URL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

function decodeBase64Url(text) {
  if (!/^[\w-]*$/.test(text) || text.length % 4 === 1) return '';
  const base64 = text.replace(/-/g, '+').replace(/_/g, '/');
  const binary = atob(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
  return new TextDecoder().decode(Uint8Array.from(binary, (byte) => byte.charCodeAt(0)));
}

// Version 3 moves special characters to a base64 suffix. "*" marks one, and "**A" a run of two.
function readProofpointV3({ url }) {
  const start = url.indexOf('/v3/__') + '/v3/__'.length;
  const end = url.indexOf('__;', start);
  if (end < 0) return [url.slice(start).replace(/__$/, '')];

  const characters = [...decodeBase64Url(url.slice(end + '__;'.length).split('!', 1)[0])];
  const destination = url.slice(start, end).replace(/\*(?:\*([\w-]))?/g, (marker, runCode) => {
    const runLength = runCode ? BASE64URL_ALPHABET.indexOf(runCode) + 2 : 1;
    return characters.splice(0, runLength).join('') || marker;
  });
  return [destination];
}

function readBingClick(link) {
  return getQueryValues(link, ['u']).map((value) => decodeBase64Url(value.replace(/^a1/, '')));
}

function readGoogleAmp({ path, query }) {
  const destination = path.replace(/^\/amp\/s\//, 'https://').replace(/^\/amp\//, 'http://');
  return [decodePercentEscapes(destination) + (query && `?${query}`)];
}

function readLastPathSegment({ path }) {
  return [decodePercentEscapes(path.slice(path.lastIndexOf('/') + 1))];
}

// Stands for each country domain that the organization list confirms as Google's.
const GOOGLE_SEARCH = 'google.*';
const PROOFPOINT = ['urldefense.com', 'urldefense.us', 'urldefense.proofpoint.com'];
const SAFE_LINKS = ['safelinks.protection.outlook.com', 'safelinks.protection.office365.us'];

// Columns: name, domains (subdomains included), path pattern, destination reader.
// prettier-ignore
const WRAPPERS = [
  ['Outlook Safe Links', SAFE_LINKS, /^\//, createQueryReader('url')],
  ['Teams Safe Links', ['teams.cdn.office.net'], /\/safelinks\//, createQueryReader('url')],
  ['Proofpoint', PROOFPOINT, /^\/v1\/url$/, createQueryReader('u')],
  ['Proofpoint', PROOFPOINT, /^\/v2\/url$/, readProofpointV2],
  ['Proofpoint', PROOFPOINT, /^\/v3\/__/, readProofpointV3],
  ['Barracuda', ['linkprotect.cudasvc.com'], /^\/url$/, createQueryReader('a')],
  ['Cisco', ['secure-web.cisco.com'], /^\/[^/]+\/http/, readLastPathSegment],
  ['Trend Micro', ['trendmicro.com'], /^\/wis\/clicktime\//, createQueryReader('url')],
  ['Google', [GOOGLE_SEARCH], /^\/url$/, createQueryReader('q', 'url')],
  ['Google', [GOOGLE_SEARCH], /^\/amp\//, readGoogleAmp],
  ['Google Translate', [GOOGLE_SEARCH], /^\/(?:translate|website)$/, createQueryReader('u')],
  ['Google Ads', [GOOGLE_SEARCH, 'googleadservices.com'], /^(?:\/pagead)?\/aclk$/, createQueryReader('adurl')],
  ['Google Ads', ['doubleclick.net'], /^\/(?:aclk|pcs\/click)$/, createQueryReader('adurl')],
  ['YouTube', ['youtube.com'], /^\/redirect$/, createQueryReader('q')],
  ['Bing', ['bing.com'], /^\/ck\/a$/, readBingClick],
  ['DuckDuckGo', ['duckduckgo.com'], /^\/l\/$/, createQueryReader('uddg')],
  ['Facebook', ['facebook.com', 'messenger.com'], /^\/(?:l\.php|flx\/warn\/)$/, createQueryReader('u')],
  ['Instagram', ['l.instagram.com'], /^\/$/, createQueryReader('u')],
  ['Threads', ['l.threads.net', 'l.threads.com'], /^\/$/, createQueryReader('u')],
  ['WhatsApp', ['l.wl.co'], /^\/l$/, createQueryReader('u')],
  ['LinkedIn', ['linkedin.com'], /^\/(?:redir\/redirect|safety\/go)\/?$/, createQueryReader('url')],
  ['Reddit', ['out.reddit.com'], /^\//, createQueryReader('url')],
  ['Slack', ['slack-redir.net'], /^\/link$/, createQueryReader('url')],
  ['Steam', ['steamcommunity.com'], /^\/linkfilter\/?$/, createQueryReader('u', 'url')],
  ['TikTok', ['tiktok.com'], /^\/link\//, createQueryReader('target')],
  ['Tumblr', ['t.umblr.com'], /^\/redirect$/, createQueryReader('z')],
  ['VK', ['vk.com'], /^\/away\.php$/, createQueryReader('to')],
].map(([name, domains, pathPattern, readDestinations]) => ({
  name,
  domains,
  pathPattern,
  readDestinations,
}));

const WRAPPER_DOMAINS = new Set(WRAPPERS.flatMap((wrapper) => wrapper.domains));

/**
 * Returns `{ name, destinations }` when `link` is a known redirect wrapper, else null.
 * More than one destination means that the link names conflicting ones.
 */
export function readWrapper(link) {
  const domain =
    link.siteLabel === 'google' && link.owner !== null
      ? GOOGLE_SEARCH
      : link.parentDomains.find((parentDomain) => WRAPPER_DOMAINS.has(parentDomain));
  if (domain === undefined) return null;

  const wrapper = WRAPPERS.find(
    ({ domains, pathPattern }) => domains.includes(domain) && pathPattern.test(link.path),
  );
  const values = wrapper?.readDestinations(link) ?? [];
  if (values.length === 0) return null;

  // Beside "url", Google's "q" holds search terms.
  const webUrls = [...new Set(values.filter((value) => /^https?:/i.test(value)))];
  return { name: wrapper.name, destinations: webUrls.length > 0 ? webUrls : values.slice(-1) };
}
