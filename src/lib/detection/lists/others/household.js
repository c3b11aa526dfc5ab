// Energy, water, telecoms, waste, home services and property.
// Columns: name | domains. See ../table.js for the syntax.
export const HOUSEHOLD_ORGANIZATIONS = `
1&1 | 1und1.de
2degrees | 2degrees.nz
A1 | a1.net
ACT Fibernet | actcorp.in
Adani Electricity | adanielectricity.com
ADT | adt.com adt.co.uk
AGL | agl.com.au
Airtasker | airtasker.com
AIS | ais.th ais.co.th
Alabama Power | alabamapower.com
Alarm.com | alarm.com
Alliant Energy | alliantenergy.com
amaysim | amaysim.com.au
Ameren | ameren.com
American Electric Power | aep.com aepohio.com
American Home Shield | ahs.com
American Water | amwater.com
Angi | angi.com homeadvisor.com
Anglian Water | anglianwater.co.uk
Apartments.com | apartments.com
AppFolio | appfolio.com
APS | aps.com
Astound | astound.com
Atmos Energy | atmosenergy.com
Ausgrid | ausgrid.com.au
Aussie Broadband | aussiebroadband.com.au
BC Hydro | bchydro.com
BGE | bge.com
Bord Gáis Energy | bordgaisenergy.ie
BSNL | bsnl.co.in bsnl.in
BuildingLink | buildinglink.com
Buildium | buildium.com managebuilding.com
ButterflyMX | butterflymx.com
Cadent | cadentgas.com
Care.com | care.com
Cemig | cemig.com.br
CenterPoint Energy | centerpointenergy.com
CFE | cfe.mx
Checkatrade | checkatrade.com
China Mobile | 10086.cn
Cogeco | cogeco.ca
ComEd | comed.com
Compass | compass.com
congstar | congstar.de
Consumer Cellular | consumercellular.com
Consumers Energy | consumersenergy.com
Contact Energy | contact.co.nz
CPS Energy | cpsenergy.com
Daft | daft.ie
DIRECTV | directv.com
DISH | dish.com
Domain | domain.com.au
Dominion Energy | dominionenergy.com
DTE Energy | dteenergy.com
du | du.ae
e& | etisalat.ae eand.com
E.ON | eon.com eon.de eonnext.com eonenergy.com
EDF | edf.fr edfenergy.com
EDP | edp.pt edp.com
Electric Ireland | electricireland.ie
Elisa | elisa.fi elisa.ee
Enbridge | enbridgegas.com enbridge.com
EnBW | enbw.com
Endesa | endesa.com
Eneco | eneco.nl eneco.be
Enedis | enedis.fr
Enel | enel.com enel.it enel.com.br
EnergyAustralia | energyaustralia.com.au
Engie | engie.com engie.fr engie.be
Eni | eni.com eniplenitude.com
ENMAX | enmax.com
Entel | entel.cl entel.pe
Entergy | entergy.com
Entrata | entrata.com residentportal.com
EPCOR | epcor.com
ESB | esb.ie esbnetworks.ie
Eskom | eskom.co.za
Essent | essent.nl
Evergy | evergy.com
Eversource | eversource.com
Extra Space Storage | extraspace.com
Fastweb | fastweb.it
FirstEnergy | firstenergycorp.com
Florida Power & Light | fpl.com
FortisBC | fortisbc.com
Fortum | fortum.com fortum.fi
Free Mobile | mobile.free.fr
Freedom Mobile | freedommobile.ca
Frontier Communications | frontier.com
Funda | funda.nl
Genesis Energy | genesisenergy.co.nz
Georgia Power | georgiapower.com
Grameenphone | grameenphone.com
HomeServe | homeserve.com homeserve.co.uk
Housecall Pro | housecallpro.com
Houzz | houzz.com
Hydro One | hydroone.com
Hydro-Québec | hydroquebec.com
Hyperoptic | hyperoptic.com
Iberdrola | iberdrola.es iberdrola.com
iD Mobile | idmobile.co.uk
idealista | idealista.com idealista.it idealista.pt
Iliad | iliad.it iliad.fr
ImmoScout24 | immobilienscout24.de
Jazz | jazz.com.pk
Jobber | getjobber.com
Kenya Power | kplc.co.ke
Kyivstar | kyivstar.ua
LADWP | ladwp.com
Lebara | lebara.com lebara.co.uk
Life360 | life360.com
Lyca Mobile | lycamobile.com lycamobile.co.uk lycamobile.us
Maxis | maxis.com.my
Mediacom | mediacomcable.com
MEO | meo.pt
Meralco | meralco.com.ph
Mint Mobile | mintmobile.com
National Grid | nationalgrid.com nationalgrid.co.uk nationalgridus.com
Naturgy | naturgy.es naturgy.com
nbn | nbnco.com.au
Nicor Gas | nicorgas.com
Northern Powergrid | northernpowergrid.com
NOS Portugal | nos.pt
NV Energy | nvenergy.com
NYSEG | nyseg.com
Octopus Energy | octopus.energy octopusenergy.com
Odido | odido.nl
Oncor | oncor.com
One NZ | one.nz
Ooredoo | ooredoo.com ooredoo.qa
Openreach | openreach.com openreach.co.uk
OpenRent | openrent.co.uk
Optimum | optimum.com optimum.net
Origin Energy | originenergy.com.au
Orkin | orkin.com
OVO Energy | ovoenergy.com
PacifiCorp | pacificpower.net rockymountainpower.net
PECO | peco.com
Pepco | pepco.com
Play | play.pl
PLN | pln.co.id
Plusnet | plus.net
Portland General Electric | portlandgeneral.com
PPL Electric | pplelectric.com
PSEG | pseg.com psegliny.com
Public Mobile | publicmobile.ca
Public Storage | publicstorage.com
Puget Sound Energy | pse.com
RE/MAX | remax.com remax.ca
realestate.com.au | realestate.com.au
RealPage | realpage.com activebuilding.com
REALTOR.ca | realtor.ca
Realtor.com | realtor.com
Redfin | redfin.com redf.in
Reliant | reliant.com
Republic Services | republicservices.com
Rightmove | rightmove.co.uk
Rover | rover.com
Sabesp | sabesp.com.br
Salt | salt.ch
Salt River Project | srpnet.com
SaskTel | sasktel.com
Scottish Water | scottishwater.co.uk
ScottishPower | scottishpower.co.uk
SDG&E | sdge.com
SeLoger | seloger.com
ServiceTitan | servicetitan.com
Severn Trent | stwater.co.uk
ShowingTime | showingtime.com
SimpliSafe | simplisafe.com
SK Telecom | sktelecom.com tworld.co.kr
Smart Communications | smart.com.ph
SmartHub | smarthub.coop
SMARTY | smarty.co.uk
SMUD | smud.org
SoCalGas | socalgas.com
Southern California Edison | sce.com
Southern Company | southerncompany.com
Southern Water | southernwater.co.uk
Southwest Gas | swgas.com
SP Group | spgroup.com.sg
SpareRoom | spareroom.co.uk spareroom.com
SSE | sse.com ssen.co.uk sseairtricity.com
StarHub | starhub.com
Starlink | starlink.com
stc | stc.com.sa
Straight Talk | straighttalk.com
Sunrise | sunrise.ch
Sunrun | sunrun.com
Sydney Water | sydneywater.com.au
TalkTalk | talktalk.co.uk
Tampa Electric | tampaelectric.com
Taskrabbit | taskrabbit.com taskrabbit.co.uk
Tata Play | tataplay.com
Tata Power | tatapower.com
Tele2 | tele2.com tele2.se
Telenet | telenet.be
Telkom South Africa | telkom.co.za
Telkomsel | telkomsel.com
Telmex | telmex.com
Tenaga Nasional | tnb.com.my mytnb.com.my
Terminix | terminix.com
Thames Water | thameswater.co.uk
Thumbtack | thumbtack.com
Tibber | tibber.com
TIM | tim.it tim.com.br
Tokyo Gas | tokyo-gas.co.jp
Toronto Hydro | torontohydro.com
TPG | tpg.com.au
Tracfone | tracfone.com
TruGreen | trugreen.com
Turkcell | turkcell.com.tr
Türk Telekom | turktelekom.com.tr
TXU Energy | txu.com
Uisce Éireann | water.ie
UK Power Networks | ukpowernetworks.co.uk
United Utilities | unitedutilities.com
Urban Company | urbancompany.com
UScellular | uscellular.com
Uswitch | uswitch.com
Utilita | utilita.co.uk
Utility Warehouse | uw.co.uk
Vattenfall | vattenfall.com vattenfall.se vattenfall.de vattenfall.nl
Veolia | veolia.com veolia.fr veolia.co.uk
Verisure | verisure.com verisure.co.uk
Vi | myvi.in
Viettel | viettel.vn
Virgin Plus | virginplus.ca
Visible | visible.com
Vivint | vivint.com
Vivo | vivo.com.br
We Energies | we-energies.com
Welsh Water | dwrcymru.com
Windstream | windstream.com windstream.net
WindTre | windtre.it
WM | wm.com
Xcel Energy | xcelenergy.com
Yardi | yardi.com rentcafe.com securecafe.com
Yoigo | yoigo.com
Yorkshire Water | yorkshirewater.com
Zillow | zillow.com trulia.com streeteasy.com
Zoopla | zoopla.co.uk
`;
