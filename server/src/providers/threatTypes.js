// SOCIAL_ENGINEERING_EXTENDED_COVERAGE is omitted: any match makes a link Dangerous, and up to
// 10% of that list's matches are false positives.
export const THREAT_TYPES = ['MALWARE', 'SOCIAL_ENGINEERING', 'UNWANTED_SOFTWARE'];
