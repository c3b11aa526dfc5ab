// Airlines, airports, hotels, cruises and booking sites.
// Columns: name | domains. See ../table.js for the syntax.
export const TRAVEL_ORGANIZATIONS = `
Accor | accor.com accorhotels.com fairmont.com
Aegean | aegeanair.com
Aena | aena.es
Aer Lingus | aerlingus.com
Aerolíneas Argentinas | aerolineas.com.ar
Aeroméxico | aeromexico.com
Agoda | agoda.com
Air Arabia | airarabia.com
Air Canada | aircanada.com aircanada.ca aeroplan.com
Air China | airchina.com airchina.com.cn
Air Europa | aireuropa.com
Air France | airfrance.com airfrance.fr airfrance.us airfrance.co.uk flyingblue.com
Air India | airindia.com airindiaexpress.com
Air New Zealand | airnewzealand.co.nz airnewzealand.com airnewzealand.com.au
Air Transat | airtransat.com
Airalo | airalo.com
AirAsia | airasia.com
airBaltic | airbaltic.com
Akasa Air | akasaair.com
Alaska Airlines | alaskaair.com
Allegiant | allegiantair.com
Amadeus | amadeus.com checkmytrip.com
American Airlines | aa.com
ANA | ana.co.jp
Asiana Airlines | flyasiana.com
Austrian Airlines | austrian.com
Avianca | avianca.com
Azul | voeazul.com.br
B&B Hotels | hotel-bb.com
Best Western | bestwestern.com bestwestern.co.uk
Breeze Airways | flybreeze.com
British Airways | britishairways.com ba.com
Brussels Airlines | brusselsairlines.com
Butlin's | butlins.com
Caesars | caesars.com
Canary Technologies | canarytechnologies.com
Carnival | carnival.com
Cathay Pacific | cathaypacific.com
Cebu Pacific | cebupacificair.com
Center Parcs UK | centerparcs.co.uk
Changi Airport | changiairport.com
China Airlines | china-airlines.com
China Eastern | ceair.com
China Southern | csair.com
Choice Hotels | choicehotels.com
citizenM | citizenm.com
CLEAR | clearme.com
Cleartrip | cleartrip.com
Cloudbeds | cloudbeds.com
Club Med | clubmed.com clubmed.fr clubmed.co.uk
Condor | condor.com
Copa Airlines | copaair.com
Delta Air Lines | delta.com
Denver International Airport | flydenver.com
Despegar | despegar.com despegar.com.ar despegar.com.mx decolar.com
DFW Airport | dfwairport.com
Drury Hotels | druryhotels.com
Dublin Airport | dublinairport.com
Duve | duve.com
easyJet | easyjet.com
Edinburgh Airport | edinburghairport.com
eDreams | edreams.com edreams.es opodo.com opodo.co.uk
EgyptAir | egyptair.com
El Al | elal.com
Emirates | emirates.com
Ethiopian Airlines | ethiopianairlines.com
Etihad | etihad.com
Eurowings | eurowings.com
EVA Air | evaair.com
Expedia | expedia.com expedia.co.uk expedia.ca expedia.com.au expedia.de expedia.fr expedia.it
  expedia.es expedia.co.jp expedia.co.in orbitz.com travelocity.com hotwire.com
Extended Stay America | extendedstayamerica.com
FareHarbor | fareharbor.com
Finnair | finnair.com
Flight Centre | flightcentre.com.au flightcentre.co.uk flightcentre.ca
FlightAware | flightaware.com
Flightradar24 | flightradar24.com fr24.com
flydubai | flydubai.com
FlySafair | flysafair.co.za
Four Seasons | fourseasons.com
Frankfurt Airport | frankfurt-airport.com
Frontier Airlines | flyfrontier.com
Garuda Indonesia | garuda-indonesia.com
Gatwick Airport | gatwickairport.com
GetYourGuide | getyourguide.com getyourguide.co.uk getyourguide.de gyg.me
GOL | voegol.com.br smiles.com.br
Great Wolf Lodge | greatwolf.com
Guesty | guesty.com
Haven | haven.com
Hawaiian Airlines | hawaiianairlines.com
Heathrow | heathrow.com heathrowexpress.com
Hilton | hilton.com hiltonhonors.com hiltongrandvacations.com
Hipcamp | hipcamp.com
Hopper | hopper.com
Hostelworld | hostelworld.com
Hotels.com | hotels.com
Hyatt | hyatt.com
Iberia | iberia.com
Iberostar | iberostar.com
Icelandair | icelandair.com
IHG | ihg.com holidayinn.com
IndiGo | goindigo.in
ITA Airways | ita-airways.com
ixigo | ixigo.com
Jalan | jalan.net
Japan Airlines | jal.co.jp jal.com
Jet2 | jet2.com jet2holidays.com
JetBlue | jetblue.com
Jetstar | jetstar.com
Kayak | kayak.com kayak.co.uk kayak.de kayak.fr
Kenya Airways | kenya-airways.com
Kiwi.com | kiwi.com
KLM | klm.com klm.nl klm.co.uk
Klook | klook.com
KOA | koa.com
Korean Air | koreanair.com
lastminute.com | lastminute.com
LATAM | latamairlines.com latam.com
Loews Hotels | loewshotels.com
Lonely Planet | lonelyplanet.com
Los Angeles International Airport | flylax.com
LOT | lot.com
loveholidays | loveholidays.com
Lufthansa | lufthansa.com lh.com miles-and-more.com
Luton Airport | london-luton.co.uk
MakeMyTrip | makemytrip.com goibibo.com
Malaysia Airlines | malaysiaairlines.com
Manchester Airport | manchesterairport.co.uk
Mandarin Oriental | mandarinoriental.com
Marriott | marriott.com ritzcarlton.com
Meliá | melia.com
Mews | mews.com
MGM Resorts | mgmresorts.com
Motel 6 | motel6.com
Motel One | motel-one.com
MSC Cruises | msccruises.com msccruises.co.uk msccruisesusa.com
Munich Airport | munich-airport.de munich-airport.com
Navan | navan.com
NH Hotels | nh-hotels.com
Norwegian | norwegian.com norwegian.no
Norwegian Cruise Line | ncl.com
Omni Hotels | omnihotels.com
On the Beach | onthebeach.co.uk
OYO | oyorooms.com
P&O Cruises | pocruises.com
Paris Aéroport | parisaeroport.fr
Pegasus Airlines | flypgs.com
Philippine Airlines | philippineairlines.com
Porter Airlines | flyporter.com
Premier Inn | premierinn.com
Priceline | priceline.com
Princess Cruises | princess.com
Priority Pass | prioritypass.com
Qatar Airways | qatarairways.com
Radisson | radissonhotels.com
Red Roof | redroof.com
ReserveAmerica | reserveamerica.com
Revinate | revinate.com
RIU | riu.com
Royal Air Maroc | royalairmaroc.com
Royal Caribbean | royalcaribbean.com celebritycruises.com
Ryanair | ryanair.com
San Francisco International Airport | flysfo.com
SAS | flysas.com sas.se sas.no sas.dk
Saudia | saudia.com
Scandic | scandichotels.com
Schiphol | schiphol.nl
Shangri-La | shangri-la.com
Singapore Airlines | singaporeair.com flyscoot.com
SiteMinder | siteminder.com
Skyscanner | skyscanner.net skyscanner.com skyscanner.de skyscanner.fr skyscanner.es skyscanner.it
  skyscanner.com.au
Sonesta | sonesta.com
South African Airways | flysaa.com
Southwest Airlines | southwest.com swa.is
SpiceJet | spicejet.com
Spirit Airlines | spirit.com
Stansted Airport | stanstedairport.com
Sun Country | suncountry.com
SWISS | swiss.com
Sydney Airport | sydneyairport.com.au
SynXis | synxis.com
Taj Hotels | tajhotels.com
TAP Air Portugal | flytap.com
Thai Airways | thaiairways.com
Tiqets | tiqets.com
TLScontact | tlscontact.com
Toronto Pearson | torontopearson.com
Transavia | transavia.com
Travelodge | travelodge.co.uk
Traveloka | traveloka.com
Trip.com | trip.com ctrip.com
Tripadvisor | tripadvisor.com tripadvisor.co.uk tripadvisor.ca tripadvisor.com.au tripadvisor.de
  tripadvisor.fr tripadvisor.es tripadvisor.it tripadvisor.in tripadvisor.ie tripadvisor.com.br
TripIt | tripit.com
trivago | trivago.com trivago.co.uk trivago.de
TUI | tui.com tui.co.uk tui.nl tui.be
Turkish Airlines | turkishairlines.com thy.com
United Airlines | united.com
VFS Global | vfsglobal.com
Viator | viator.com
Vietjet | vietjetair.com
Vietnam Airlines | vietnamairlines.com
Virgin Atlantic | virginatlantic.com
Virgin Australia | virginaustralia.com velocityfrequentflyer.com
Viva Aerobus | vivaaerobus.com
Volaris | volaris.com
Vrbo | vrbo.com
Vueling | vueling.com
Webjet | webjet.com.au
WestJet | westjet.com
Wizz Air | wizzair.com
Wyndham | wyndhamhotels.com
`;
