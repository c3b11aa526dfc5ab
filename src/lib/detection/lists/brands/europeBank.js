// Banks, card issuers and brokers in the United Kingdom, Ireland and the rest of Europe.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const EUROPE_BANK_BRANDS = `
Abanca | abanca | Abanca | abanca.com abanca.pt
ABN AMRO | abnamro tikkie | ABN AMRO | abnamro.nl abnamro.com tikkie.me
AIB | aib? | AIB, Allied Irish Banks | aib.ie aibgb.co.uk aibni.co.uk
Argenta | argenta? | Argenta? | argenta.be argenta.nl
Banco Sabadell | bancsabadell bancosabadell | Banco Sabadell | bancsabadell.com bancosabadell.com
Bank of Ireland | bankofireland 365online | Bank of Ireland | bankofireland.com 365online.com
  bankofirelanduk.com boi.com
Bank of Scotland | bankofscotland | Bank of Scotland | bankofscotland.co.uk
Bankinter | bankinter | Bankinter | bankinter.com bankinter.pt
Banque Populaire | banquepopulaire | Banque Populaire | banquepopulaire.fr
Barclays | barclays barclaycard | Barclays, Barclaycard | barclays.co.uk barclays.com barclays.de
  barclaycard.co.uk barclaycard.de barclaycardus.com barclaysus.com barclayscorporate.com
  home.barclays
BAWAG | bawag | BAWAG | bawag.at bawagpsk.com
BBVA | bbva | BBVA | bbva.com bbva.es bbva.mx bbva.pe bbva.com.co bbva.com.ar bbva.it
Belfius | belfius | Belfius | belfius.be
BNP Paribas | bnpparibas | BNP Paribas | bnpparibas.com bnpparibas.fr bnpparibas.net bnpparibas.pl
  mabanque.bnpparibas group.bnpparibas bnpparibasfortis.be bnl.it hellobank.fr consorsbank.de
  bnpparibas.de
BoursoBank | boursobank boursorama | BoursoBank, Boursorama | boursobank.com boursorama.com
BPER Banca | bper | BPER | bper.it
bunq | bunq | bunq | bunq.com bunq.me
Caisse d'Épargne | caisse-epargne | Caisse d'Épargne, Caisse d'Epargne | caisse-epargne.fr
Caixa Geral de Depósitos | caixadirecta cgd? | Caixadirecta, CGD | cgd.pt
CaixaBank | caixabank lacaixa | CaixaBank | caixabank.es caixabank.com caixabank.cat lacaixa.es
  imagin.com
Commerzbank | commerzbank comdirect | Commerzbank, comdirect | commerzbank.de commerzbank.com
  comdirect.de
Crédit Agricole | creditagricole credit-agricole | Crédit Agricole, Credit Agricole |
  credit-agricole.fr credit-agricole.com credit-agricole.it credit-agricole.pl lcl.fr
Crédit Mutuel | creditmutuel | Crédit Mutuel, Credit Mutuel | creditmutuel.fr creditmutuel.com
  cic.fr
Danske Bank | danskebank | Danske Bank | danskebank.com danskebank.dk danskebank.fi danskebank.se
  danskebank.no danskebank.co.uk
Deutsche Bank | deutschebank deutsche-bank | Deutsche Bank | deutsche-bank.de deutsche-bank.es
  deutsche-bank.it db.com deutschebank.be deutschebank.co.in
DKB | dkb? | DKB | dkb.de
DNB | dnb? | DNB? | dnb.no
Erste Bank | erstebank | Erste Bank | erstebank.at erstebank.hu erstebank.hr sparkasse.at
  erstegroup.com csas.cz slsp.sk bcr.ro
first direct | firstdirect | First Direct | firstdirect.com
Halifax | halifax? | Halifax? | halifax.co.uk halifax-online.co.uk
Handelsbanken | handelsbanken | Handelsbanken | handelsbanken.se handelsbanken.com
  handelsbanken.co.uk handelsbanken.no
HSBC | hsbc | HSBC | hsbc.com hsbc.co.uk hsbc.com.hk hsbc.com.sg hsbc.com.au hsbc.co.in hsbc.com.mx
  hsbc.com.my hsbc.ae hsbc.fr hsbc.de hsbc.com.cn hsbc.com.tw hsbc.com.ph hsbc.com.vn hsbc.co.id
  hsbc.com.tr hsbc.com.eg hsbc.com.mt hsbc.lk hsbc.ie hsbc.uk hsbcnet.com
ING | ingdirect ingbank? ing-diba mijning | ING? | ing.com ing.nl ing.de ing.be ing.es ing.it ing.pl
  ing.ro ing.lu ing.fr ing.com.au ing.com.tr ingbank.pl ingdirect.es
Intesa Sanpaolo | intesasanpaolo | Intesa Sanpaolo | intesasanpaolo.com
KBC | kbc? | KBC | kbc.be kbc.com kbc.ie
La Banque Postale | labanquepostale banquepostale certicode | Banque Postale | labanquepostale.fr
  labanquepostale.com
Lloyds Bank | lloyds? lloydsbank | Lloyds?, Lloyds Bank | lloydsbank.com lloydsbank.co.uk
  lloydsbankinggroup.com lloydstsb.com
mBank | mbank? | mBank | mbank.pl mbank.cz mbank.sk
Metro Bank | metrobankonline | Metro Bank | metrobankonline.co.uk metrobank.plc.uk
Millennium bcp | millenniumbcp | Millennium bcp | millenniumbcp.pt
Monzo | monzo | Monzo | monzo.com monzo.me
N26 | n26? | N26 | n26.com
Nationwide Building Society | nationwide? | Nationwide?, Nationwide Building Society |
  nationwide.co.uk
NatWest | natwest | NatWest | natwest.com natwestgroup.com natwestinternational.com nwolb.com
Nordea | nordea | Nordea | nordea.com nordea.fi nordea.se nordea.dk nordea.no
OTP Bank | otpbank | OTP Bank | otpbank.hu
PKO Bank Polski | pkobp ipko? | PKO BP, PKO Bank Polski | pkobp.pl ipko.pl
Postbank | postbank? | Postbank | postbank.de
PostFinance | postfinance | PostFinance | postfinance.ch
PrivatBank | privat24 | PrivatBank | privatbank.ua privat24.ua
PTSB | ptsb permanenttsb | PTSB, Permanent TSB | ptsb.ie permanenttsb.ie open24.ie
Rabobank | rabobank | Rabobank | rabobank.nl rabobank.com rabobank.com.au rabobank.co.nz
Raiffeisen | raiffeisen? | Raiffeisen | raiffeisen.at raiffeisen.ro raiffeisen.hu
  rbinternational.com rb.cz
Royal Bank of Scotland | rbs? | Royal Bank of Scotland, RBS | rbs.co.uk rbs.com rbsdigital.com
Santander | santander? bancosantander santanderbank | Santander | santander.com santander.co.uk
  santander.com.br santander.com.mx santander.cl santander.com.ar santander.pt santander.de
  santander.com.uy bancosantander.es santanderbank.com santanderconsumerusa.com santanderconsumer.es
  santanderconsumer.no santanderconsumer.se santanderconsumer.dk santanderconsumer.pl
Sberbank | sberbank | Sberbank | sberbank.ru sberbank.com sber.ru
Société Générale | societegenerale | Société Générale, Societe Generale | societegenerale.fr
  societegenerale.com sg.fr
Sparkasse | sparkasse? pushtan | Sparkasse | sparkasse.de
Starling Bank | starlingbank | Starling Bank, Starling? | starlingbank.com
Swedbank | swedbank | Swedbank | swedbank.se swedbank.com swedbank.ee swedbank.lv swedbank.lt
Targobank | targobank | Targobank | targobank.de
The Co-operative Bank | co-operativebank | Co-operative Bank, Co-op Bank | co-operativebank.co.uk
Trade Republic | traderepublic | Trade Republic | traderepublic.com
TSB | tsb? | TSB | tsb.co.uk
UBS | ubs? | UBS | ubs.com credit-suisse.com
Ulster Bank | ulsterbank | Ulster Bank | ulsterbank.co.uk ulsterbank.ie
Unicaja | unicaja unicajabanco | Unicaja | unicajabanco.es unicaja.es
UniCredit | unicredit | UniCredit | unicredit.it unicredit.eu unicredit.ro unicreditgroup.eu
  hypovereinsbank.de bankaustria.at
Virgin Money | virginmoney | Virgin Money | virginmoney.com
Volksbanken Raiffeisenbanken | volksbank? | Volksbank | vr.de
Ziraat Bankası | ziraatbank | Ziraat Bankası | ziraatbank.com.tr
`;
