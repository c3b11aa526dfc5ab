// Parking, public transport, rail, coaches, taxis, bike hire and road operators.
// Columns: name | domains. See ../table.js for the syntax.
export const TRANSPORT_ORGANIZATIONS = `
9292 | 9292.nl
AC Transit | actransit.org
Ace Parking | aceparking.com
Addison Lee | addisonlee.com
Alsa | alsa.es alsa.com
Amtrak | amtrak.com
APCOA | apcoa.com apcoa.co.uk apcoa.de apcoa.ie apcoaconnect.com
Arriva | arrivabus.co.uk arriva.nl
ATM Milano | atm.it
Avanti West Coast | avantiwestcoast.co.uk
BC Ferries | bcferries.com
Bird | bird.co
BIXI | bixi.com
BlaBlaCar | blablacar.com blablacar.fr blablacar.es blablacar.de blablacar.co.uk blablacar.it
Bolt | bolt.eu
Brightline | gobrightline.com
Bus Éireann | buseireann.ie
BVG | bvg.de
Cabify | cabify.com
Calgary Transit | calgarytransit.com
Caltrain | caltrain.com
Capital Bikeshare | capitalbikeshare.com
CapMetro | capmetro.org
Careem | careem.com
CellOPark | cellopark.com.au
Central Florida Expressway Authority | cfxway.com
Chicago Transit Authority | transitchicago.com ventrachicago.com
China Railway | 12306.cn
Citi Bike | citibikenyc.com
Citymapper | citymapper.com
Clipper | clippercard.com
Comboios de Portugal | cp.pt
CrossCountry | crosscountrytrains.co.uk
Curb | gocurb.com
České dráhy | cd.cz
DART | dart.org
De Lijn | delijn.be
Deutsche Bahn | bahn.de bahn.com deutschebahn.com
DFDS | dfds.com
Diamond Parking | diamondparking.com
DiDi | didiglobal.com 99app.com
Divvy | divvybikes.com
Dott | ridedott.com
DSB | dsb.dk
Dubai RTA | rta.ae
Dublin Bus | dublinbus.ie
East Midlands Railway | eastmidlandsrailway.co.uk
EastLink | eastlink.com.au
EasyPark | easypark.com easypark.net easypark.se easypark.no easypark.dk easypark.de easypark.fi
Euro Car Parks | eurocarparks.com
Eurostar | eurostar.com
First Bus | firstbus.co.uk
Flash Parking | flashparking.com
FlixBus | flixbus.com flixbus.co.uk flixbus.de flixbus.fr flixbus.it flixbus.es flixbus.pl
Flowbird | flowbird.group flowbirdapp.com
Freenow | free-now.com
Gautrain | gautrain.co.za
Gojek | gojek.com
Grab | grab.com
Great Western Railway | gwr.com
Greater Anglia | greateranglia.co.uk
Green P | greenp.com
Greyhound | greyhound.com
GVB | gvb.nl
HERE | here.com
Holiday Extras | holidayextras.com
HonkMobile | honkmobile.com
Houston METRO | ridemetro.org
HSL | hsl.fi
HVV | hvv.de
Impark | impark.com
Indigo | parkindigo.com parkindigo.ca indigoneo.fr
inDrive | indrive.com
IRCTC | irctc.co.in irctc.com
Irish Ferries | irishferries.com
Irish Rail | irishrail.ie
Italo | italotreno.com italotreno.it
Île-de-France Mobilités | iledefrance-mobilites.fr
JR Central | jr-central.co.jp smart-ex.jp
JR West | westjr.co.jp jr-odekake.net
JustPark | justpark.com
Kansas Turnpike | ksturnpike.com driveks.com
Korail | korail.com letskorail.com
LA Metro | metro.net taptogo.net
LAZ Parking | lazparking.com
LeShuttle | leshuttle.com eurotunnel.com
Lime | li.me
LNER | lner.co.uk
M6toll | m6toll.co.uk
MapQuest | mapquest.com
MARTA | itsmarta.com
MBTA | mbta.com
Megabus | megabus.com
Merseyflow | merseyflow.co.uk
Metra | metra.com
Metro Transit | metrotransit.org
Metrolink | metrolinktrains.com
Metrolinx | metrolinx.com gotransit.com prestocard.ca
Metropolis | metropolis.io
MiPermit | mipermit.com
Moovit | moovit.com moovitapp.com
MTA | mta.info omny.info
MTR | mtr.com.hk
MVG | mvg.de
National Express | nationalexpress.com
National Rail | nationalrail.co.uk railcard.co.uk
NCP | ncp.co.uk
Network Rail | networkrail.co.uk
nextbike | nextbike.de nextbike.net
NJ Transit | njtransit.com
Northern | northernrailway.co.uk
NS | ns.nl nsinternational.com
OC Transpo | octranspo.com
Octopus Cards | octopus.com.hk
Ola | olacabs.com
Omio | omio.com
OpenStreetMap | openstreetmap.org osm.org
ORCA | myorca.com
OVpay | ovpay.nl ov-chipkaart.nl
ÖBB | oebb.at
P&O Ferries | poferries.com
Parclick | parclick.com parclick.es
Park 'N Fly | pnf.com
ParkChicago | parkchicago.com
Parkingeye | parkingeye.co.uk
ParkMobile | parkmobile.io parkmobile.com parkmobile.us
Parkopedia | parkopedia.com parkopedia.co.uk
Parkster | parkster.com
ParkWhiz | parkwhiz.com
Passport Parking | passportinc.com ppprk.com passportparking.com
PayByPhone | paybyphone.com paybyphone.co.uk paybyphone.fr
Philadelphia Parking Authority | philapark.org
PKP Intercity | intercity.pl
Premium Parking | premiumparking.com
Q-Park | q-park.com q-park.co.uk q-park.nl q-park.de q-park.ie q-park.fr q-park.be
Rapido | rapido.bike
RATP | ratp.fr
redBus | redbus.in redbus.com
Renfe | renfe.com
RingGo | ringgo.co.uk myringgo.co.uk myringgo.com
RMV | rmv.de
Rome2Rio | rome2rio.com
RTD Denver | rtd-denver.com
Ruter | ruter.no
Saba | sabaparking.co.uk saba.es
San Diego MTS | sdmts.com
Sanef | sanef.com
SBB | sbb.ch
ScotRail | scotrail.co.uk
Secure Parking | secureparking.com.au
SEPTA | septa.org septakey.org
SFMTA | sfmta.com
SimplyGo | simplygo.com.sg
SJ | sj.se
SL | sl.se
SNCB | belgiantrain.be
SNCF | sncf.com sncf.fr sncf-connect.com sncf-voyageurs.com ouigo.com
Sound Transit | soundtransit.org
South Western Railway | southwesternrailway.com
Southeastern | southeasternrailway.co.uk
Southern Railway | southernrailway.com
SP Plus | spplus.com parking.com
SpotHero | spothero.com
Stagecoach | stagecoachbus.com
Stena Line | stenaline.com stenaline.co.uk
STIB | stib-mivb.be
STM | stm.info
T2 Systems | t2systems.com t2hosted.com
Telpark | telpark.com
Thameslink | thameslinkrailway.com
The Parking Spot | theparkingspot.com
TMB | tmb.cat
Tokyo Metro | tokyometro.jp
TomTom | tomtom.com
Trainline | thetrainline.com trainline.com trainline.eu trainline.fr
Transit | transitapp.com transit.app
Translink Northern Ireland | translink.co.uk
Translink Queensland | translink.com.au
TransLink Vancouver | translink.ca compasscard.ca
TransPennine Express | tpexpress.co.uk
Transport for Greater Manchester | tfgm.com
Transport for Ireland | transportforireland.ie leapcard.ie
Transport for NSW | transportnsw.info opal.com.au
Transport for Wales | tfw.wales
Trenitalia | trenitalia.com lefrecce.it
TriMet | trimet.org
TTC | ttc.ca
Utah Transit Authority | rideuta.com
Valley Metro | valleymetro.org
VIA Rail | viarail.ca
Voi | voi.com
VR | vr.fi
Vy | vy.no
Waymo | waymo.com
Waze | waze.com
what3words | what3words.com w3w.co
Wiener Linien | wienerlinien.at
Wilson Parking | wilsonparking.com.au wilsonparking.co.nz
WMATA | wmata.com
Yellowbrick | yellowbrick.nl
YourParkingSpace | yourparkingspace.co.uk
`;
