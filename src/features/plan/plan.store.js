import { createStore } from 'zustand';

import { createInstallService } from '@/features/install/install.service';
import { FREE_ENTITLEMENT } from '@/services/billing';

export const DAILY_LIMITS = { free: 10, premium: 100 };

function getActiveTier({ tier, expiresAt }) {
  const isExpired = expiresAt !== null && Date.parse(expiresAt) <= Date.now();
  return isExpired ? 'free' : tier;
}

export function createBillingService({ services, resolve }) {
  const { getInstallId } = resolve(createInstallService);
  return services.createBilling({ storage: services.storage, getInstallId });
}

export function createPlanStore({ resolve }) {
  const billing = resolve(createBillingService);

  return createStore((set, get) => {
    function applyEntitlement(entitlement) {
      const tier = getActiveTier(entitlement);
      set({ entitlement, tier });
      return tier;
    }

    return {
      entitlement: FREE_ENTITLEMENT,
      tier: 'free',

      load: async () => applyEntitlement(await billing.getEntitlement()),
      restorePurchases: async () => applyEntitlement(await billing.restore()),

      /** Re-evaluates expiry against the clock and returns the active tier. */
      refreshTier: () => applyEntitlement(get().entitlement),

      /** Resolves to the new tier, or null if the user cancels. */
      async purchaseProduct(productId) {
        const entitlement = await billing.purchase(productId);
        return entitlement && applyEntitlement(entitlement);
      },
    };
  });
}
