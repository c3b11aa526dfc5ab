import { hasAccountDetails } from './parseMessage.js';

// Digits among the letters, or no vowel: "k8zq2", "vqljmq". A lone 2 or 4 is a word: "way2go".
const GENERATED_LABEL =
  /^(?=[a-z\d]{5,12}$)(?:.*[a-z](?![24][a-z]|24[a-z])\d+[a-z].*|[^aeiou\d]+)$/;

function listUnrelatedLinks({ links }) {
  return links.filter(({ relation }) => relation === 'unrelated');
}

/** A link rule cannot trust an everyday word such as "chase" in a host. The sender settles it. */
export function matchSenderLookalike(message) {
  if (!message.sender) return null;
  const { brand, name } = message.sender;
  const lookalike = listUnrelatedLinks(message).find(({ link, organization }) => {
    const labelWords = link.siteLabel.split(/[^a-z]+/);
    return (
      !organization &&
      labelWords.length > 1 &&
      brand.hostWords.some(({ word }) => labelWords.includes(word))
    );
  });
  return lookalike ? { params: { institution: name, site: lookalike.link.siteDomain } } : null;
}

export function matchGeneratedDomain(message) {
  const match = listUnrelatedLinks(message).find(
    ({ link }) => GENERATED_LABEL.test(link.siteLabel) && link.path.length > 1,
  );
  return match ? { params: { site: match.link.siteDomain } } : null;
}

export function matchUnrelatedSite(message, findings) {
  if (findings.some(({ code }) => code === 'sender_mismatch')) return null;
  const [unrelated] = listUnrelatedLinks(message);
  if (!unrelated || hasAccountDetails(message)) return null;
  const { isKnownSite, host, siteDomain } = unrelated.link;
  return isKnownSite
    ? { variant: 'user_content', params: { site: host } }
    : { params: { site: siteDomain } };
}
