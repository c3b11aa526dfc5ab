// Mobile networks and internet providers.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const CARRIER_BRANDS = `
Airtel | airtel | Airtel | airtel.in airtel.com airtel.africa airtel.com.ng
AT&T | att? | AT&T | att.com att.net att.com.mx att.jobs att-mail.com sbcglobal.net bellsouth.net
  currently.com
Bell Canada | bellcanada | Bell Canada, Bell Mobility | bell.ca bell.net bellmts.ca
Boost Mobile | boostmobile | Boost Mobile | boostmobile.com
Bouygues Telecom | bouyguestelecom | Bouygues Telecom | bouyguestelecom.fr
BT | btinternet btconnect | BT?, British Telecom | bt.com btinternet.com btconnect.com
CenturyLink | centurylink | CenturyLink | centurylink.com centurylink.net lumen.com
Claro | claro? | Claro? | claro.com.br claro.com claro.com.co claro.com.ar claro.com.pe
Cox | cox? | Cox Communications | cox.com cox.net
Cricket Wireless | cricketwireless | Cricket Wireless | cricketwireless.com
Deutsche Telekom | telekom? t-online? | Telekom | telekom.de telekom.com telekom.hu telekom.sk
  telekom.net t-online.de magenta.at
EE | myee | EE? | ee.co.uk
eir | eir? eircom | eir? | eir.ie eircom.net
giffgaff | giffgaff | giffgaff | giffgaff.com
Globe Telecom | globetelecom | Globe Telecom, Globe Rewards | globe.com.ph
Jio | jio? | Jio | jio.com jiomart.com
KDDI | kddi | KDDI | au.com kddi.com auone.jp
KPN | kpn? | KPN | kpn.com
Movistar | movistar | Movistar | movistar.es movistar.com movistar.com.mx movistar.com.ar
  movistar.cl movistar.com.co movistar.com.pe telefonica.com
MTN | mtn? | MTN | mtn.com mtn.co.za mtn.ng mtn.com.gh mtn.co.ug
NTT Docomo | docomo nttdocomo | Docomo | docomo.ne.jp nttdocomo.co.jp
O2 | o2? myo2 | O2 | o2.co.uk o2.com o2.de o2online.de virginmediao2.co.uk
Optus | optus | Optus | optus.com.au optusnet.com.au
Orange | orange? | Orange? | orange.fr orange.com orange.es orange.pl orange.be orange.ro orange.sk
  orange.ma sosh.fr
Proximus | proximus | Proximus | proximus.be proximus.com
Rogers | rogers? | Rogers? | rogers.com fido.ca shaw.ca
Safaricom | safaricom mpesa | Safaricom, M-PESA | safaricom.co.ke
SFR | sfr? | SFR | sfr.fr red-by-sfr.fr
Singtel | singtel | Singtel | singtel.com
Sky | sky? | Sky? | sky.com sky.de sky.it
SoftBank | softbank | SoftBank | softbank.jp softbank.ne.jp group.softbank
Spark New Zealand | sparknz | Spark NZ | spark.co.nz xtra.co.nz
Spectrum | spectrum? | Spectrum? | spectrum.com spectrum.net charter.com charter.net
  spectrummobile.com
Swisscom | swisscom bluewin | Swisscom | swisscom.ch swisscom.com bluewin.ch
T-Mobile | tmobile t-mobile | T-Mobile, TMobile | t-mobile.com t-mobile.pl t-mobile.cz tmobile.com
  t-mo.co metrobyt-mobile.com metropcs.com sprint.com
Telcel | telcel | Telcel | telcel.com
Telenor | telenor | Telenor | telenor.com telenor.no telenor.se telenor.dk
Telia | telia? | Telia | telia.se telia.fi telia.no telia.ee telia.lt telia.com
Telstra | telstra bigpond | Telstra | telstra.com.au telstra.com bigpond.com
Telus | telus koodo | Telus, Koodo | telus.com telus.net koodomobile.com
Three | threemobile | Three Mobile?, Three UK | three.co.uk three.ie
Verizon | verizon verizonwireless | Verizon | verizon.com verizon.net verizonwireless.com vzw.com
  vtext.com
Videotron | videotron | Videotron, Vidéotron | videotron.com videotron.ca
Virgin Media | virginmedia | Virgin Media | virginmedia.com virginmedia.ie
Vodacom | vodacom | Vodacom | vodacom.co.za vodacom.com vodacom.co.tz
Vodafone | vodafone | Vodafone | vodafone.com vodafone.co.uk vodafone.de vodafone.it vodafone.es
  vodafone.ie vodafone.nl vodafone.pt vodafone.com.au vodafone.gr vodafone.ro vodafone.cz
  vodafone.com.tr vodafone.com.eg vodafone.al vodafone.qa vodafone.ua voxi.co.uk
Xfinity | xfinity comcast | Xfinity, Comcast | xfinity.com comcast.com comcast.net
Ziggo | ziggo | Ziggo | ziggo.nl
`;
