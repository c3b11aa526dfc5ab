import { importJWK } from 'jose/key/import';
import { SignJWT } from 'jose/jwt/sign';

import { STORAGE_KEY_PREFIX } from '@/lib/storage/keys';
import { readRecord, writeRecord } from '@/lib/storage/records';
import { FREE_ENTITLEMENT } from '@/services/billing';

import { ENTITLEMENT_PRIVATE_JWK } from '../keys/entitlementKey';

const DAY_MS = 86_400_000;
const ENTITLEMENT_KEY = `${STORAGE_KEY_PREFIX}entitlement`;
// Outside the app's prefix, because a store account outlives a wipe of the app's data.
const SUBSCRIPTION_KEY = 'localStore.subscription';

const PRODUCTS = [
  { id: 'premium.monthly', period: 'monthly', displayPrice: '$2.99', durationDays: 30 },
  { id: 'premium.yearly', period: 'yearly', displayPrice: '$24.99', durationDays: 365 },
];

async function signEntitlement({ productId, expiresAt }, installId) {
  return new SignJWT({ productId })
    .setProtectedHeader({ alg: 'ES256' })
    .setAudience('hookless')
    .setSubject(installId)
    .setIssuedAt()
    .setExpirationTime(new Date(expiresAt))
    .sign(await importJWK(ENTITLEMENT_PRIVATE_JWK, 'ES256'));
}

/** The billing interface without a store, plus the methods behind the tester controls. */
export function createLocalBilling({ storage, getInstallId }) {
  let purchaseOutcome = 'success';

  async function restore() {
    const subscription = await readRecord(storage, SUBSCRIPTION_KEY);
    if (!subscription) return FREE_ENTITLEMENT;

    const entitlement = {
      ...subscription,
      tier: 'premium',
      signedTransaction: await signEntitlement(subscription, await getInstallId()),
      verifiedAt: new Date().toISOString(),
    };
    await writeRecord(storage, ENTITLEMENT_KEY, entitlement);
    return entitlement;
  }

  async function startSubscription({ id, durationDays }) {
    const expiresAt = new Date(Date.now() + durationDays * DAY_MS).toISOString();
    await writeRecord(storage, SUBSCRIPTION_KEY, { productId: id, expiresAt });
    return restore();
  }

  return {
    getProducts: async () => PRODUCTS,
    getEntitlement: async () => (await readRecord(storage, ENTITLEMENT_KEY)) ?? FREE_ENTITLEMENT,
    restore,

    async purchase(productId) {
      if (purchaseOutcome === 'cancel') return null;
      if (purchaseOutcome === 'failure') throw new Error('purchaseOutcome is set to "failure"');
      return startSubscription(PRODUCTS.find((product) => product.id === productId));
    },

    grantPremium: () => startSubscription(PRODUCTS[0]),
    expirePremium: () => startSubscription({ ...PRODUCTS[0], durationDays: 0 }),
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
  };
}
