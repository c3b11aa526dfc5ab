import { parseWords } from './table.js';

/**
 * Top-level domains that are free or very cheap and widely abused, or that read as a file
 * extension. Country codes in ordinary national use are left out, however much abuse they carry,
 * and so is .link, which most apps' own short links use.
 */
export const SUSPICIOUS_TLDS = new Set(
  parseWords(`
accountant autos bar beauty bid boats bond buzz cam casa cc cf cfd christmas click club country
cricket cyou date download faith fit fun ga gdn gq hair help homes icu ink kim lat life live loan
lol makeup men ml mom monster motorcycles mov online party pics pw qpon quest racing ren rest review
sbs science shop site skin space stream su support surf tk top trade uno vip wang webcam website win
work world xin xyz yachts zip
`),
);
