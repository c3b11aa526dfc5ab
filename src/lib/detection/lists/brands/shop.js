// Retailers and marketplaces.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const SHOP_BRANDS = `
Amazon | amazon primevideo | Amazon, Prime Video | amazon.com amazon.co.uk amazon.de amazon.fr
  amazon.it amazon.es amazon.ca amazon.co.jp amazon.jp amazon.in amazon.com.au amazon.com.br
  amazon.com.mx amazon.nl amazon.se amazon.pl amazon.sg amazon.ae amazon.sa amazon.eg amazon.com.tr
  amazon.com.be amazon.ie amazon.cn amazon.co.za amazon.jobs amazon.science a.co amzn.to amzn.com
  amzn.eu amzn.in amzn.asia primevideo.com aboutamazon.com aboutamazon.co.uk media-amazon.com
  ssl-images-amazon.com amazon-adsystem.com amazonpay.in amazontrust.com amazonses.com
  amazonforum.com
Costco | costco | Costco | costco.com costco.ca costco.co.uk costco.com.au costco.co.jp
  costco.com.mx costco.com.tw costco.co.kr costco.es costco.fr costcotravel.com costcotravel.ca
  costcobusinessdelivery.com
eBay | ebay | eBay | ebay.com ebay.co.uk ebay.de ebay.fr ebay.it ebay.es ebay.ca ebay.com.au ebay.ie
  ebay.nl ebay.at ebay.ch ebay.be ebay.pl ebay.com.hk ebay.com.sg ebay.com.my ebay.ph ebay.co.jp
  ebay.us ebay.to ebayinc.com ebayimg.com ebaystatic.com
Rakuten | rakuten | Rakuten, 楽天 | rakuten.co.jp rakuten.com rakuten.ca rakuten.de rakuten.tv
  rakuten.ne.jp rakuten.com.tw rakuten-card.co.jp rakuten-bank.co.jp rakuten-sec.co.jp r10.to
Walmart | walmart | Walmart, Wal-Mart | walmart.com walmart.ca walmart.com.mx walmart.org
  wal-mart.com walmartimages.com walmartmoneycard.com w-mt.co
`;
