import punycode from 'punycode/punycode.js';
import { parse as parseDomain } from 'tldts';

import { findOwner } from '../lists/organizations.js';
import { SHORTENER_DOMAINS } from '../lists/shorteners.js';
import { FREE_HOSTING_DOMAINS, USER_CONTENT_HOSTS } from '../lists/userContent.js';

const DOMAIN_OPTIONS = { allowPrivateDomains: true, extractHostname: false };

// Suffixes whose registries admit only governments, armed forces, schools or banks.
const RESTRICTED_SUFFIX = new RegExp(
  `(?:^|\\.)(?:${[
    'gov|mil|edu|int|bank',
    '(?:gov|gob|gouv|govt|mil)\\.[a-z]{2}',
    'go\\.(?:jp|kr|id|th|ke|cr|tz|ug)',
    '(?:ac|nhs|police|sch)\\.uk|(?:ac|lg)\\.jp|edu\\.au|ac\\.nz',
    'gc\\.ca|gv\\.at|admin\\.ch|nic\\.in|bank\\.in',
  ].join('|')})$`,
);

/** Returns `host` and each domain above it, longest first, without the top-level domain. */
function listParentDomains(host) {
  const domains = [];
  for (let start = 0, end = host.indexOf('.'); end >= 0; end = host.indexOf('.', start)) {
    domains.push(host.slice(start));
    start = end + 1;
  }
  return domains;
}

/**
 * Builds the record that all link rules share. `siteDomain` is the part of the host that one
 * party controls: the registered domain, or a customer's subdomain on free hosting. `siteName` is
 * what that party chose: the host without "www." and without `siteSuffix`. `siteOwner` runs
 * `siteDomain`, and is the `owner` only where it also controls the content.
 */
export function createLinkRecord(urlParts, wrapperNames) {
  const { url, scheme, hasUserinfo, host, isIp, path, query, fragment } = urlParts;
  const { domain, publicSuffix, subdomain, isIcann, isPrivate } = parseDomain(host, DOMAIN_OPTIONS);
  const unicodeHost = host.includes('xn--') ? punycode.toUnicode(host) : host;
  const bareHost = host.startsWith('www.') ? host.slice('www.'.length) : host;
  const parentDomains = isIp ? [] : listParentDomains(bareHost);

  const hostingDomain =
    parentDomains.find((parent, index) => index > 0 && FREE_HOSTING_DOMAINS.has(parent)) ?? null;
  const registrySuffix = publicSuffix ?? '';
  const siteSuffix = hostingDomain?.length > registrySuffix.length ? hostingDomain : registrySuffix;
  const siteName = isIp ? '' : bareHost.slice(0, -siteSuffix.length - 1);
  const siteLabel = siteName.slice(siteName.lastIndexOf('.') + 1);

  const hasRestrictedSuffix = RESTRICTED_SUFFIX.test(registrySuffix);
  const isCustomerSite =
    hostingDomain !== null || (isPrivate === true && siteName !== '' && !hasRestrictedSuffix);
  const isUserContent =
    isCustomerSite || parentDomains.some((parent) => USER_CONTENT_HOSTS.has(parent));
  const siteOwner = isIp || isCustomerSite ? null : findOwner(host);
  // An owned subdomain of a shortener, such as maps.app.goo.gl, leads only to its owner.
  const isShortener =
    siteOwner === null && parentDomains.some((parent) => SHORTENER_DOMAINS.has(parent));

  return {
    url,
    scheme,
    hasUserinfo,
    host,
    unicodeHost,
    isPunycode: unicodeHost !== host,
    path,
    query,
    fragment,
    isIp,
    registeredDomain: domain,
    parentDomains,
    subdomainCount: subdomain ? subdomain.split('.').length : 0,
    topLevelDomain: registrySuffix.slice(registrySuffix.lastIndexOf('.') + 1),
    hasKnownSuffix: Boolean(isIcann || isPrivate),
    hasRestrictedSuffix,
    siteDomain: siteLabel ? `${siteLabel}.${siteSuffix}` : host,
    siteName,
    siteSubdomain: siteName.slice(0, -siteLabel.length - 1),
    siteLabel,
    siteSuffix,
    hostingDomain,
    isShortener,
    isUserContent,
    isKnownSite: !isCustomerSite && (siteOwner !== null || isUserContent || isShortener),
    siteOwner,
    owner: isUserContent || isShortener ? null : siteOwner,
    wrapperNames,
  };
}
