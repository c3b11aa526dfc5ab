// Banks, lenders, pensions, payroll, invoicing and bill payment.
// Columns: name | domains. See ../table.js for the syntax.
export const FINANCE_ORGANIZATIONS = `
ACI Speedpay | speedpay.com aciworldwide.com
Acorns | acorns.com
ADCB | adcb.com
ADP | adp.com
Adyen | adyen.com
AJ Bell | ajbell.co.uk
Akbank | akbank.com
Alior Bank | aliorbank.pl
Alliant Credit Union | alliantcreditunion.org alliantcreditunion.com
allpay | allpay.net
Ameriprise | ameriprise.com
AMP | amp.com.au
AnnualCreditReport.com | annualcreditreport.com
Arvest | arvest.com
ASN Bank | asnbank.nl snsbank.nl
Associated Bank | associatedbank.com
Atom Bank | atombank.co.uk
AU Small Finance Bank | aubank.in
AustralianSuper | australiansuper.com
Authorize.net | authorize.net
Avanza | avanza.se
Bajaj Finserv | bajajfinserv.in
Banca Transilvania | bancatransilvania.ro
Banco BPM | bancobpm.it
Banco Macro | macro.com.ar
Bangkok Bank | bangkokbank.com
Bank Hapoalim | bankhapoalim.co.il
Bank Leumi | leumi.co.il
Bank of Hawaii | boh.com
Bank of India | bankofindia.co.in
Bank of Queensland | boq.com.au
Bank Pekao | pekao.com.pl pekao24.pl
BankID | bankid.com
Bankrate | bankrate.com
Bci | bci.cl
Betterment | betterment.com
BILL | bill.com
BillDesk | billdesk.com
Bilt | biltrewards.com
BlackRock | blackrock.com
BLIK | blik.com
BNI | bni.co.id
BPAY | bpay.com.au
Bread Financial | breadfinancial.com comenity.net
Brex | brex.com
BSE | bseindia.com
BTG Pactual | btgpactual.com
CAMS | camsonline.com
CDSL | cdslindia.com
Check24 | check24.de
Checkout.com | checkout.com
China Construction Bank | ccb.com
China Merchants Bank | cmbchina.com
ClearScore | clearscore.com
CoinGecko | coingecko.com
CoinMarketCap | coinmarketcap.com
Commerce Bank | commercebank.com
Compare the Market | comparethemarket.com comparethemarket.com.au
Computershare | computershare.com
Coutts | coutts.com
Coventry Building Society | coventrybuildingsociety.co.uk
CRED | cred.club
Current | current.com
ČSOB | csob.cz csob.sk
DailyPay | dailypay.com
Dave | dave.com
DCU | dcu.org
Deel | deel.com
DEGIRO | degiro.com degiro.nl degiro.de
EarnIn | earnin.com
East West Bank | eastwestbank.com
Ecobank | ecobank.com
Edward Jones | edwardjones.com
Elavon | elavon.com
Empower | empower.com empower-retirement.com
EQ Bank | eqbank.ca
Etherscan | etherscan.io
eToro | etoro.com
Expensify | expensify.com
Federal Bank | federalbank.co.in
Fi | fi.money
Fineco | finecobank.com
First Abu Dhabi Bank | bankfab.com
First Horizon | firsthorizon.com
First National Bank of Pennsylvania | fnb-online.com
First Tech | firsttechfed.com
Fiserv | fiserv.com
Flagstar | flagstar.com
Flutterwave | flutterwave.com
Flywire | flywire.com
FNBO | fnbo.com
Fortuneo | fortuneo.fr
Freecharge | freecharge.in
Freedom Mortgage | freedommortgage.com
FreeTaxUSA | freetaxusa.com
FreshBooks | freshbooks.com
Frost Bank | frostbank.com
Garanti BBVA | garantibbva.com.tr
GoCardless | gocardless.com
Greenlight | greenlight.com
Groww | groww.in
Gusto | gusto.com
H&R Block | hrblock.com hrblock.ca
Hargreaves Lansdown | hl.co.uk
HBL | hbl.com
HealthEquity | healthequity.com
Ibercaja | ibercaja.es
IDBI Bank | idbibank.in
iDEAL | ideal.nl
IDFC FIRST Bank | idfcfirstbank.com idfcfr.in
Indian Bank | indianbank.in
Indian Overseas Bank | iob.in
IndusInd Bank | indusind.com
Intuit | intuit.com intuit.ca intuit.me turbotax.com quickbooks.com creditkarma.com
Investec | investec.com
InvoiceCloud | invoicecloud.com invoicecloud.net
İşbank | isbank.com.tr
Jackson Hewitt | jacksonhewitt.com
Jupiter | jupiter.money
Kaspi | kaspi.kz
KB Kookmin Bank | kbstar.com
KCB | kcbgroup.com
KFintech | kfintech.com
Knab | knab.nl
KOHO | koho.ca
Komerční banka | kb.cz
Kuda | kuda.com
Kutxabank | kutxabank.es
Laurentian Bank | laurentianbank.ca
LazyPay | lazypay.in
Leeds Building Society | leedsbuildingsociety.co.uk
LendingClub | lendingclub.com
LendingTree | lendingtree.com
loanDepot | loandepot.com
Mashreq | mashreq.com
Maya | maya.ph
MBNA | mbna.co.uk
Melio | meliopayments.com
Mercury | mercury.com
Merrick Bank | merrickbank.com
Metrobank Philippines | metrobank.com.ph
Mission Lane | missionlane.com
MobiKwik | mobikwik.com
MOHELA | mohela.com
Mollie | mollie.com
Moneris | moneris.com
MoneySavingExpert | moneysavingexpert.com
MoneySuperMarket | moneysupermarket.com
monobank | monobank.ua
Monte dei Paschi | mps.it
Morningstar | morningstar.com
Mr. Cooper | mrcooper.com
myFICO | myfico.com
MYOB | myob.com
Nasdaq | nasdaq.com
National Bank of Greece | nbg.gr
Navient | navient.com
Nayax | nayax.com
Nelnet | nelnet.com
NerdWallet | nerdwallet.com
Nest Pensions | nestpensions.org.uk
Netspend | netspend.com
NewDay | newday.co.uk aquacard.co.uk
Newrez | newrez.com
novobanco | novobanco.pt
NPCI | npci.org.in
NS&I | nsandi.com
NSDL | nsdl.co.in
NSE | nseindia.com
Old National | oldnational.com
OneCard | getonecard.app 1crd.in
OneMain Financial | onemainfinancial.com omf.com
OP | op.fi
Openbank | openbank.es
Paddle | paddle.com
PagBank | pagbank.com.br
Patelco | patelco.org
Paychex | paychex.com
Paycom | paycom.com paycomonline.net
Payconiq | payconiq.com payconiq.be
Paycor | paycor.com
Paylocity | paylocity.com
Paymentus | paymentus.com
PayNearMe | paynearme.com
PayPoint | paypoint.com
PayRange | payrange.com
Paystack | paystack.com
PayU | payu.com payu.in payu.pl
PC Financial | pcfinancial.ca
Pennymac | pennymac.com
Plaid | plaid.com
Popular | popular.com
Principal | principal.com
Przelewy24 | przelewy24.pl
QNB | qnb.com
Qonto | qonto.com
Questrade | questrade.com
Raiffeisen Switzerland | raiffeisen.ch
Ramp | ramp.com
Raymond James | raymondjames.com
Razorpay | razorpay.com
RBFCU | rbfcu.org
Ria | riamoneytransfer.com
Rippling | rippling.com
Rocket | rocketmortgage.com rocket.com rocketmoney.com
Sage | sage.com
Sallie Mae | salliemae.com
SAP Concur | concur.com concursolutions.com
Satispay | satispay.com
SBI Shinsei Bank | sbishinseibank.co.jp
Scalable Capital | scalable.capital
SCHUFA | schufa.de meineschufa.de
SEB | seb.se seb.ee seb.lv seb.lt
Seven Bank | sevenbank.co.jp
Sezzle | sezzle.com
Shinhan Bank | shinhan.com
Siam Commercial Bank | scb.co.th
Simpl | getsimpl.com
Skipton Building Society | skipton.co.uk
slice | sliceit.com
SnapScan | snapscan.co.za snapscan.io
SpareBank 1 | sparebank1.no
Splitwise | splitwise.com
State Employees' Credit Union | ncsecu.org
Suncoast Credit Union | suncoastcreditunion.com
Swish | swish.nu
Synovus | synovus.com
T. Rowe Price | troweprice.com
TaxAct | taxact.com
Techcombank | techcombank.com
TIAA | tiaa.org
Tide | tide.co
Toss | toss.im
Trading 212 | trading212.com
TradingView | tradingview.com
Triodos | triodos.com triodos.nl triodos.co.uk
Trustly | trustly.com
TSB New Zealand | tsb.co.nz
UBA | ubagroup.com
Union Bank of India | unionbankofindia.co.in
UnionBank of the Philippines | unionbankph.com
Up | up.com.au
Upgrade | upgrade.com
Upstart | upstart.com
Valley Bank | valley.com
Vancity | vancity.com
Vanquis | vanquis.co.uk vanquis.com
Varo | varomoney.com
Voya | voya.com
VyStar | vystarcu.org
Wave | waveapps.com
Wealthfront | wealthfront.com
Webster Bank | websterbank.com
Webull | webull.com
Woodforest | woodforest.com
Worldpay | worldpay.com
WorldRemit | worldremit.com
Xe | xe.com
Xero | xero.com
Xoom | xoom.com
Yorkshire Building Society | ybs.co.uk
Zerodha | zerodha.com
Zettle | zettle.com
Zions Bank | zionsbank.com
Zip | zip.co
Zopa | zopa.com
Zürcher Kantonalbank | zkb.ch
`;
