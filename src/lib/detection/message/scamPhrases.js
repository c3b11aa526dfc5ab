import { compilePhrases } from './phrases.js';

// Wording that legitimate senders hardly ever use. It counts with or without a link.

const PERIOD =
  '((per|a|an|every|each) (day|hour|hr|week|task|month|review)|daily|hourly|weekly|day|hr|hour|week)';
const SECRET = '(code|otp|pin|passcode|cvv|verification number)';
const SECRET_TYPE =
  '((NUMBER|six|four|digit|verification|security|one time|login|whatsapp|google|voice|sms|card) ){0,4}';

export const RELATIVE = compilePhrases(`
mum|mom|mam|mummy|mommy|mama|dad|daddy|papa|grandma|grandpa|grandad|granny|nan|nana
(its|it is|this is) (me|your (son|daughter|grandson|granddaughter|eldest|oldest|youngest|child))
`);

export const NEW_NUMBER = compilePhrases(`
(my|(i have|i got|i have got|had to get|i am on|i am using) a|this) (new|temporary|temp|spare) (phone |mobile |cell |whatsapp )?(number|sim)
(changed|change of) (my )?number|(?<! (a|your|his|her|the|their|[a-z]+(?<!it|i)s) )new number
(using|on|from|off|borrowed|borrowing) (a|my) (friends|mates|colleagues|borrowed) (phone|mobile|number)
(delete|remove) (my|the) old (number|one)|save this number
`);

export const BROKEN_PHONE = compilePhrases(`
(broke|broken|smashed|dropped|lost|damaged|cracked) my (phone|mobile|iphone)
(phone|phones|mobile) ... (broke|broken|smashed|stolen|damaged|dead|fell|toilet|sink|not working|being repaired)
`);

export const REPLACEMENT_PHONE = compilePhrases(`
this (number|one)|this is (the number|a spare|my new one)|my new one
`);

export const MONEY_OR_CONTACT_REQUEST = compilePhrases(`
(pay|paying|settle|cover) ... (bill|bills|invoice|rent|bail)|(bill|invoice|payment) ... (due|overdue|paying|today)
(send|transfer|lend|borrow|need|wire) ... (AMOUNT|money|cash|funds)
(text|message|whatsapp|msg) ... (PHONE|LINK)|(text|message|whatsapp|msg) me (on|at) (this|whatsapp)
`);

export const CODE_REQUEST = compilePhrases(`
(send|text|forward|tell|give|read) (me|us) (back )?(the|that|your|this) ${SECRET_TYPE}${SECRET}(?! for the| to the| of)
(reply|respond|text back)( back| to this (text|message))? with (the|that|your) ${SECRET_TYPE}(${SECRET}|password)
(share|send|forward) (the|that|your) ... ${SECRET} (with|to|back to) (me|us)
(share|send|forward|provide) (the|that) ${SECRET_TYPE}${SECRET} (that )?(you|we) (have |just ){0,2}(received|got|sent)
read (it|the ${SECRET}) (back|out) to (me|us|our)
${SECRET} ... by (mistake|accident)|(accidentally|mistakenly) (sent|entered|used|put) ... (${SECRET}|your number)
(send|text|give|tell) (me|us) your (card number|card details|ssn|social security number|bank login|password|(seed|recovery) phrase)
(enter|confirm|verify|provide|validate|import) your ... (seed|recovery) phrase
`);

export const LINK_ACTIVATION = compilePhrases(`
reply (with |to )?(y|yes|NUMBER|ok)( \\.)? ... (exit(?= the| this| and)|re ?open|open ... again)
(reply|replying) ... (?<!or )(activate|enable|open|click|get a secure) (the |this )?link
(exit|close) ... re ?open ... (link|sms|message|text)
copy ... link ... safari
reply ... to (receive|get) a secure link
`);

export const MONEY_TRANSFER = compilePhrases(`
(move|transfer|send) ... (to|into) (a|the|this|our|your) (new )?(safe|secure|holding|protected|safety) (account|wallet)
(need you to|can you|could you|help me) (to )?(buy|get|purchase|pick up|grab) ... (gift|apple) ?cards
(buy|get|purchase|pick up|grab) (me|some|NUMBER) ... (itunes|steam|google play|razer gold) (gift )?cards
sent ... (AMOUNT|money) ... by (mistake|accident) ... (send it back|return it|refund)
scratch ... (send|text) ... (codes?|pictures?|photos?)
(pay|payment|send|deposit) ... (in|with|via|using|by|at a|into a) (bitcoin|btc|usdt|gift cards|itunes)
(processing|release|clearance|activation|transfer|handling|insurance) fee ... to (release|receive|claim|unlock)
i need (some|NUMBER) ... gift ?cards
`);

export const LOTTERY_WIN = compilePhrases(`
(your|this) (mobile|cell|phone|number|line|email|sim) ... (won|awarded|gifted|gained|selected as|chosen for)
(won|awarded|winner of|chosen for|selected to receive) ... AMOUNT(?! cashback| off | bonus)|won the sum
AMOUNT (cash |guaranteed |bonus )+(prize|award)|guaranteed (a )?(AMOUNT )?(cash|prize|award)
(unclaimed|assigned|sole|named) ... (bequest|inheritance|beneficiary)|(donating|donation of|donate) AMOUNT to (you|NUMBER)
(powerball|lottery|jackpot) winner|you have won (a|an)|randomly (picked|selected) you
`);

export const CLAIM_INSTRUCTION = compilePhrases(`
(to|for|NUMBER) claims?|claim (code|your|now|it)|claims? agent|(send|provide) ... (name|details)
(call|contact|text|txt|e ?mail|whatsapp|send)( \\.)? ... (PHONE|EMAIL|HELPLINE|to NUMBER)|EMAIL
`);

export const JOB_OFFER = compilePhrases(`
(work|working|job|earn|products) from home|part ?time|(remote|flexible) ... (job|work|position|role|opportunity|opportunities)|online (job|work|position|tasks?)
(mystery|secret) shoppers?|(is|are) (hiring|recruiting)|recruiter|recruitment|job (offer|opportunity|opening)|vacancy|(passed|passing) the interview|extra income
looking for ... (people|individuals|staff|workers|testers|reviewers)|we have ... (position|role|job|opening)s?|job assistant|side (job|gig|income)
your (resume|cv|profile) ... (recommended|impressed|selected|shortlisted)|(liking|like|rating|rate|reviewing) ... (videos|hotels|products|apps)
work (on|from|with) your (phone|mobile)|(we need|need) (people|helpers) to|staffing (firm|agency)|(saw|liked|found) your (resume|cv)
`);

export const INCOME_PROMISE = compilePhrases(`
(earn|earning|earnings|make|making|pay you|paid|base pay|salary|income|get) ... AMOUNT( NUMBER| AMOUNT| to AMOUNT)? ${PERIOD}
(day|daily|hourly) (salary|pay|income|wages?|earnings) ... (AMOUNT|NUMBER)|AMOUNT( NUMBER| AMOUNT| to AMOUNT) ${PERIOD}|AMOUNT (hourly|daily|per task)
AMOUNT( NUMBER| AMOUNT| to AMOUNT)? (per|a) day
(earn|salary) ... NUMBER (per day|daily|day|a day)
no (prior |previous )?(experience|exp) (is )?(needed|required|necessary)|NUMBER (minutes|mins) (a|per) day|paid (daily|per task|the same day)
NUMBER (minutes|mins) daily|NUMBER per task|AMOUNT (for )?every (NUMBER|four|five) (working )?days
`);

export const INVESTMENT_TOPIC = compilePhrases(`
crypto(currency|currencies)?|bitcoin|btc|usdt|eth|ethereum|forex|blockchain|stocks?|trading|traders?|invest|investing|investments?|investors?|airdrop|ipo
`);

export const INVESTMENT_PROMISE = compilePhrases(`
(guaranteed|risk free|daily|huge|massive) (NUMBER )?(daily |weekly |monthly )?(returns?|profits?|gains|earnings)
NUMBER (daily|weekly|monthly) (returns?|profits?|gains|earnings)|NUMBER (returns?|profits?|gains) (in|per|a|every) (NUMBER )?(days?|weeks?|month|hours)
(double|triple) your (money|investment|bitcoin|btc|crypto)|(turn|turned) AMOUNT into
(join|added to|invite you to) ... (group|vip channel)|(trading|stock|insider|vip|free) (signals|tips|picks)
(earn|make|made|making|earned|earning) ... AMOUNT (${PERIOD}|in NUMBER|last (week|month)|this week)|claim ... (airdrop|tokens|btc|usdt)
`);

export const LEGAL_THREAT = compilePhrases(`
arrest warrant|warrant (is out |(has been |was |is )?issued )?(for your arrest|in your name|against you)|(lawsuit|criminal charges|criminal case|legal case) ... against you
(avoid|face|facing|prevent|result in|lead to) (your |immediate )?arrest|you will be arrested|under digital arrest|process server
(ssn|social security number|national insurance number|tax file number|social insurance number) ... (suspended|suspension|blocked|cancell?ed|terminated)
(electricity|power|gas|light) ... will be (disconnected|disconnect|cut|cut off|shut off) (tonight|to night|(today )?at NUMBER pm (as|because)|(in|within) NUMBER (minutes|mins))
you (have )?missed jury duty
`);

export const EXTORTION = compilePhrases(`
i (have )?(hacked|infected|installed (spyware|malware|a trojan) on) your (phone|device|camera|webcam|computer|email|accounts?)|(recorded|filmed) you ... (camera|webcam|naked|porn|adult)
your (intimate|explicit|nude) (photos|videos?|pictures|pics)|(intimate|explicit|nude|compromising) (photos|videos?|footage) of you
(release|leak) ... to (all )?your (contacts|family|friends)|(video|photos|pictures) ... to all your contacts|(hired|paid) to (kill|hurt) you
`);

export const PAYMENT_DEMAND = compilePhrases('AMOUNT|bitcoin|btc|pay|payment');
