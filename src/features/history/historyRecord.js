import { i18n } from '@/i18n';
import { loadDetection } from '@/lib/loadDetection';

function maskLink({ input, normalizedUrl }, { removePrivateUrlParts }) {
  const publicUrl = removePrivateUrlParts(normalizedUrl);
  const isMasked = publicUrl !== normalizedUrl;
  return { input: isMasked ? publicUrl : input, normalizedUrl: publicUrl, isMasked };
}

function maskText({ kind, input, payload }, { analyzeInput, maskSecrets }) {
  const maskedInput = maskSecrets(kind, input);
  return {
    input: maskedInput,
    // Parsed again from the masked text, so that no field can retain a secret.
    payload: payload && analyzeInput({ kind, input: maskedInput }, i18n.t).payload,
    isMasked: maskedInput !== input,
  };
}

/** Converts a final check result to the record that History stores, with every secret removed. */
export async function toHistoryRecord(result) {
  const detection = await loadDetection();
  const { serverLimit, ...storedFields } = result;

  return {
    ...storedFields,
    ...(result.normalizedUrl ? maskLink(result, detection) : maskText(result, detection)),
    links: result.links.map((link) => ({
      ...link,
      url: detection.removePrivateUrlParts(link.url),
    })),
  };
}
