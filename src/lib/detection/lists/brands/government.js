// Governments and their agencies. A suffix that only a government can register under, such as
// gov.uk, belongs to that government's row; an agency's longer domain takes precedence over it.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const GOVERNMENT_BRANDS = `
NHS | nhs? | NHS | nhs.uk nhs.net nhs.scot nhs.wales nhsinform.scot
UK Government | govuk dvla dvsa dwp? | GOV.UK, GOVUK, UK Government, DVLA, DVSA, DWP,
  Department for Work and Pensions, HM Passport Office | gov.uk parliament.uk police.uk mod.uk
US Government | | US Government, U.S. Government | usa.gov gov mil
`;
