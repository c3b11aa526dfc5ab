// C0 and C1 controls except tab and line breaks, and all bidirectional formatting characters.
const UNSAFE_CHARACTERS =
  /[\u0000-\u0008\u000B\u000C\u000E-\u001F\u007F-\u009F\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Replaces characters that can hide or reorder untrusted `text` with U+FFFD. */
export function toDisplayText(text) {
  return text.replace(UNSAFE_CHARACTERS, '\uFFFD');
}
