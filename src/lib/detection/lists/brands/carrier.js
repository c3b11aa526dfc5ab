// Mobile networks and internet providers.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const CARRIER_BRANDS = `
AT&T | att? | AT&T | att.com att.net att.com.mx att.jobs att-mail.com sbcglobal.net bellsouth.net
  currently.com
T-Mobile | tmobile t-mobile | T-Mobile, TMobile | t-mobile.com t-mobile.pl t-mobile.cz tmobile.com
  t-mo.co metrobyt-mobile.com metropcs.com sprint.com
Verizon | verizon verizonwireless | Verizon | verizon.com verizon.net verizonwireless.com vzw.com
  vtext.com
Vodafone | vodafone | Vodafone | vodafone.com vodafone.co.uk vodafone.de vodafone.it vodafone.es
  vodafone.ie vodafone.nl vodafone.pt vodafone.com.au vodafone.gr vodafone.ro vodafone.cz
  vodafone.com.tr vodafone.com.eg vodafone.al vodafone.qa vodafone.ua voxi.co.uk
`;
