// Road toll operators and tag schemes.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const TOLL_BRANDS = `
E-ZPass | ezpass e-zpass ezpassny ezpassnj ezdrivema | E-ZPass, EZPass, EZ Pass, E-Z Pass, EZ-Pass,
  EZDriveMA | e-zpassiag.com e-zpassgroup.org e-zpassny.com ezpassnj.com ezpassva.com ezpassmd.com
  driveezmd.com ezpassde.com ezpassnh.com ezpassoh.com ezpassritba.com ezpassmaineturnpike.com
  ezdrivema.com tollsbymailny.com paturnpike.com njta.com ohioturnpike.org maineturnpike.com
FasTrak | fastrak bayareafastrak thetollroads | FasTrak, The Toll Roads? | bayareafastrak.org
  fastrak.org thetollroads.com metroexpresslanes.net 91expresslanes.com
SunPass | sunpass | SunPass, Florida Turnpike | sunpass.com floridasturnpike.com
`;
