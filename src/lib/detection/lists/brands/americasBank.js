// Banks, card issuers and brokers in North and South America.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const AMERICAS_BANK_BRANDS = `
Ally | allybank | Ally Bank, Ally Financial | ally.com
America First Credit Union | americafirst? | America First Credit Union | americafirst.com
American Express | americanexpress amex | American Express, Amex | americanexpress.com
  americanexpress.ca americanexpress.co.uk amex.com amex.co aexp.com aexp-static.com amextravel.com
ATB Financial | atbonline | ATB Financial | atb.com
BAC Credomatic | baccredomatic credomatic | BAC Credomatic | baccredomatic.com
Banamex | banamex citibanamex | Banamex, Citibanamex | banamex.com citibanamex.com
Banco Azteca | bancoazteca | Banco Azteca | bancoazteca.com.mx
Banco de Bogotá | bancodebogota | Banco de Bogotá | bancodebogota.com bancodebogota.com.co
Banco de Chile | bancochile | Banco de Chile | bancochile.cl
Banco de Crédito del Perú | viabcp | BCP? | viabcp.com bcp.com.pe yape.com.pe
Banco do Brasil | bancodobrasil | Banco do Brasil | bb.com.br bancodobrasil.com.br
Banco Galicia | bancogalicia | Banco Galicia | galicia.ar bancogalicia.com bancogalicia.com.ar
Banco Inter | bancointer | Banco Inter | inter.co bancointer.com.br
Banco Nación | banconacion | Banco Nación | bna.com.ar
Banco Pichincha | pichincha? bancopichincha | Banco Pichincha | pichincha.com
BancoEstado | bancoestado | BancoEstado | bancoestado.cl
Bancolombia | bancolombia | Bancolombia | bancolombia.com bancolombia.com.co grupobancolombia.com
  transaccionesbancolombia.com
Banesco | banesco | Banesco | banesco.com banesco.com.pa banesconline.com
Bank of America | bankofamerica bofa | Bank of America, BofA | bankofamerica.com bofa.com ml.com
  merrilledge.com merrill.com baml.com bac-assets.com
Banorte | banorte | Banorte | banorte.com
Banreservas | banreservas | Banreservas | banreservas.com banreservas.com.do
BECU | becu | BECU | becu.org
BMO | bmo? bmoharris | BMO, Bank of Montreal | bmo.com bmoharris.com bmoinvestorline.com
Bradesco | bradesco | Bradesco | bradesco.com.br banco.bradesco bradescoseguros.com.br
C6 Bank | c6bank | C6 Bank | c6bank.com.br
Caixa Econômica Federal | caixa? caixatem | Caixa Econômica, Caixa Tem | caixa.gov.br
Capital One | capitalone | Capital One, CapitalOne | capitalone.com capitalone.ca capitalone.co.uk
  capitalone360.com capitaloneshopping.com capitalonecareers.com capitalonetravel.com
Charles Schwab | schwab? charlesschwab | Charles Schwab, Schwab | schwab.com aboutschwab.com
  tdameritrade.com
Chase | chase? chasebank jpmorgan jpmorganchase | Chase?, Chase Bank, JPMorgan, JP Morgan |
  chase.com chase.co.uk jpmorgan.com jpmorganchase.com jpmchase.com chasecdn.com
Chime | chime? | Chime? | chime.com
CIBC | cibc simplii | CIBC, Simplii | cibc.com simplii.com
Citi | citi? citibank citicards | Citi, Citibank | citi.com citibank.com citibank.com.sg
  citibank.com.hk citibank.co.uk citibank.ae citibank.co.in citibank.pl citigroup.com citicards.com
  citibankonline.com citidirect.com citiretailservices.com
Citizens Bank | citizensbank? citizensbankonline | Citizens Bank | citizensbank.com
  citizensbankonline.com citizensone.com
Comerica | comerica | Comerica | comerica.com
Credit One Bank | creditonebank | Credit One Bank | creditonebank.com
Davivienda | davivienda daviplata | Davivienda, DaviPlata | davivienda.com davivienda.cr
  davivienda.com.sv daviplata.com
Desjardins | desjardins? accesd | Desjardins | desjardins.com
Discover | discover? discovercard | Discover Card, Discover Bank | discover.com discovercard.com
Fidelity | fidelity? | Fidelity?, Fidelity Investments | fidelity.com fidelity.co.uk fidelity.ca
  netbenefits.com fidelityinvestments.com
Fifth Third Bank | fifththird 53bank | Fifth Third | 53.com
First Citizens Bank | firstcitizens? | First Citizens Bank | firstcitizens.com
Golden 1 Credit Union | golden1? | Golden 1 Credit Union | golden1.com
Goldman Sachs | goldmansachs | Goldman Sachs | goldmansachs.com gs.com marcus.com marcus.co.uk
Green Dot | greendot? go2bank | Green Dot?, GO2bank | greendot.com go2bank.com
Huntington Bank | huntington? huntingtonbank | Huntington?, Huntington Bank | huntington.com
Interactive Brokers | interactivebrokers ibkr | Interactive Brokers, IBKR | interactivebrokers.com
  interactivebrokers.co.uk interactivebrokers.ie interactivebrokers.ca interactivebrokers.com.au
  interactivebrokers.com.hk ibkr.com
Interbank | interbank? | Interbank? | interbank.pe interbank.com.pe
Itaú | itau | Itaú, Itau | itau.com.br itau.com itau.cl itau.co itau.com.uy itau.com.py
KeyBank | keybank | KeyBank | key.com keybank.com
M&T Bank | mtb? mandtbank | M&T Bank, M&T? | mtb.com mandtbank.com
Morgan Stanley | morganstanley etrade? | Morgan Stanley, E*TRADE | morganstanley.com etrade.com
  ms.com morganstanleyclientserv.com
Mountain America Credit Union | macu? | Mountain America, MACU | macu.com
National Bank of Canada | banquenationale | National Bank of Canada, Banque Nationale | nbc.ca
  bnc.ca
Navy Federal Credit Union | navyfederal nfcu | Navy Federal, NFCU | navyfederal.org nfcu.org
Nubank | nubank | Nubank | nubank.com.br nu.com.mx nu.com.co
PenFed | penfed | PenFed | penfed.org
PNC | pnc? pncbank | PNC | pnc.com pncbank.com
RBC Royal Bank | rbc? rbcroyalbank royalbank | RBC, Royal Bank of Canada | rbcroyalbank.com rbc.com
  royalbank.com rbcbank.com rbcinsurance.com rbcdirectinvesting.com rbcwealthmanagement.com
Regions Bank | regionsbank | Regions Bank | regions.com
Robinhood | robinhood? | Robinhood | robinhood.com
SchoolsFirst FCU | schoolsfirstfcu | SchoolsFirst | schoolsfirstfcu.org
Scotiabank | scotiabank scotiaonline | Scotiabank | scotiabank.com scotiabank.ca scotiabank.com.mx
  scotiabank.com.pe scotiabankchile.cl
Sicoob | sicoob | Sicoob | sicoob.com.br
Sicredi | sicredi | Sicredi | sicredi.com.br
SoFi | sofi? | SoFi? | sofi.com
Synchrony | synchrony? synchronybank | Synchrony | synchrony.com synchronybank.com mysynchrony.com
  syf.com carecredit.com
Tangerine | tangerine? | Tangerine Bank | tangerine.ca
TD Bank | tdbank tdcanadatrust | TD Bank, TD Canada Trust, TD? | td.com tdbank.com tdcanadatrust.com
  tdinsurance.com tdautofinance.com
Truist | truist? suntrust | Truist, SunTrust | truist.com suntrust.com bbt.com
U.S. Bank | usbank | U.S. Bank, US Bank, USBank | usbank.com usbankreliacard.com
USAA | usaa | USAA | usaa.com
Vanguard | vanguard? | Vanguard? | vanguard.com vanguard.com.au vanguardinvestor.co.uk
Wealthsimple | wealthsimple | Wealthsimple | wealthsimple.com
Wells Fargo | wellsfargo | Wells Fargo, WellsFargo | wellsfargo.com wf.com wellsfargoadvisors.com
  wellsfargomedia.com wellsfargojobs.com
`;
