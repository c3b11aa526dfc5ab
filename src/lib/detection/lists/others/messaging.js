// Platforms that text or mail on a business's behalf: parcel tracking, marketing, reviews,
// appointments and staff scheduling.
// Columns: name | domains. See ../table.js for the syntax.
export const MESSAGING_ORGANIZATIONS = `
17TRACK | 17track.net
4PX | 4px.com
7shifts | 7shifts.com
Acuity Scheduling | acuityscheduling.com as.me
AfterShip | aftership.com
AlertMedia | alertmedia.com
Andreani | andreani.com
APC Overnight | apc-overnight.com
Asendia | asendia.com
AskNicely | asknicely.com
Attentive | attentive.com attn.tv attentivemobile.com
Bazaarvoice | bazaarvoice.com
Birdeye | birdeye.com
Blackhawk Network | blackhawknetwork.com cashstar.com giftcards.com
Booksy | booksy.com
Boulevard | joinblvd.com
Braze | braze.com
Brevo | brevo.com
Bringg | bringg.com
Budbee | budbee.com
Cainiao | cainiao.com
Cal.com | cal.com
Calendly | calendly.com
Canpar | canpar.com
CJ Logistics | cjlogistics.com
Colis Privé | colisprive.fr colisprive.com
Collect+ | collectplus.co.uk
Community | community.com
Constant Contact | constantcontact.com
CorreosChile | correos.cl
CouriersPlease | couriersplease.com.au
Delighted | delighted.com
Deputy | deputy.com
DispatchTrack | dispatchtrack.com
Doodle | doodle.com
DSV | dsv.com
DTDC | dtdc.in dtdc.com
DX | dxdelivery.com
EasyPost | easypost.com
Ecom Express | ecomexpress.in
ELTA | elta.gr
Everbridge | everbridge.com everbridge.net nixle.com nixle.us evb.gg
EZ Texting | eztexting.com
FAN Courier | fancourier.ro
Feefo | feefo.com
Fivestars | fivestars.com
Fresha | fresha.com
Gallup | gallup.com
Global-e | global-e.com
Glofox | glofox.com
GlossGenius | glossgenius.com
GP Patient Survey | gp-patient.co.uk
Great Clips | greatclips.com
Happy Returns | happyreturns.com
Homebase | joinhomebase.com
HotSchedules | hotschedules.com
Infobip | infobip.com
InMoment | inmoment.com
Instabox | instabox.io
Ipsos | ipsos.com
Iterable | iterable.com
J.D. Power | jdpower.com
Jadlog | jadlog.com.br
JNE | jne.co.id
Kantar | kantar.com
Klaviyo | klaviyo.com kmail-lists.com
Kuehne+Nagel | kuehne-nagel.com
Lalamove | lalamove.com
Laylo | laylo.com
LBC Express | lbcexpress.com
Listrak | listrak.com
Loggi | loggi.com
Loop Returns | loopreturns.com
Luxer One | luxerone.com
Maersk | maersk.com
Magyar Posta | posta.hu
Mailchimp | mailchimp.com
Medallia | medallia.com medallia.eu
Metapack | metapack.com
Mindbody | mindbodyonline.com mindbody.io booker.com
MRW | mrw.es
Nacex | nacex.es
Narvar | narvar.com
Nielsen | nielsen.com
Omnisend | omnisend.com
Omniva | omniva.ee omniva.lv omniva.lt
Onfleet | onfleet.com onf.lt
PagerDuty | pagerduty.com
Parcel Pending | parcelpending.com
Parcel Perform | parcelperform.com
Parcel2Go | parcel2go.com
parcelLab | parcellab.com
Pew Research Center | pewresearch.org
Phorest | phorest.com phorest.me
Pirate Ship | pirateship.com
Pitney Bowes | pitneybowes.com pb.com
Planity | planity.com
Podium | podium.com podium.co
Postscript | postscript.io pscrpt.io
Prezzee | prezzee.com prezzee.com.au
QLess | qless.com
Qmatic | qmatic.com
Rave Mobile Safety | getrave.com smart911.com
Relais Colis | relaiscolis.com
Reputation | reputation.com
Reviews.io | reviews.io reviews.co.uk
Roadie | roadie.com
Route | route.com
Sameday | sameday.ro
Sendcloud | sendcloud.com sendcloud.sc
Setmore | setmore.com
Shadowfax | shadowfax.in
ShipBob | shipbob.com
Shippit | shippit.com
Shippo | goshippo.com
Shiprocket | shiprocket.in shiprocket.co
ShipStation | shipstation.com
SimpleTexting | simpletexting.com
SimplyBook.me | simplybook.me simplybook.it
Sinch | sinch.com
SlickText | slicktext.com
Slovenská pošta | posta.sk
SMG | smg.com
Squire | getsquire.com
Stamps.com | stamps.com
Stuart | stuart.com
StyleSeat | styleseat.com
Supercuts | supercuts.com
Tatango | tatango.com
Textmagic | textmagic.com
Timely | gettimely.com
Toll Group | tollgroup.com
Treatwell | treatwell.co.uk treatwell.de treatwell.nl
Tremendous | tremendous.com
Trusted Shops | trustedshops.com trustedshops.de
Trustpilot | trustpilot.com
Twilio | twilio.com authy.com sendgrid.com
Ukrposhta | ukrposhta.ua
UniUni | uniuni.com
Vagaro | vagaro.com
Veho | shipveho.com
Vibes | vibes.com
Vonage | vonage.com
WellnessLiving | wellnessliving.com
When I Work | wheniwork.com
Whistl | whistl.co.uk
XPO | xpo.com
Xpressbees | xpressbees.com
Yotpo | yotpo.com smsbump.com
YouCanBookMe | youcanbook.me
YouGov | yougov.com yougov.co.uk
YunExpress | yunexpress.com yuntrack.com
Yurtiçi Kargo | yurticikargo.com
Zenoti | zenoti.com
`;
