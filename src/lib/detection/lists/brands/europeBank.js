// Banks, card issuers and brokers in the United Kingdom, Ireland and the rest of Europe.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const EUROPE_BANK_BRANDS = `
Barclays | barclays barclaycard | Barclays, Barclaycard | barclays.co.uk barclays.com barclays.de
  barclaycard.co.uk barclaycard.de barclaycardus.com barclaysus.com barclayscorporate.com
  home.barclays
HSBC | hsbc | HSBC | hsbc.com hsbc.co.uk hsbc.com.hk hsbc.com.sg hsbc.com.au hsbc.co.in hsbc.com.mx
  hsbc.com.my hsbc.ae hsbc.fr hsbc.de hsbc.ca hsbc.com.cn hsbc.com.tw hsbc.com.ph hsbc.com.vn
  hsbc.co.id hsbc.com.tr hsbc.com.eg hsbc.com.mt hsbc.lk hsbc.ie hsbc.uk hsbcnet.com
Lloyds Bank | lloyds? lloydsbank | Lloyds?, Lloyds Bank | lloydsbank.com lloydsbank.co.uk
  lloydsbankinggroup.com lloydstsb.com
NatWest | natwest | NatWest | natwest.com natwestgroup.com natwestinternational.com nwolb.com
Santander | santander? bancosantander santanderbank | Santander | santander.com santander.co.uk
  santander.com.br santander.com.mx santander.cl santander.com.ar santander.pt santander.de
  santander.pl santander.com.uy bancosantander.es santanderbank.com santanderconsumerusa.com
  santanderconsumer.es santanderconsumer.no santanderconsumer.se santanderconsumer.dk
  santanderconsumer.pl
`;
