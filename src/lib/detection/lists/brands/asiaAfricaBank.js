// Banks, card issuers and brokers in Asia, the Pacific, the Middle East and Africa.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const ASIA_AFRICA_BANK_BRANDS = `
Absa | absa? | Absa | absa.co.za absa.africa absabank.co.ke
Access Bank | accessbankplc | Access Bank | accessbankplc.com
AEON Card | aeon? aeoncard aeonbank | | aeon.co.jp aeon.com aeonbank.co.jp
Al Rajhi Bank | alrajhibank | Al Rajhi | alrajhibank.com.sa
ANZ | anz? | ANZ | anz.com anz.com.au anz.co.nz
ASB | asb? asbbank | ASB | asb.co.nz
Axis Bank | axisbank | Axis Bank | axisbank.com axisbank.co.in axis.bank.in axbk.in
Bank Central Asia | klikbca | BCA? | bca.co.id klikbca.com
Bank Mandiri | bankmandiri | Bank Mandiri | bankmandiri.co.id
Bank of Baroda | bankofbaroda | Bank of Baroda | bankofbaroda.in bankofbaroda.com
  bankofbaroda.bank.in
Bank of China | bankofchina bochk | Bank of China | boc.cn bankofchina.com bochk.com
Bank of the Philippine Islands | bpi? | BPI | bpi.com.ph
Bank Rakyat Indonesia | brimo bankbri | BRImo, Bank BRI | bri.co.id
Bankwest | bankwest | Bankwest | bankwest.com.au
BDO Unibank | bdo? | BDO | bdo.com.ph
Bendigo Bank | bendigobank | Bendigo Bank | bendigobank.com.au
BNZ | bnz? | BNZ, Bank of New Zealand | bnz.co.nz
Canara Bank | canarabank | Canara Bank | canarabank.com canarabank.in canarabank.bank.in
Capitec | capitec capitecbank | Capitec | capitecbank.co.za
CIMB | cimb cimbclicks | CIMB | cimb.com cimb.com.my cimb.com.sg cimbclicks.com.my cimbniaga.co.id
Commonwealth Bank | commbank commonwealthbank | CommBank, Commonwealth Bank | commbank.com.au
  cba.com.au netbank.com.au commsec.com.au
Daiwa Securities | daiwa? | | daiwa.jp daiwa.co.jp
DBS | dbs? posb | DBS?, POSB | dbs.com dbs.com.sg dbs.com.hk posb.com.sg
Emirates NBD | emiratesnbd | Emirates NBD | emiratesnbd.com
EPOS Card | eposcard | | eposcard.co.jp
First Bank of Nigeria | firstbanknigeria | First Bank of Nigeria | firstbanknigeria.com
FNB South Africa | fnb? | FNB? | fnb.co.za
GTBank | gtbank | GTBank | gtbank.com gtcoplc.com
Hang Seng Bank | hangseng | Hang Seng Bank | hangseng.com
HDFC Bank | hdfc hdfcbank | HDFC | hdfcbank.com hdfcbank.net hdfc.bank.in hdfc.com hdfcbk.io
  hdfclife.com hdfcergo.com hdfcsec.com hdfcfund.com
ICBC | icbc? | ICBC? | icbc.com.cn icbc.com.ar
ICICI Bank | icici icicibank | ICICI | icicibank.com icicibank.co.uk icicibank.ca icici.bank.in
  icicidirect.com icicilombard.com iciciprulife.com icici.co ipru.co
JA Bank | jabank | | jabank.org jabank.jp
Kasikornbank | kasikornbank | Kasikornbank, KBank | kasikornbank.com
Kiwibank | kiwibank | Kiwibank | kiwibank.co.nz
Kotak Mahindra Bank | kotak? kotakbank | Kotak | kotak.com kotak.bank.in kotak811.com
  kotaksecurities.com
Macquarie | macquarie? | Macquarie Bank | macquarie.com macquarie.com.au
Maybank | maybank maybank2u | Maybank | maybank.com maybank.co.id maybank2u.com.my maybank2u.com.sg
Mizuho | mizuho? mizuhobank | Mizuho | mizuhobank.co.jp mizuhogroup.com mizuho-fg.co.jp
  mizuho-sc.com
Monex | monex? | | monex.co.jp
MUFG | mufg | MUFG | mufg.jp mufgamericas.com
NAB | nab? | NAB?, National Australia Bank | nab.com.au ubank.com.au
Nedbank | nedbank | Nedbank | nedbank.co.za
Nomura | nomura? | Nomura | nomura.co.jp nomura.com
OCBC | ocbc | OCBC | ocbc.com ocbc.com.my ocbc.id
Orico | orico? | | orico.co.jp
Punjab National Bank | pnbindia | Punjab National Bank, PNB? | pnbindia.in pnb.bank.in netpnb.com
Resona | resona? resonabank | | resonabank.co.jp resona-gr.co.jp
Saison Card | saisoncard | | saisoncard.co.jp
SBI Securities | sbisec | | sbisec.co.jp
SMBC | smbc? smbc-card vpass | SMBC | smbc.co.jp smbc-card.com vpass.ne.jp smbcnikko.co.jp
  smbcgroup.com
Standard Bank | standardbank | Standard Bank | standardbank.co.za standardbank.com
Standard Chartered | standardchartered | Standard Chartered | sc.com standardchartered.com
State Bank of India | sbi? onlinesbi sbiyono yonosbi | SBI, State Bank of India, YONO | sbi.co.in
  sbi.bank.in onlinesbi.sbi onlinesbi.com bank.sbi sbicard.com sbilife.co.in
Suncorp | suncorp | Suncorp | suncorp.com.au suncorpbank.com.au
UOB | uob? | UOB | uob.com.sg uob.com.my uob.co.th uobgroup.com
Vietcombank | vietcombank | Vietcombank | vietcombank.com.vn
Westpac | westpac | Westpac | westpac.com.au westpac.co.nz stgeorge.com.au banksa.com.au
  bankofmelbourne.com.au
Yes Bank | yesbank | Yes Bank | yesbank.in
Zenith Bank | zenithbank | Zenith Bank | zenithbank.com
`;
