// Tax authorities.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const TAX_BRANDS = `
Agencia Tributaria | agenciatributaria aeat | Agencia Tributaria, AEAT | agenciatributaria.gob.es
  agenciatributaria.es aeat.es
Agenzia delle Entrate | agenziaentrate | Agenzia delle Entrate | agenziaentrate.gov.it
Australian Taxation Office | ato? atogov | Australian Taxation Office, ATO | ato.gov.au
Autoridade Tributária | portaldasfinancas | Autoridade Tributária | portaldasfinancas.gov.pt
Belastingdienst | belastingdienst | Belastingdienst | belastingdienst.nl toeslagen.nl
California Franchise Tax Board | ftb? | Franchise Tax Board | ftb.ca.gov
Canada Revenue Agency | cra-arc cra? | Canada Revenue Agency, CRA | cra-arc.gc.ca
ELSTER | elster? | ELSTER | elster.de
Finances publiques | impots? impotsgouv dgfip | DGFiP, Finances publiques | impots.gouv.fr
HMRC | hmrc | HMRC, HM Revenue | hmrc.gov.uk tax.service.gov.uk
Income Tax Department of India | incometaxindia | Income Tax Department | incometax.gov.in
  incometaxindia.gov.in
Inland Revenue | ird? | Inland Revenue, IRD, myIR | ird.govt.nz
IRAS | iras? | IRAS? | iras.gov.sg
Irish Revenue | | Revenue Commissioners, Irish Revenue, Irish Tax and Customs | revenue.ie ros.ie
IRS | irs? irsgov | IRS, Internal Revenue Service | irs.gov eftps.gov
National Tax Agency of Japan | e-tax? | | nta.go.jp
Receita Federal | receitafederal | Receita Federal | receita.fazenda.gov.br receitafederal.gov.br
SAT Mexico | | Servicio de Administración Tributaria | sat.gob.mx
Skatteetaten | skatteetaten | Skatteetaten | skatteetaten.no
Skatteverket | skatteverket | Skatteverket | skatteverket.se
South African Revenue Service | sarsefiling | SARS?, South African Revenue Service | sars.gov.za
  sarsefiling.co.za
`;
