import { matchInstitutionRequest, matchSenderMismatch, matchUrgency } from './baseRules.js';
import { matchDisguisedText } from './disguise.js';
import {
  ACCOUNT_THREAT,
  ACTIVITY_ALERT,
  BILLING_PROBLEM,
  PERSONAL_MEDIA_NOTICE,
  DEVICE_THREAT,
  LOAN_OFFER,
  PARCEL_PROBLEM,
  REFUND_OFFER,
  UNPAID_CHARGE,
} from './lurePhrases.js';
import {
  createLureMatcher,
  createPhraseMatcher,
  matchCallbackLure,
  matchFamilyMoneyRequest,
  matchFamilyNewNumber,
  matchLotteryWin,
  matchPrizeOffer,
} from './lureRules.js';
import {
  CODE_REQUEST,
  INCOME_PROMISE,
  EXTORTION,
  INVESTMENT_PROMISE,
  INVESTMENT_TOPIC,
  JOB_OFFER,
  LEGAL_THREAT,
  LINK_ACTIVATION,
  MONEY_TRANSFER,
  PAYMENT_DEMAND,
} from './scamPhrases.js';
import { matchSenderLookalike, matchGeneratedDomain, matchUnrelatedSite } from './siteRules.js';
import { matchScamWording } from './wordingScore.js';

/**
 * A rule's `match(message, findings)` receives the record of parseMessage and the findings of the
 * rules before it. It returns null, or `{ params, variant?, weight? }` as a link rule does. Codes
 * and `params` are stored in History: codes must not change, and `params` must hold no secret.
 */
export const BASE_MESSAGE_RULES = [
  { code: 'urgency', weight: 20, match: matchUrgency },
  { code: 'institution_request', weight: 25, match: matchInstitutionRequest },
  { code: 'sender_mismatch', weight: 15, match: matchSenderMismatch },
];

// The pretexts share words, so only the first that matches counts.
const PRETEXT_RULES = [
  { code: 'extortion', weight: 60, match: createPhraseMatcher(EXTORTION, PAYMENT_DEMAND) },
  { code: 'family_new_number', weight: 35, match: matchFamilyNewNumber },
  { code: 'job_lure', weight: 35, match: createPhraseMatcher(JOB_OFFER, INCOME_PROMISE) },
  {
    code: 'investment_lure',
    weight: 30,
    match: createPhraseMatcher(INVESTMENT_PROMISE, INVESTMENT_TOPIC),
  },
  { code: 'lottery_lure', weight: 35, match: matchLotteryWin },
  { code: 'legal_threat', weight: 30, match: createPhraseMatcher(LEGAL_THREAT) },
  { code: 'toll_lure', weight: 25, match: createLureMatcher(UNPAID_CHARGE) },
  { code: 'parcel_lure', weight: 25, match: createLureMatcher(PARCEL_PROBLEM) },
  { code: 'account_threat', weight: 25, match: createLureMatcher(ACCOUNT_THREAT) },
  { code: 'billing_lure', weight: 25, match: createLureMatcher(BILLING_PROBLEM) },
  { code: 'refund_lure', weight: 25, match: createLureMatcher(REFUND_OFFER) },
  { code: 'prize_lure', weight: 25, match: matchPrizeOffer },
  { code: 'device_threat', weight: 25, match: createLureMatcher(DEVICE_THREAT) },
  { code: 'loan_lure', weight: 25, match: createLureMatcher(LOAN_OFFER) },
  { code: 'curiosity_lure', weight: 20, match: createLureMatcher(PERSONAL_MEDIA_NOTICE) },
  { code: 'activity_alert', weight: 20, match: createLureMatcher(ACTIVITY_ALERT) },
  { code: 'callback_lure', weight: 25, match: matchCallbackLure },
].map((rule) => ({ ...rule, isPretext: true }));

export const MESSAGE_RULES = [
  ...PRETEXT_RULES,
  { code: 'code_request', weight: 40, match: createPhraseMatcher(CODE_REQUEST) },
  { code: 'link_activation', weight: 40, match: createLureMatcher(LINK_ACTIVATION) },
  { code: 'money_transfer_request', weight: 40, match: createPhraseMatcher(MONEY_TRANSFER) },
  { code: 'family_money_request', weight: 25, match: matchFamilyMoneyRequest },
  { code: 'disguised_text', weight: 20, match: matchDisguisedText },
  { code: 'scam_wording', match: matchScamWording },
  ...BASE_MESSAGE_RULES,
  { code: 'sender_lookalike', weight: 20, match: matchSenderLookalike },
  { code: 'throwaway_site', weight: 15, match: matchGeneratedDomain },
  { code: 'unrelated_site', weight: 10, match: matchUnrelatedSite },
];
