// Postal services and couriers.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const DELIVERY_BRANDS = `
An Post | anpost | An Post | anpost.com anpost.ie
Aramex | aramex | Aramex | aramex.com aramex.com.au aramex.co.nz
Australia Post | auspost australiapost | Australia Post, AusPost, StarTrack | auspost.com.au
  australiapost.com.au startrack.com.au mypo.st
Austrian Post | | Österreichische Post, Austrian Post | post.at
Blue Dart | bluedart | Blue Dart | bluedart.com
bpost | bpost | bpost | bpost.be bpost.cloud
BRT | brt? bartolini? | BRT? | brt.it
Canada Post | canadapost postescanada | Canada Post, Postes Canada | canadapost-postescanada.ca
  canadapost.ca postescanada.ca
Chilexpress | chilexpress | Chilexpress | chilexpress.cl
Chronopost | chronopost | Chronopost | chronopost.fr
Correios | correios | Correios | correios.com.br
Correo Argentino | correoargentino | Correo Argentino | correoargentino.com.ar
Correos | correos? | Correos | correos.es correos.com correosexpress.com
CTT | ctt? | CTT | ctt.pt cttexpress.com
Česká pošta | ceskaposta | Česká pošta | ceskaposta.cz postaonline.cz balikovna.cz
Delhivery | delhivery? | Delhivery | delhivery.com
DHL | dhl dhlexpress deutschepost | DHL, Deutsche Post | dhl.com dhl.de dhl.co.uk dhl.nl dhl.fr
  dhl.it dhl.es dhl.pl dhlparcel.nl dhlparcel.co.uk dhlparcel.es dhlparcel.be dhlecommerce.nl
  dhlecommerce.co.uk dhlexpress.nl dhlexpress.fr dhlexpress.be dhl24.com.pl dpdhl.com express.dhl
  deutschepost.de deutschepost.com
DPD | dpd | DPD | dpd.com dpd.co.uk dpd.uk
  dpd.de dpd.ie dpd.fr dpd.com.pl dpd.nl dpd.ch dpd.at dpd.cz
  dpd.sk dpd.hu dpd.ro dpd.pt dpd.lt dpd.lv dpd.ee dpdlocal.co.uk dpdgroup.com dpdgroup.co.uk
  geopost.com
Emirates Post | emiratespost | Emirates Post | emiratespost.ae
Estafeta | estafeta | Estafeta? | estafeta.com
Evri | evri myhermes | Evri | evri.com evri.link myhermes.co.uk hermes-europe.co.uk
FedEx | fedex | FedEx, Federal Express | fedex.com tnt.com
GLS | gls? | GLS | gls-group.com gls-group.eu gls-pakete.de gls-italy.com gls-spain.es gls-us.com
  gls-canada.com gls-info.nl
Hermes Germany | hermes? | Hermes? | myhermes.de hermesworld.com
Hongkong Post | hongkongpost | Hongkong Post | hongkongpost.hk
India Post | indiapost | India Post | indiapost.gov.in ippbonline.com
InPost | inpost | InPost | inpost.pl inpost.co.uk inpost.eu inpost.it inpost.es
Intelcom | intelcom | Intelcom | intelcom.ca
Israel Post | israelpost | Israel Post | israelpost.co.il
J&T Express | jtexpress | J&T Express | jtexpress.com jtexpress.ph jtexpress.my jtexpress.sg
  jtexpress.vn jtexpress.co.th jtexpress.com.br jet.co.id
Japan Post | japanpost | Japan Post | japanpost.jp
La Poste | laposte colissimo | La Poste, Colissimo | laposte.fr laposte.net colissimo.fr
Mondial Relay | mondialrelay | Mondial Relay | mondialrelay.fr mondialrelay.be mondialrelay.com
  mondialrelay.nl
Ninja Van | ninjavan | Ninja Van | ninjavan.co
Nova Poshta | novaposhta | Nova Poshta | novaposhta.ua novapost.com
NZ Post | nzpost | NZ Post, New Zealand Post | nzpost.co.nz
OnTrac | ontrac lasership | OnTrac, LaserShip | ontrac.com lasership.com
Packeta | packeta? zasilkovna | Packeta, Zásilkovna | packeta.com packeta.sk zasilkovna.cz
PHLPost | phlpost | PHLPost | phlpost.gov.ph
Poczta Polska | pocztapolska poczta-polska | Poczta Polska | poczta-polska.pl pocztex.pl
Pos Malaysia | posmalaysia poslaju | Pos Malaysia, Pos Laju | pos.com.my
Post Office | postoffice? | Post Office? | postoffice.co.uk
Poste Italiane | posteitaliane postepay | Poste Italiane, Postepay | poste.it posteitaliane.it
  postepay.it
Posten Bring | posten? | Posten? | posten.no bring.no bring.com bring.se bring.dk
Posti | posti? | Posti? | posti.fi posti.com
PostNL | postnl | PostNL | postnl.nl postnl.be postnl.post
PostNord | postnord | PostNord | postnord.com postnord.se postnord.dk postnord.no postnord.fi
PTT | ptt? | PTT? | ptt.gov.tr
Purolator | purolator | Purolator | purolator.com
Royal Mail | royalmail parcelforce | Royal Mail, RoyalMail, Parcelforce | royalmail.com
  royalmailgroup.com ryml.me parcelforce.com parcelforce.net
Sagawa Express | sagawa | Sagawa | sagawa-exp.co.jp
Saudi Post | splonline | Saudi Post | splonline.com.sa
Servientrega | servientrega | Servientrega | servientrega.com servientrega.com.ec
SEUR | seur | SEUR | seur.com
SF Express | sf-express | SF Express | sf-express.com sf-international.com
SingPost | singpost | SingPost, Singapore Post | singpost.com
South African Post Office | | South African Post Office, SA Post Office | postoffice.co.za
Swiss Post | swisspost | Swiss Post, Schweizerische Post | post.ch swisspost.ch swisspost.com
Thailand Post | thailandpost | Thailand Post | thailandpost.co.th
The Courier Guy | thecourierguy | The Courier Guy? | thecourierguy.co.za
UPS | ups? | UPS?, United Parcel Service | ups.com theupsstore.com theupsstore.ca upsers.com
  ups-mi.net upscapital.com jobs-ups.com
USPS | usps uspostal | USPS, US Postal Service, U.S. Postal Service, United States Postal Service,
  US Postal, U.S. Post | usps.com usps.gov uspis.gov uspsoig.gov
Yamato Transport | kuronekoyamato | Yamato Transport | kuronekoyamato.co.jp
Yodel | yodel? | Yodel? | yodel.co.uk
`;
