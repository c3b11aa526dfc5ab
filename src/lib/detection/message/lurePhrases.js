import { LOCKED } from './basePhrases.js';
import { compilePhrases } from './phrases.js';

// Legitimate senders use these too, so they count only beside an unverified link or contact.

const PARCEL = '(parcels?|packages?|shipment|delivery|item|goods|consignment|order)';
const ROAD_CHARGE =
  '(tolls?|e ?toll|(traffic|parking|speeding) (fine|ticket|violation|citation|penalty|charge|invoice|offence)s?|fines?|penalty|citation|infringement|e? ?challan|pcn)';
const ACCOUNT =
  '(accounts?|a c|card|debit|profile|id|wallet|access|banking|sim|membership|subscription|funds|mailbox|icloud|yono)';
const BILL = '(payment|billing|bill|card|subscription|membership|renewal|direct debit|autopay)';
const PAYOUT =
  '(refund|rebate|reimbursement|compensation|settlement|stimulus|grant|allowance|subsidy|relief|payout|overpayment|AMOUNT (check|cheque))';
const PRIZE =
  '(prizes?|rewards?|gift|present|gift ?card|voucher|jackpot|winnings|iphone|ipad|airpods)';

export const PARCEL_PROBLEM = compilePhrases(`
${PARCEL} ... (can|could) not (be )?(deliver|delivered|shipped|dispatched|completed)
${PARCEL} ... (held|on hold|suspended|stopped|detained|stuck|undeliverable|undelivered|failed|will be returned|been returned)
(unable to|not able to|tried to|attempted to|failed to|could not|can not) (continue |complete )?(the |your )?(deliver|delivery)
(missed|failed|unsuccessful|attempted|pending|undelivered) (your |our |a )?(delivery|parcels?|packages?|shipment)
(incomplete|incorrect|invalid|wrong|missing|unclear|damaged|mismatched|mismatching) ... (address|house number|street number|door number|post ?code|zip code)
address ... (incomplete|incorrect|invalid|wrong|missing|unclear|not match)
(confirm|update|correct|verify|re ?enter|complete) (your|the) (correct |full )?(delivery |shipping |shipment )?address
(confirm|update|set) (your )?(delivery|shipping) (details|information|preferences)
(customs|re ?delivery|import|clearance|unpaid (shipping|postage|delivery)) (fees?|charges?|duty|duties)
(schedule|arrange|book) (a |your )?(re ?delivery|new delivery)|reschedule (your |the |a )?delivery|insufficient postage
(postage|import vat) ... (missing|due|unpaid)|(confirm|check|re ?check) your (zip|post) ?code
`);

export const UNPAID_CHARGE = compilePhrases(`
(unpaid|outstanding|overdue|unsettled|unresolved|delinquent|pending|past due|not paid) ... ${ROAD_CHARGE}
${ROAD_CHARGE} ... (unpaid|outstanding|overdue|unsettled|past due|pending|not been paid|without payment|evasion)
toll (notice|invoice|violation|bill|balance|payment)|(pay|settle) (your|the) ${ROAD_CHARGE}|penalty (charge )?notice|camera ... your (vehicle|car)
(suspend|suspension of|revoke|lose) ... (licen[cs]e|registration|driving privileges)
(tolled? road|express lane) ... (no payment|not paid|unpaid)
`);

export const ACCOUNT_THREAT = compilePhrases(`
${ACCOUNT} ... (${LOCKED}|on hold|under review|will be closed|been closed|deleted|suspension|closure|deactivation)
(${LOCKED}|locking|closing|suspending|suspend|hold on|restrictions? on) (access to )?your ... ${ACCOUNT}
(unusual|suspicious|irregular|unauthori[sz]ed|fraudulent|abnormal) (account |card )?(activity|activities|transactions?|log ?ins?|sign ?in|access|attempts?|charges?|purchases?|payments?|operation)
(unlock|unblock|restore|re ?activate|regain|recover|verify|validate|secure) (your ... |full )?${ACCOUNT}
(e?kyc|sim documents?|pan card|pan|bvn|aadhaa?r) ... (expired|expire|expires|pending|suspended|incomplete|not (updated|complete|completed|linked)|update)
(update|complete|verify) (your )?(e ?)?(kyc|pan|bvn)|verify your identity
(apple id|password|mailbox|passcode|sim) ... (has expired|due to expire|will expire|expires today)
${ACCOUNT} ... (will|may) be (banned|stopped|removed)|(put|placed) a (stop|hold|lock|block) on your
(wallets?|accounts?) must be (synced|validated|verified|upgraded)
`);

export const ACTIVITY_ALERT = compilePhrases(`
(this|it|that) (was|is) not ... you|was not you|if not you|not you|not (made |done |initiated |authori[sz]ed |requested )?by you
you (did|do|have) not (make|made|authori[sz]ed?|recogni[sz]e|request|requested|attempt|perform|initiate|place|order|purchased?)
new (payee|recipient|beneficiary|device|log ?in|sign ?in|ip address)|(log ?in|sign ?in) attempts?
if (you )?not ... (cancel|verify|visit|click)|to (dispute|cancel|decline|stop) (it|this (payment|transaction|request))|to dispute
did you (just )?(attempt|authori[sz]e)|someone ... (signed|sign|logged|log|accessed|access)
(new|unknown) (phone|device) ... (paired|linked|added|registered)|did you (just )?try to (send|pay|transfer)
`);

export const BILLING_PROBLEM = compilePhrases(`
${BILL} ... (failed|declined|unsuccessful|rejected|not be (processed|completed|renewed)|not go through|not process|(has|been) (ended|expired|paused))
(problems?|trouble|issues?|error|failure) (with|in processing|processing) ... (${BILL}|account)
(unable to|not able to|could not|failed to|can not) (process|validate|authori[sz]e|renew|bill|charge|take|collect|verify) your
(update|fix|renew|confirm) your (billing|payment|bill|card details)
`);

export const REFUND_OFFER = compilePhrases(`
(claim|receive|collect|access|accept|get|request|apply for) (your|the|this) ... ${PAYOUT}
(eligible|entitled|qualify|qualified|due|owed) ... ${PAYOUT}
${PAYOUT} ... (ready|waiting|pending|available|unclaimed|approved)|(tax|unclaimed|pending|outstanding) (refund|rebate|funds|money)
you are (owed|due)|we ... owe you|refunding you|you (have |were |have been )?(overpaid|overcharged)
(cost of living|winter fuel|winter heating|energy support|energy bill|inflation relief) (payment|allowance|subsidy|support|check|scheme)
claim (your AMOUNT|your (money|funds|payment))|deposit your (money|funds)
you (have been sent|are to be repaid)|(get|receive|withdraw) your (money|funds|winnings) (here|at|now)
`);

export const PRIZE_OFFER = compilePhrases(`
you (have |just |have just )?won|you are (a|the|our|one of) ... winners?|lucky winners?|came (in )?(first|second|third|NUMBER) in ... (draw|raffle|lottery|giveaway|sweepstakes?)
(been|were|was|are|randomly) (specially |randomly |luckily )?(selected|chosen|picked|drawn)
(claim|collect|redeem|reserve) ... ${PRIZE}|${PRIZE} ... (is waiting|awaits|unclaimed)
(little|small|tiny|surprise|special|loyalty|a) (gift|present|reward|something|freebie) ... for you
(surprise|little|loyalty) (gift|present)|you have earned ... (gift|present)
points ... (expire today|expiring today|about to expire)
`);

export const DEVICE_THREAT = compilePhrases(`
(phone|device|iphone|android|computer|sim|data|photos|files) ... (infected|hacked|compromised|at risk|exposed|leaked|will be (deleted|lost|erased))
(virus|viruses|malware|spyware|trojan|malicious (files|apps))( was| were| has been| have been| have)? (detected|found|accessed|alert|warning)
security breach|(cloud|icloud) storage ... full|(lost|missing|stolen) (iphone|ipad|phone|device) ... (found|located|connected|online)
(has|by|with) NUMBER viruses
`);

export const PERSONAL_MEDIA_NOTICE = compilePhrases(`
(new|missed|unheard) (voice ?mail|voice message)|is (this|that) you in ... (video|photo|picture)
(uploaded|posted|leaked) your (photos?|pictures?|pics|videos?)|my (private|naughty|nude) (pics|photos|videos)
look who (just )?died|believe this is you|sent you ... private (photos|pics)|(women|singles|girls) (near you|in your area)
`);

export const LOAN_OFFER = compilePhrases(`
no credit checks?|bad credit|previously refused|guaranteed (loan|approval)|(loans?|debts?) ... (forgiveness|relief|discharge)
(wipe|write|wiped|written) (off|out) ... debts?|debts? ... (wiped|written off|forgiven)
(?<!pre )approved for ... (AMOUNT|financing|funding)
any credit score|student loans? ... (cancellation|forgiven)|(vehicles?|cars?|auto) (extended )?warranty
`);

export const CALL_REQUEST = compilePhrases(`
(call|calling|ring|phone|contact|dial|reach|helpline|support|ph|tel)( \\.)? ... (PHONE|HELPLINE)
(PHONE|HELPLINE) to (cancel|reach|dispute|speak|stop|claim)
(PHONE|HELPLINE) (now|immediately)
`);

// A scammer gains nothing by sending the reader to a number that the reader already has.
export const TRUSTED_CONTACT = compilePhrases(`
number (printed |shown )?on (the )?(back of )?your ... (card|statement|bill)
`);

export const CARD_CHARGE = compilePhrases(`
AMOUNT (has been|has) (charged|deducted) (on|from) your (card|account)
your ... (card|account) (has been )?charged (with |for )?AMOUNT
AMOUNT (has been|was) (deducted|taken) from your account for (your )?order
`);

export const UNEXPECTED_ORDER = compilePhrases(`
(order|subscription|membership|plan|protection|antivirus) ... (auto ?renewed|been renewed|will (auto ?)?renew|will be (auto ?)?renewed|renews today)
(order|purchase|AMOUNT) (of|for) ... (iphone|macbook|ipad|laptop|bitcoin|btc|gift cards?|tv)
(did|do|have) not (place|order|buy|(make|authori[sz]e|recogni[sz]e) this order)|not your order
pre ?authori[sz]ation of AMOUNT|apple id ... (used|charged)
`);

export const CANCELLATION_PROMPT = compilePhrases(`
to cancel|(a|for) refund|to stop (the|this)|(did|do|have) not|not (you|your)
to reverse|for cancellation
`);

// A gift that comes with a purchase, a visit or a birthday is ordinary marketing.
export const SHOP_PROMOTION = compilePhrases(`
(any|every|next|first) (purchase|order|visit|bill|recharge)|in ?store|birthday|cashback|use code|(NUMBER|AMOUNT) off|tcs?|tnc
(in|on) the ... app
`);
