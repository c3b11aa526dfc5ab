// Car makers, dealers, hire, servicing, fuel and electric vehicle charging.
// Columns: name | domains. See ../table.js for the syntax.
export const MOTORING_ORGANIZATIONS = `
7-Eleven | 7-eleven.com 7eleven.com.au sej.co.jp speedway.com
AAA | aaa.com
ADAC | adac.de
Advance Auto Parts | advanceautoparts.com
Allego | allego.eu
Ampol | ampol.com.au
ANWB | anwb.nl
Arnold Clark | arnoldclark.com
Audi | audi.com audi.de audi.co.uk audiusa.com
Auto Trader UK | autotrader.co.uk
Autoglass | autoglass.co.uk
AutoNation | autonation.com
AutoScout24 | autoscout24.com autoscout24.de autoscout24.it autoscout24.nl
Autotrader | autotrader.com kbb.com
AutoZone | autozone.com
Avis | avis.com avis.co.uk avis.de avis.ca
Blink Charging | blinkcharging.com
BMW | bmw.com bmw.de bmw.co.uk bmwusa.com bmwgroup.com mini.com mini.co.uk
BP | bp.com bppulse.co.uk aral.de
Budget | budget.com budget.co.uk
BYD | byd.com
CAA | caa.ca
Caliber Collision | caliber.com
Carfax | carfax.com carfax.ca
CarGurus | cargurus.com
CarMax | carmax.com
Cars.com | cars.com
carsales | carsales.com.au
Carvana | carvana.com
Carwow | carwow.co.uk
Casey's | caseys.com
char.gy | char.gy
Chargefox | chargefox.com
Chargemap | chargemap.com
ChargePlace Scotland | chargeplacescotland.org
ChargePoint | chargepoint.com
Chevron | chevron.com texaco.com
Circle K | circlek.com
Connected Kerb | connectedkerb.com
Copart | copart.com
Discount Tire | discounttire.com
Edmunds | edmunds.com
Electrify America | electrifyamerica.com
Electroverse | electroverse.com
Enterprise | enterprise.com enterprise.co.uk enterprise.ca nationalcar.com alamo.com
Europcar | europcar.com europcar.co.uk europcar.de europcar.fr
EV Connect | evconnect.com
EVBox | evbox.com
EVgo | evgo.com
ExxonMobil | exxon.com exxonmobil.com mobil.com esso.co.uk esso.ca
Fastned | fastnedcharging.com
Ferrari | ferrari.com
Firestone | firestonecompleteautocare.com
FLO | flo.com flo.ca
Ford | ford.com ford.co.uk ford.ca ford.de ford.com.au lincoln.com
GasBuddy | gasbuddy.com
General Motors | gm.com chevrolet.com gmc.com buick.com cadillac.com onstar.com gmfinancial.com
Getaround | getaround.com
Goodyear | goodyear.com
Green Flag | greenflag.com
Gridserve | gridserve.com
Halfords | halfords.com
Harley-Davidson | harley-davidson.com
Hertz | hertz.com hertz.co.uk hertz.de hertz.ca dollar.com thrifty.com
Honda | honda.com honda.co.uk honda.ca honda.co.jp honda.com.au hondafinancialservices.com acura.com
Hyundai | hyundai.com hyundaiusa.com genesis.com
Indian Oil | iocl.com indianoil.in
InstaVolt | instavolt.co.uk
Ionity | ionity.eu
Jaguar Land Rover | landrover.com landrover.co.uk jaguar.com jaguar.co.uk
Jiffy Lube | jiffylube.com
Kia | kia.com kia.ca
Kwik Fit | kwik-fit.com
Kwik Trip | kwiktrip.com
Les Schwab | lesschwab.com
Lexus | lexus.com lexus.co.uk
Love's | loves.com
Lucid | lucidmotors.com
Mahindra | mahindra.com
Mazda | mazda.com mazda.co.uk mazda.ca mazda.com.au mazdausa.com
Mercedes-Benz | mercedes-benz.com mercedes-benz.de mercedes-benz.co.uk mbusa.com
Michelin | michelin.com
Midas | midas.com
Mitsubishi Motors | mitsubishi-motors.com mitsubishicars.com
mobile.de | mobile.de
Monta | monta.com monta.app
myKaarma | mykaarma.com
NAPA | napaonline.com
National Car Testing Service | ncts.ie
Nissan | nissanusa.com nissan.co.uk nissan.ca nissan.co.jp nissan-global.com nissanfinance.com
NRMA | mynrma.com.au
O'Reilly Auto Parts | oreillyauto.com
Osprey Charging | ospreycharging.co.uk
Penske | pensketruckrental.com
Pep Boys | pepboys.com
Petro-Canada | petro-canada.ca
Petronas | petronas.com
Pilot Flying J | pilotflyingj.com
PlugShare | plugshare.com
Pod Point | pod-point.com
Polestar | polestar.com
Porsche | porsche.com
QuikTrip | quiktrip.com
RAC | rac.co.uk
RACQ | racq.com.au
RACV | racv.com.au
Renault | renault.com renault.fr renault.co.uk dacia.fr dacia.co.uk
Rentalcars.com | rentalcars.com
Repsol | repsol.com repsol.es
Rivian | rivian.com
Safelite | safelite.com
SEAT | seat.com seat.es seat.co.uk
Sheetz | sheetz.com
Shell | shell.com shell.us shell.co.uk shell.de shell.ca shell.nl shellrecharge.com
Sixt | sixt.com sixt.de sixt.co.uk
Stellantis | stellantis.com jeep.com dodge.com chrysler.com ramtrucks.com mopar.com fiat.com fiat.it
  peugeot.com peugeot.fr peugeot.co.uk citroen.com citroen.fr citroen.co.uk opel.com opel.de
  vauxhall.co.uk
Subaru | subaru.com subaru.ca subaru.jp
Suzuki | globalsuzuki.com suzuki.co.jp marutisuzuki.com
Škoda | skoda-auto.com skoda-auto.de skoda-auto.cz skoda.co.uk
Tata Motors | tatamotors.com
Tekmetric | tekmetric.com
Tesla | tesla.com ts.la
The AA | theaa.com
TotalEnergies | totalenergies.com totalenergies.fr totalenergies.be
Toyota | toyota.com toyota.co.uk toyota.ca toyota.com.au toyota.de toyota.fr toyota.jp
  toyotafinancial.com
Turo | turo.com
U-Haul | uhaul.com
ubitricity | ubitricity.com
Valvoline | valvoline.com vioc.com
Virta | virta.global
Volkswagen | vw.com vw.ca volkswagen.com volkswagen.de volkswagen.co.uk volkswagen.fr
Volvo Cars | volvocars.com
Wallbox | wallbox.com
Wawa | wawa.com
webuyanycar | webuyanycar.com
Xtime | xtime.com
Zapmap | zap-map.com zapmap.com
Zipcar | zipcar.com
`;
