import { compilePhrases } from './phrases.js';

export const LOCKED =
  '(locked|blocked|suspended|restricted|limited|disabled|de ?activated|frozen|terminated|compromised|flagged)';
const CREDENTIAL =
  '(password|passcode|pin|cvv|cvc|ssn|social security number|credentials|(seed|recovery|secret) phrase|(card|account) number|(card|bank|banking|billing|payment|login|log in|security|account|personal|debit) (details|info|information))';

export const URGENCY = compilePhrases(`
(?<!non |nothing |is |if |for |anything )urgent(?! care)(ly)?
(?<!effective |available )immediately
immediate (action|attention|payment|response|verification)
(act|respond|take action) (now|fast|quickly|today)
(action|attention|verification|validation) (is )?(required|needed)
(final|last) (notice|notification|warning|attempt|demand)|final reminder
(within|in the next|in) NUMBER (hours?|hrs?) (or|otherwise|to avoid)
(verify|confirm|update|pay|respond|reply|claim|act|action|settle|call) ... within NUMBER(?! (days?|business|working|weeks?|months?) )( hours?| hrs?)?
(is|are|was|been|being) (currently |temporarily )?(held(?! for NUMBER| on )|(put |placed )?on hold)
(will|may|could) be (permanently |temporarily )?(${LOCKED}|deleted|disconnected|arrested|prosecuted|forfeited)
account will be closed
(is|was|been) (now |temporarily )?(suspended|locked|frozen)
(avoid|prevent) (account |permanent |service |further )?(suspension|closure|termination|deactivation|arrest|prosecution|legal action)
before it is too late|before its too late|time sensitive|failure to (respond|pay|comply|do so|verify|update)
`);

export const GENERIC_INSTITUTION = compilePhrases(`
(your|the) bank(?! details| holiday)|bank (alert|security|notice)|online banking|credit union
tax (office|authority|department|agency)|revenue (service|agency)|treasury department
post office|postal service|toll (services?|authority|roads)|department of motor vehicles
`);

export const SENSITIVE_REQUEST = compilePhrases(`
(verify|confirm|update|validate|enter(?! your pin)|re ?enter|provide|submit|send|share|give|reply with|we need|needs)( us| me)? (your|the)( current| correct| full| online| credit| debit| card| account| bank| banking){0,2} ${CREDENTIAL}
(update|confirm|verify) (payment|billing|card|security|account|bank) (details|info|information|method)
(verify|confirm|validate|re ?activate|unlock|restore|recover|unblock) your ... (account|identity|wallet)
(verify|confirm|validate|re ?activate) your (card|login|details|information|info)
update your (account|payment|billing|kyc|pan)
(?<!to |will |may |you )(pay|settle)(?! no | zero | by ) ... (?<!avoid |late )(fee|fees|fine|fines|toll|tolls|duty|penalty|postage|debt|arrears)
(need|needs|have|required|you) to (pay|settle) ... (fee|fine|toll|tax|duty|penalty|debt)
(pay|settle) (the|your) (outstanding|overdue|unpaid)
(?<!can |to )pay( AMOUNT)? (now|immediately)
(transfer|move) (your|all|all your) (money|funds|savings)|send (us )?(a |the )?payment
`);

// Legitimate senders write these too, so they are requests only beside a link to an unrelated site.
export const ROUTINE_REQUEST = compilePhrases(`
(please|kindly|must|to) (log ?in|sign ?in|log ?on|pay|verify|validate|unlock|restore|re ?activate)
(log ?in|sign ?in|log ?on|pay|verify)( now| here| online)?( at| via| on| to)? LINK
(log ?in|sign ?in) (to your|and|to verify|to confirm)
make (a|the|your) payment|complete (the |your )?payment|pay (the|your) (bill|balance|invoice)|pay AMOUNT
(update|confirm) your (details|information|info|card)|enter your pin
`);

// In a text with no link, these leave a scammer nothing to gain: the reader is given a code, or
// is sent to the app, a branch or the network's own short number.
export const BENIGN_CONTEXT = compilePhrases(`
(code|otp|passcode|pin|password)( is)? NUMBER|NUMBER is (your|the)|(use|enter) NUMBER|(use|enter) this code
(in|on|via|using|through|open|use|into|from) (the|our|your) ... app
in app|(at|visit) (a|any|your|the|our) ... branch|(dial|dialing|dialling)(?! PHONE| HELPLINE)
(ignore|disregard) ... if ... paid|if already paid
`);
