/**
 * The billing interface. An entry point supplies `createBilling({ storage, getInstallId })`,
 * which returns:
 *
 *   getProducts()        resolves to [{ id, period: 'monthly' | 'yearly', displayPrice }]
 *   purchase(productId)  resolves to an Entitlement, or null if the user cancels
 *   restore()            resolves to an Entitlement bound to this install
 *   getEntitlement()     resolves to the locally stored Entitlement
 *
 * An Entitlement has the fields of FREE_ENTITLEMENT, with `tier` 'free' or 'premium'.
 */

export const FREE_ENTITLEMENT = {
  tier: 'free',
  productId: null,
  expiresAt: null,
  signedTransaction: null,
  verifiedAt: null,
};

/** The interface for a build that is connected to no store. */
export function createUnavailableBilling() {
  return {
    getProducts: async () => [],
    purchase: (productId) => Promise.reject(new Error(`Unknown productId ${productId}`)),
    restore: async () => FREE_ENTITLEMENT,
    getEntitlement: async () => FREE_ENTITLEMENT,
  };
}
