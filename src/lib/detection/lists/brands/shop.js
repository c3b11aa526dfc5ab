// Retailers and marketplaces.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const SHOP_BRANDS = `
Aldi | aldi? | Aldi | aldi.com aldi.us aldi.co.uk aldi.ie aldi.de aldi.fr aldi.es aldi.nl aldi.be
  aldi.it aldi.pl aldi.com.au aldi-sued.de aldi-nord.de
Alibaba | alibaba? taobao | Alibaba, Taobao | alibaba.com alibabagroup.com alibabacloud.com 1688.com
  taobao.com tmall.com aliyun.com
AliExpress | aliexpress | AliExpress | aliexpress.com aliexpress.us aliexpress.ru
Allegro | allegro? allegrolokalnie | Allegro | allegro.pl allegro.cz allegro.sk allegro.eu
  allegrolokalnie.pl
Amazon | amazon primevideo | Amazon, Prime Video | amazon.com amazon.co.uk amazon.de amazon.fr
  amazon.it amazon.es amazon.ca amazon.co.jp amazon.jp amazon.in amazon.com.au amazon.com.br
  amazon.com.mx amazon.nl amazon.se amazon.pl amazon.sg amazon.ae amazon.sa amazon.eg amazon.com.tr
  amazon.com.be amazon.ie amazon.cn amazon.co.za amazon.jobs amazon.science a.co amzn.to amzn.com
  amzn.eu amzn.in amzn.asia primevideo.com aboutamazon.com aboutamazon.co.uk media-amazon.com
  ssl-images-amazon.com amazonpay.in amazontrust.com amazonses.com
  amazonforum.com images-amazon.com amazonwebservices.com
Americanas | americanas? | Lojas Americanas | americanas.com.br
Argos | argos? | Argos | argos.co.uk
Asda | asda? | Asda | asda.com
Best Buy | bestbuy geeksquad | Best Buy, Geek Squad | bestbuy.com bestbuy.ca geeksquad.com bby.me
Coles | coles? | Coles | coles.com.au
Costco | costco | Costco | costco.com costco.ca costco.co.uk costco.com.au costco.co.jp
  costco.com.mx costco.com.tw costco.co.kr costco.es costco.fr costcotravel.com costcotravel.ca
  costcobusinessdelivery.com
Coupang | coupang | Coupang | coupang.com
Craigslist | craigslist | Craigslist | craigslist.org craigslist.ca
CVS | cvs? | CVS | cvs.com cvshealth.com caremark.com cvsspecialty.com
Depop | depop | Depop | depop.com
eBay | ebay | eBay | ebay.com ebay.co.uk ebay.de ebay.fr ebay.it ebay.es ebay.ca ebay.com.au ebay.ie
  ebay.nl ebay.at ebay.ch ebay.be ebay.pl ebay.com.hk ebay.com.sg ebay.com.my ebay.ph ebay.co.jp
  ebay.us ebay.to ebayinc.com ebayimg.com ebaystatic.com
Etsy | etsy | Etsy | etsy.com etsy.me
Flipkart | flipkart | Flipkart | flipkart.com fkrt.it ekartlogistics.com
Gumtree | gumtree | Gumtree | gumtree.com gumtree.com.au gumtree.co.za
IKEA | ikea | IKEA | ikea.com ikea.cn ingka.com
Jumia | jumia | Jumia | jumia.com jumia.com.ng jumia.co.ke jumia.com.eg jumia.ma jumia.com.gh
  jumia.ci jumia.ug
Kleinanzeigen | kleinanzeigen? | Kleinanzeigen | kleinanzeigen.de ebay-kleinanzeigen.de
Kohl's | kohls | Kohl's, Kohls | kohls.com
Kroger | kroger | Kroger | kroger.com
Lazada | lazada | Lazada | lazada.com lazada.sg lazada.com.my lazada.com.ph lazada.co.id
  lazada.co.th lazada.vn
Leboncoin | leboncoin | Leboncoin | leboncoin.fr
Lidl | lidl | Lidl | lidl.com lidl.co.uk lidl.ie lidl.de lidl.fr lidl.es lidl.it lidl.nl lidl.be
  lidl.pl lidl.pt lidl.at lidl.ch lidl.cz lidl.sk lidl.se lidl.ro lidl.hu lidl.fi lidl.dk
Lowe's | lowes? | Lowe's, Lowes | lowes.com
Macy's | macys | Macy's, Macys | macys.com
Magazine Luiza | magalu magazineluiza | Magalu, Magazine Luiza | magazineluiza.com.br magalu.com
  magalu.com.br
Marktplaats | marktplaats | Marktplaats | marktplaats.nl
Mercado Libre | mercadolibre mercadolivre | Mercado Libre, Mercado Livre | mercadolibre.com
  mercadolibre.com.ar mercadolibre.com.mx mercadolibre.cl mercadolibre.com.co mercadolibre.com.pe
  mercadolibre.com.uy mercadolibre.com.ve mercadolibre.com.ec mercadolivre.com.br mercadolivre.com
  mercadolibre.com.bo mercadolibre.co.cr mercadolibre.com.do mercadolibre.com.gt mercadolibre.com.ni
  mercadolibre.com.pa mercadolibre.com.py
Mercari | mercari | Mercari | mercari.com mercari.jp
OLX | olx | OLX | olx.com olx.pl olx.ua olx.pt olx.ro olx.bg olx.in olx.com.br olx.com.pk olx.kz
  olx.uz olx.co.id olx.ba
Poshmark | poshmark | Poshmark | poshmark.com poshmark.ca posh.mk
Rakuten | rakuten | Rakuten | rakuten.co.jp rakuten.com rakuten.ca rakuten.de rakuten.tv
  rakuten.ne.jp rakuten.com.tw rakuten-card.co.jp rakuten-bank.co.jp rakuten-sec.co.jp r10.to
Sainsbury's | sainsburys | Sainsbury's, Sainsburys | sainsburys.co.uk sainsburysbank.co.uk
  nectar.com
Sam's Club | samsclub | Sam's Club, Sams Club | samsclub.com
Shein | shein | Shein | shein.com shein.co.uk shein.com.mx shein.in shein.top
Shopee | shopee | Shopee | shopee.com shopee.sg shopee.com.my shopee.ph shopee.co.id shopee.co.th
  shopee.vn shopee.tw shopee.com.br shopee.com.mx shp.ee shope.ee
Shopify | shopify | Shopify | shopify.com shopify.dev shop.app
Subito | subito? | Subito.it | subito.it
Target | target? | Target? | target.com
Temu | temu | Temu | temu.com temu.to
Tesco | tesco | Tesco | tesco.com tesco.ie tesco.hu tesco.sk tescobank.com tescomobile.com
  tescomobile.ie tescoplc.com
The Home Depot | homedepot | Home Depot | homedepot.com homedepot.ca homedepot.com.mx thd.co
Tokopedia | tokopedia | Tokopedia | tokopedia.com
Vinted | vinted | Vinted | vinted.com vinted.co.uk vinted.fr vinted.de vinted.es vinted.it vinted.nl
  vinted.be vinted.pl vinted.pt vinted.lt vinted.cz vinted.se vinted.at vinted.ie
Walgreens | walgreens | Walgreens | walgreens.com
Wallapop | wallapop | Wallapop | wallapop.com
Walmart | walmart | Walmart, Wal-Mart | walmart.com walmart.ca walmart.com.mx walmart.org
  wal-mart.com walmartimages.com walmartmoneycard.com w-mt.co
Woolworths | woolworths? | Woolworths, Everyday Rewards | woolworths.com.au woolworths.co.nz
  everyday.com.au everydayrewards.com.au
Zalando | zalando | Zalando | zalando.com zalando.de zalando.co.uk zalando.fr zalando.it zalando.es
  zalando.nl zalando.be zalando.pl zalando.ch zalando.at zalando.se zalando.dk zalando.fi zalando.no
  zalando.ie zalando.cz
`;
