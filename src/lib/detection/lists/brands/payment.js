// Payment services, card networks, wallets and money transfer.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const PAYMENT_BRANDS = `
Cash App | cashapp | Cash App, CashApp | cash.app cash.me
Mastercard | mastercard | Mastercard | mastercard.com mastercard.us mastercard.co.uk mastercard.ca
  mastercard.com.au mastercard.de mastercard.fr mastercard.es mastercard.it mastercard.co.jp
  mastercard.co.in mastercard.com.br priceless.com
PayPal | paypal | PayPal | paypal.com paypal.me paypal.co.uk paypal.de paypal.fr paypal.it paypal.es
  paypal.ca paypal.com.au paypal.nl paypal.com.br paypal.jp paypalobjects.com
  paypal-communication.com paypal-community.com paypalcredit.com paypal-corp.com py.pl pypl.com
Revolut | revolut | Revolut | revolut.com revolut.me
Venmo | venmo | Venmo | venmo.com
Visa | visa? | Visa? | visa.com visa.co.uk visa.ca visa.com.au visa.de visa.fr visa.es visa.ie
  visa.co.jp visa.co.in visa.com.br visa.com.mx visa.com.sg visa.pl visaeurope.com
Zelle | zelle? zellepay | Zelle | zelle.com zellepay.com
`;
