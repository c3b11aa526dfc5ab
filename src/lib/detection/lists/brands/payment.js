// Payment services, card networks, wallets and money transfer.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const PAYMENT_BRANDS = `
Affirm | affirm? | Affirm? | affirm.com affirm.ca
Afterpay | afterpay clearpay | Afterpay, Clearpay | afterpay.com clearpay.co.uk
Alipay | alipay | Alipay | alipay.com alipayplus.com alipayhk.com
Bizum | bizum | Bizum | bizum.es bizum.com
bKash | bkash | bKash | bkash.com
Cash App | cashapp | Cash App, CashApp | cash.app cash.me
DANA | dana? | DANA? | dana.id
Easypaisa | easypaisa | Easypaisa | easypaisa.com.pk
GCash | gcash | GCash | gcash.com
Interac | interac | Interac | interac.ca
International Card Services | icscards | International Card Services | icscards.nl
JCB | jcb? myjcb | MyJCB | jcb.co.jp global.jcb
Klarna | klarna | Klarna | klarna.com klarna.net
Mastercard | mastercard | Mastercard | mastercard.com mastercard.us mastercard.co.uk mastercard.ca
  mastercard.com.au mastercard.de mastercard.fr mastercard.es mastercard.it mastercard.co.jp
  mastercard.co.in mastercard.com.br priceless.com
MB WAY | mbway | MB WAY | mbway.pt
Mercado Pago | mercadopago | Mercado Pago | mercadopago.com mercadopago.com.br mercadopago.com.ar
  mercadopago.com.mx mercadopago.cl mercadopago.com.co mercadopago.com.pe mercadopago.com.uy
MoneyGram | moneygram | MoneyGram | moneygram.com
Nequi | nequi | Nequi | nequi.com.co
Nexi | nexi? | Nexi | nexi.it nexigroup.com
OPay | opay? | OPay | opayweb.com
Payoneer | payoneer | Payoneer | payoneer.com
PayPal | paypal | PayPal | paypal.com paypal.me paypal.co.uk paypal.de paypal.fr paypal.it paypal.es
  paypal.ca paypal.com.au paypal.nl paypal.com.br paypal.jp paypalobjects.com
  paypal-communication.com paypal-community.com paypalcredit.com paypal-corp.com py.pl pypl.com
PayPay | paypay | PayPay | paypay.ne.jp paypay-card.co.jp paypay-bank.co.jp paypay-sec.co.jp
Paytm | paytm | Paytm | paytm.com paytm.in paytm.me paytmbank.com paytmmoney.com
PhonePe | phonepe | PhonePe | phonepe.com phon.pe
PicPay | picpay | PicPay | picpay.com
Remitly | remitly | Remitly | remitly.com
Revolut | revolut | Revolut | revolut.com revolut.me
Skrill | skrill neteller paysafecard | Skrill, Neteller, paysafecard | skrill.com neteller.com
  paysafe.com paysafecard.com
Square | squareup | Square? | squareup.com square.com square.link block.xyz
Stripe | stripe? | Stripe? | stripe.com stripe.dev stripe.network link.com
SumUp | sumup? | SumUp | sumup.com sumup.co.uk sumup.de sumup.fr sumup.it
Touch 'n Go | touchngo | Touch 'n Go, TNG eWallet | touchngo.com.my tngdigital.com.my
TWINT | twint | TWINT | twint.ch
Venmo | venmo | Venmo | venmo.com
Vipps MobilePay | vipps mobilepay? | Vipps, MobilePay | vipps.no mobilepay.dk mobilepay.fi
  vippsmobilepay.com
Visa | visa? | Visa? | visa.com visa.co.uk visa.ca visa.com.au visa.de visa.fr visa.es visa.ie
  visa.co.jp visa.co.in visa.com.br visa.com.mx visa.com.sg visa.pl visaeurope.com
Western Union | westernunion | Western Union | westernunion.com wu.com
Wise | wise? transferwise | Wise?, TransferWise | wise.com transferwise.com
Zelle | zelle? zellepay | Zelle | zelle.com zellepay.com
`;
