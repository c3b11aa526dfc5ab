import { toDisplayText } from '@/utils/displayText';

// `isProtected` is the value of useScreenProtection.

export const MASK = '••••••••';

export function getDisplayLabel(label, isProtected) {
  return isProtected ? toDisplayText(label) : MASK;
}

/** Hides an input's text without unmounting it, so that it keeps its value and focus. */
export function getInputConcealment(isProtected) {
  return { opacity: isProtected ? 1 : 0 };
}
