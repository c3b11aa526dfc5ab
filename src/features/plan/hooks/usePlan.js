import { useFeatureStore } from '@/hooks/useContainer';
import { useDeadline } from '@/hooks/useDeadline';

import { createPlanStore } from '../plan.store';

export function usePlan() {
  const tier = useFeatureStore(createPlanStore, (state) => state.tier);
  const expiresAt = useFeatureStore(createPlanStore, (state) => state.entitlement.expiresAt);
  const refreshTier = useFeatureStore(createPlanStore, (state) => state.refreshTier);
  const isPremium = tier === 'premium';

  useDeadline(isPremium && expiresAt ? Date.parse(expiresAt) : null, refreshTier);

  return { tier, isPremium, expiresAt };
}
