// Most specific first.
const ADVICE_BY_REASON = [
  ['family_new_number', 'call_old_number'],
  ['code_request', 'keep_code_private'],
  ['money_transfer_request', 'send_no_money'],
  ['extortion', 'ignore_threat'],
  ['callback_lure', 'use_known_number'],
  ['parcel_lure', 'track_parcel_yourself'],
  ['toll_lure', 'check_charge_yourself'],
  ['legal_threat', 'check_charge_yourself'],
  ['job_lure', 'never_pay_to_work'],
  ['investment_lure', 'check_regulator'],
  ['loan_lure', 'check_regulator'],
  ['lottery_lure', 'never_pay_for_prize'],
  ['prize_lure', 'never_pay_for_prize'],
  ['refund_lure', 'check_refund_yourself'],
  ['device_threat', 'install_nothing'],
  ['account_threat', 'check_account_yourself'],
  ['billing_lure', 'check_account_yourself'],
  ['activity_alert', 'check_account_yourself'],
  ['web_risk_match', 'install_nothing'],
  ['punycode_host', 'compare_spelling'],
];

const ADVICE_BY_PAYLOAD_TYPE = {
  authenticator: ['authenticator_private'],
  bookmark: ['check_links_first'],
  calendar: ['calendar_trust'],
  contact: ['contact_trust'],
  email: ['read_before_sending'],
  location: ['location_trust'],
  payment: ['confirm_payee', 'look_for_sticker'],
  phone: ['check_number'],
  sms: ['read_before_sending', 'check_number'],
  wifi: ['wifi_trust'],
};

function selectSafeCodes({ kind, organization, isShortener }) {
  return [
    isShortener && 'hidden_destination',
    kind === 'sms' ? 'safe_message' : 'safe_link',
    organization && 'visit_real_site',
    kind === 'qr' && 'look_for_sticker',
  ];
}

function selectWarningCodes({ kind, reasonCodes, organization, isShortener }) {
  const specificCode = ADVICE_BY_REASON.find(([reason]) => reasonCodes.includes(reason))?.[1];
  const realSiteCode = organization && 'visit_real_site';
  if (kind === 'sms') return [specificCode, 'do_not_respond', realSiteCode, 'report_text'];
  return [
    'do_not_open',
    specificCode ?? (isShortener && 'hidden_destination'),
    realSiteCode,
    kind === 'qr' ? 'look_for_sticker' : 'ask_sender',
  ];
}

function selectCodes(result) {
  if (result.verdict === 'not_a_link')
    return ADVICE_BY_PAYLOAD_TYPE[result.payloadType] ?? ['plain_text'];
  return result.verdict === 'safe' ? selectSafeCodes(result) : selectWarningCodes(result);
}

/**
 * Returns one to four next steps as `{ code, params }`, most useful first. `result` is
 * `{ kind, verdict, reasonCodes, organization, payloadType, isShortener }`.
 */
export function selectAdvice(result) {
  // A message has no single link, so only its reasons show that one is shortened.
  const isShortener = result.isShortener || result.reasonCodes.includes('shortener');
  return selectCodes({ ...result, isShortener })
    .filter(Boolean)
    .map((code) => ({
      code,
      params: code === 'visit_real_site' ? { ...result.organization } : {},
    }));
}
