const TEST_HOST = 'testsafebrowsing.appspot.com';

const THREAT_TYPE_BY_PATH = new Map([
  ['/s/malware.html', 'MALWARE'],
  ['/s/phishing.html', 'SOCIAL_ENGINEERING'],
  ['/s/unwanted.html', 'UNWANTED_SOFTWARE'],
  ['/s/social_engineering_extended_coverage.html', 'SOCIAL_ENGINEERING_EXTENDED_COVERAGE'],
]);

export const KNOWN_THREAT_TYPES = [...THREAT_TYPE_BY_PATH.values()];

/** Returns the `requestedTypes` that list `url`. Only Google's test URLs are listed. */
export function findTestThreatTypes(url, requestedTypes) {
  const parsedUrl = URL.parse(url);
  if (parsedUrl?.hostname !== TEST_HOST) return [];
  return requestedTypes.filter((type) => type === THREAT_TYPE_BY_PATH.get(parsedUrl.pathname));
}
