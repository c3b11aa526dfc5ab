// Tax authorities.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const TAX_BRANDS = `
HMRC | hmrc | HMRC, HM Revenue | hmrc.gov.uk tax.service.gov.uk
IRS | irs? irsgov | IRS, Internal Revenue Service | irs.gov eftps.gov
`;
