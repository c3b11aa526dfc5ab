// Road toll operators and tag schemes.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const TOLL_BRANDS = `
407 ETR | 407etr | 407 ETR, 407ETR | 407etr.com
ASFINAG | asfinag | ASFINAG | asfinag.at
Autostrade per l'Italia | autostrade? | Autostrade per l'Italia | autostrade.it
E-ZPass | ezpass e-zpass ezpassny ezpassnj ezdrivema | E-ZPass, EZPass, EZ Pass, E-Z Pass, EZ-Pass,
  EZDriveMA | e-zpassiag.com e-zpassgroup.org e-zpassny.com ezpassnj.com ezpassva.com ezpassmd.com
  driveezmd.com ezpassde.com ezpassnh.com ezpassoh.com ezpassritba.com ezpassmaineturnpike.com
  ezdrivema.com tollsbymailny.com paturnpike.com njta.com ohioturnpike.org maineturnpike.com
eFlow | eflow? | eFlow | eflow.ie
ETC Meisai | etc-meisai | | etc-meisai.jp
ExpressToll | expresstoll | ExpressToll, E-470 | expresstoll.com e-470.com
FasTrak | fastrak bayareafastrak thetollroads | FasTrak, The Toll Roads? | bayareafastrak.org
  fastrak.org thetollroads.com metroexpresslanes.net 91expresslanes.com
Good To Go! | mygoodtogo | MyGoodToGo, WSDOT | mygoodtogo.com wsdot.wa.gov wsdot.com
Harris County Toll Road Authority | hctra eztag | HCTRA, EZ TAG | hctra.org
Illinois Tollway | illinoistollway getipass ipass? | Illinois Tollway, I-PASS? | illinoistollway.com
  getipass.com
Linkt | linkt | Linkt | linkt.com.au transurban.com
NC Quick Pass | ncquickpass | NC Quick Pass | ncquickpass.com
NTTA | ntta? tolltag | NTTA, TollTag | ntta.org
Peach Pass | peachpass mypeachpass | Peach Pass | peachpass.com mypeachpass.com
PikePass | pikepass | PikePass | pikepass.com
RiverLink | riverlink? | RiverLink | riverlink.com
Salik | salik? | Salik | salik.ae
Sem Parar | semparar | Sem Parar? | semparar.com.br
SunPass | sunpass | SunPass, Florida Turnpike | sunpass.com floridasturnpike.com
Telepass | telepass | Telepass | telepass.com telepass.it
TxTag | txtag | TxTag | txtag.org
Ulys | ulys? | Ulys, Vinci Autoroutes | vinci-autoroutes.com ulys.com
Via Verde | viaverde? | Via Verde | viaverde.pt
`;
