// In a serialized URL, "/" and "@" inside the userinfo and "#" outside the fragment are escaped.
const USERINFO = /^(https?:\/\/)[^/?#]*@/;

/** Returns `normalizedUrl` without its userinfo and fragment, which can hold secrets. */
export function removePrivateUrlParts(normalizedUrl) {
  return normalizedUrl.split('#', 1)[0].replace(USERINFO, '$1');
}
