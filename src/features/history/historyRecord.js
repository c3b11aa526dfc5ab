import { i18n } from '@/i18n';
import { loadDetection } from '@/lib/loadDetection';

function maskLink({ input, normalizedUrl }, { removePrivateUrlParts }) {
  const publicUrl = removePrivateUrlParts(normalizedUrl);
  const isMasked = publicUrl !== normalizedUrl;
  return { input: isMasked ? publicUrl : input, normalizedUrl: publicUrl, isMasked };
}

function maskText({ kind, input, links, payload }, { analyzeInput, maskSecrets }) {
  const maskedInput = maskSecrets(input);
  // Parsed again from the masked text, so that no field or URL can retain a secret.
  const masked = analyzeInput({ kind, input: maskedInput }, i18n.t);

  return {
    input: maskedInput,
    payload: payload && masked.payload,
    // Each link keeps its verdict, which may rest on a part that masking removed.
    links: links.map((link, index) => {
      const maskedLink = masked.links[index];
      return {
        ...link,
        url: maskedLink?.host === link.host ? maskedLink.url : `https://${link.host}`,
      };
    }),
    isMasked: maskedInput !== input,
  };
}

/** Converts a final check result to the record that History stores, with every secret removed. */
export async function toHistoryRecord(result) {
  const detection = await loadDetection();
  const { serverLimit, ...storedFields } = result;
  const maskFields = result.normalizedUrl ? maskLink : maskText;
  return { ...storedFields, ...maskFields(result, detection) };
}
