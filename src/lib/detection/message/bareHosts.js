import { findBrandOccurrences } from '../link/brandIndex.js';
import { hasOnlyStopWords } from '../link/hostWords.js';
import { parseWords } from '../lists/table.js';

// Top-level domains that are also words, names or abbreviations. People leave out the space after
// a full stop, so "ok.so" or "home.call" is usually prose.
const WORD_SUFFIXES = new Set(
  parseWords(`
  ac ad af al am ar as at aw ba bb be bf bt by cd cr cu cv do ec eg er et gd gf gm gn gt hm hr id
  im in is it je ke ki km kg la li lt lv ma me mm mo mr ms mt mu my na ne ni no nr nu om pa pe ph
  pl pm pr ps pt re ro rs sa se si sl so sr st tc th to us ye yt actor airtel amazon apple art
  audio auto baby band bank bar beauty beer best bet bike black blue boo book booking box business
  buy cab cafe call camp car cards care cars case cash center channel chase chat cheap christmas
  church citi city cleaning click clinic coach coffee college company computer contact cooking
  cool country credit cricket dad dance data date day deal deals delivery dental dentist diet
  direct discount doctor dog dot download drive earth eat email energy events exchange express
  fail faith family fan farm fast feedback film final fire fish fit flights flowers fly food
  football free fun fund game games garden gift gifts gives giving gold golf google got green
  group guide guru hair hdfc health help here holiday homes horse hospital hot house how hsbc ice
  insurance jio jobs joy kids kim kitchen land law life like limited living loan lol london love
  ltd makeup man map market meet men menu mobile mom money movie music name network new news next
  now office one open paris party pay pet pharmacy phone photo photos pics pictures pin ping pink
  pizza place play plus post press pub radio read red rent repair report rest review rich rip
  rocks room run safe sale save sbi school search seat secure security select services sex sexy
  shoes shopping show silk sky smart smile social song sport spot star study style sucks support
  talk tax taxi team tel tennis tickets tips today total town trade training travel trust vet
  video visa vote watch weather wed wedding win wine work works world wow wtf xxx yoga you`),
);
// A capital after lower-case text or a number starts a sentence, as in "done.Shop" or "1234.HSBC".
const SENTENCE_START = /\.(?!Com$|Org$)[A-Z][a-z]+$|[a-z\d]\.(?!COM$|NET$|ORG$)[A-Z]+$/;
// The end of a code, amount or date. As a link, a code would be stored unmasked.
const NUMBER = /^(?:[a-z]{1,3}-)?[\d-]+$/;
const FILE_EXTENSIONS = new Set(['md', 'mov', 'py', 'sh', 'zip']);

const LINK_INTRODUCTION =
  /(?:\b(?:visit|click|tap|go ?to|link|site|website|url|log ?in|sign in|online|details|pay|verify|confirm|update|claim)(?: (?:here|now|it))?(?: (?:at|on|to|via))?:? ?|\b(?:here|at|via|now): ?)$/i;
// Longer than nearly every word of everyday English.
const MIN_COMPOUND_NAME_LENGTH = 13;

function isHostLike(name) {
  return (
    name.length >= MIN_COMPOUND_NAME_LENGTH || /[a-z]{2}-[a-z\d]{3}|[a-z]{3}\d+[a-z]{2}/.test(name)
  );
}

/** Tells whether `labels` pair a brand with an official-sounding ending: "royalmail.delivery". */
function isBrandedHost(labels) {
  return (
    hasOnlyStopWords(labels[labels.length - 1]) &&
    findBrandOccurrences(labels[0]).some(
      ({ brandWord, before, after }) => !brandWord.isAmbiguous && hasOnlyStopWords(before + after),
    )
  );
}

/**
 * Tells whether `address`, which has no scheme, was written as a link rather than as two
 * sentences or a file name. `precedingText` is the text just before it.
 */
export function isBareLink(address, precedingText) {
  const [host] = address.split(/[:/?#]/, 1);
  const labels = host.toLowerCase().split('.');
  if (labels.length < 2) return false;
  if (labels[0] === 'www') return true;

  const [name, suffix] = labels.slice(-2);
  const path = address.slice(host.length);
  const isAmbiguous =
    WORD_SUFFIXES.has(suffix) || FILE_EXTENSIONS.has(suffix) || SENTENCE_START.test(host);
  if (!isAmbiguous) return true;
  if (NUMBER.test(name) && (path === '' || labels.length > 2 || SENTENCE_START.test(host)))
    return false;
  if (/^[/?].|^:\d+\//.test(path) || LINK_INTRODUCTION.test(precedingText)) return true;
  if (FILE_EXTENSIONS.has(suffix) || SENTENCE_START.test(host)) return false;
  if (isBrandedHost(labels) && host === host.toLowerCase()) return true;
  return /^(?:co|com|gov|org|net|ac|edu|nic)$/.test(name) ? labels.length > 2 : isHostLike(name);
}
