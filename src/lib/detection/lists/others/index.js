import { EDUCATION_ORGANIZATIONS } from './education.js';
import { FINANCE_ORGANIZATIONS } from './finance.js';
import { FOOD_ORGANIZATIONS } from './food.js';
import { HEALTH_ORGANIZATIONS } from './health.js';
import { HOUSEHOLD_ORGANIZATIONS } from './household.js';
import { INSURANCE_ORGANIZATIONS } from './insurance.js';
import { LEISURE_ORGANIZATIONS } from './leisure.js';
import { MESSAGING_ORGANIZATIONS } from './messaging.js';
import { MOTORING_ORGANIZATIONS } from './motoring.js';
import { NEWS_ORGANIZATIONS } from './news.js';
import { PRODUCT_ORGANIZATIONS } from './product.js';
import { PUBLIC_SECTOR_ORGANIZATIONS } from './publicSector.js';
import { RETAIL_ORGANIZATIONS } from './retail.js';
import { SOFTWARE_ORGANIZATIONS } from './software.js';
import { TRANSPORT_ORGANIZATIONS } from './transport.js';
import { TRAVEL_ORGANIZATIONS } from './travel.js';

/** Organisations whose domains are known, but whose names are not searched for. */
export const OTHER_ORGANIZATION_TABLES = [
  EDUCATION_ORGANIZATIONS,
  FINANCE_ORGANIZATIONS,
  FOOD_ORGANIZATIONS,
  HEALTH_ORGANIZATIONS,
  HOUSEHOLD_ORGANIZATIONS,
  INSURANCE_ORGANIZATIONS,
  LEISURE_ORGANIZATIONS,
  MESSAGING_ORGANIZATIONS,
  MOTORING_ORGANIZATIONS,
  NEWS_ORGANIZATIONS,
  PRODUCT_ORGANIZATIONS,
  PUBLIC_SECTOR_ORGANIZATIONS,
  RETAIL_ORGANIZATIONS,
  SOFTWARE_ORGANIZATIONS,
  TRANSPORT_ORGANIZATIONS,
  TRAVEL_ORGANIZATIONS,
];
