// Governments and their agencies. A suffix that only a government can register under, such as
// gov.uk, belongs to that government's row; an agency's longer domain takes precedence over it.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const GOVERNMENT_BRANDS = `
Assurance Maladie | ameli? cartevitale | Assurance Maladie, Ameli | ameli.fr
Australian Government | mygov? centrelink servicesaustralia | myGov, Centrelink, Services Australia
  | my.gov.au gov.au
Dirección General de Tráfico | dgt? | DGT | dgt.es dgt.gob.es
Dutch Government | digid mijnoverheid cjib | DigiD, MijnOverheid, CJIB | rijksoverheid.nl
  overheid.nl digid.nl cjib.nl government.nl rdw.nl uwv.nl svb.nl duo.nl kvk.nl
Europol | europol? | Europol | europol.europa.eu
FBI | fbi? | FBI | fbi.gov ic3.gov
Federal Student Aid | fafsa | FAFSA, Federal Student Aid | studentaid.gov fafsa.gov
FEMA | fema? | FEMA | fema.gov disasterassistance.gov
French Government | antai? franceconnect | ANTAI, FranceConnect, Crit'Air | service-public.fr
  gouv.fr caf.fr urssaf.fr francetravail.fr
Gosuslugi | gosuslugi | | gosuslugi.ru
Government of Canada | servicecanada | Service Canada, Government of Canada | canada.ca gc.ca
Government of India | uidai parivahan echallan | UIDAI, Parivahan, EPFO | india.gov.in gov.in nic.in
  mygov.in
Government of Ireland | mygovid | MyGovID, MyWelfare | gov.ie mygovid.ie mywelfare.ie welfare.ie
  citizensinformation.ie motortax.ie ndls.ie garda.ie oireachtas.ie
Government of Ontario | serviceontario | ServiceOntario, Service Ontario | ontario.ca gov.on.ca
  serviceontario.ca
HSE | hse? | HSE? | hse.ie
INPS | inps | INPS | inps.it
Interpol | interpol? | Interpol | interpol.int
itsme | itsme? | | itsme-id.com itsme.be
Medicare | medicare? | Medicare? | medicare.gov cms.gov
New Zealand Government | nzta | NZTA, Waka Kotahi | govt.nz
NHS | nhs? | NHS | nhs.uk nhs.net nhs.scot nhs.wales nhsinform.scot
Reserve Bank of India | rbi? | Reserve Bank of India | rbi.org.in
Seguridad Social | seg-social | Seguridad Social | seg-social.es seg-social.gob.es
Singapore Government | singpass | Singpass | gov.sg
Social Security Administration | ssa? ssagov socialsecurity? | Social Security Administration, SSA?
  | ssa.gov socialsecurity.gov
Transport for London | tfl? | TfL, Transport for London | tfl.gov.uk
TV Licensing | tvlicensing tvlicence | TV Licensing | tvlicensing.co.uk
UK Government | govuk dvla dvsa dwp? | GOV.UK, GOVUK, UK Government, DVLA, DVSA, DWP,
  Department for Work and Pensions, HM Passport Office | gov.uk parliament.uk police.uk mod.uk
US Government | | US Government, U.S. Government | usa.gov gov mil
USCIS | uscis | USCIS | uscis.gov
`;
