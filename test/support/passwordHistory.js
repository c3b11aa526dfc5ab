import { createPasswordHistoryStore } from '@/features/generator/passwordHistory.store';
import { createPlanStore } from '@/features/plan/plan.store';
import { FREE_ENTITLEMENT } from '@/services/billing';

/** Returns the password history of `container`, whose premium plan ends at `expiresAt`. */
export function resolvePremiumHistory(container, expiresAt = null) {
  const entitlement = { ...FREE_ENTITLEMENT, tier: 'premium', expiresAt };
  container.resolve(createPlanStore).setState({ entitlement });
  return container.resolve(createPasswordHistoryStore);
}
