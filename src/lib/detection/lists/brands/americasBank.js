// Banks, card issuers and brokers in North and South America.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const AMERICAS_BANK_BRANDS = `
American Express | americanexpress amex | American Express, Amex | americanexpress.com
  americanexpress.ca americanexpress.co.uk amex.com amex.co aexp.com aexp-static.com amextravel.com
Bank of America | bankofamerica bofa | Bank of America, BofA | bankofamerica.com bofa.com ml.com
  merrilledge.com merrill.com baml.com bac-assets.com
Capital One | capitalone | Capital One, CapitalOne | capitalone.com capitalone.ca capitalone.co.uk
  capitalone360.com capitaloneshopping.com capitalonecareers.com capitalonetravel.com
Chase | chase? chasebank jpmorgan jpmorganchase | Chase?, Chase Bank, JPMorgan, JP Morgan |
  chase.com chase.co.uk jpmorgan.com jpmorganchase.com jpmchase.com chasecdn.com
Citi | citi? citibank citicards | Citi, Citibank | citi.com citibank.com citibank.com.sg
  citibank.com.hk citibank.co.uk citibank.ae citibank.co.in citibank.pl citigroup.com citicards.com
  citibankonline.com citidirect.com citiretailservices.com
Navy Federal Credit Union | navyfederal nfcu | Navy Federal, NFCU | navyfederal.org nfcu.org
Wells Fargo | wellsfargo | Wells Fargo, WellsFargo | wellsfargo.com wf.com wellsfargoadvisors.com
  wellsfargomedia.com wellsfargojobs.com
`;
