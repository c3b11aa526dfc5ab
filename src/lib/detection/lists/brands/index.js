import { AMERICAS_BANK_BRANDS } from './americasBank.js';
import { ASIA_AFRICA_BANK_BRANDS } from './asiaAfricaBank.js';
import { CARRIER_BRANDS } from './carrier.js';
import { CRYPTO_BRANDS } from './crypto.js';
import { DELIVERY_BRANDS } from './delivery.js';
import { EUROPE_BANK_BRANDS } from './europeBank.js';
import { GOVERNMENT_BRANDS } from './government.js';
import { MAIL_BRANDS } from './mail.js';
import { PAYMENT_BRANDS } from './payment.js';
import { SERVICE_BRANDS } from './service.js';
import { SHOP_BRANDS } from './shop.js';
import { SOCIAL_BRANDS } from './social.js';
import { TAX_BRANDS } from './tax.js';
import { TOLL_BRANDS } from './toll.js';

/** Organisations that scams imitate. Their names are searched for in hosts and messages. */
export const BRAND_TABLES = [
  { category: 'bank', table: AMERICAS_BANK_BRANDS },
  { category: 'bank', table: EUROPE_BANK_BRANDS },
  { category: 'bank', table: ASIA_AFRICA_BANK_BRANDS },
  { category: 'payment', table: PAYMENT_BRANDS },
  { category: 'delivery', table: DELIVERY_BRANDS },
  { category: 'toll', table: TOLL_BRANDS },
  { category: 'tax', table: TAX_BRANDS },
  { category: 'government', table: GOVERNMENT_BRANDS },
  { category: 'carrier', table: CARRIER_BRANDS },
  { category: 'shop', table: SHOP_BRANDS },
  { category: 'mail', table: MAIL_BRANDS },
  { category: 'social', table: SOCIAL_BRANDS },
  { category: 'crypto', table: CRYPTO_BRANDS },
  { category: 'service', table: SERVICE_BRANDS },
];
