import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useFeatureStore, useInstance } from '@/hooks/useContainer';
import { createQueryClient } from '@/lib/api/queryClient';

import { createBillingService, createPlanStore, DAILY_LIMITS } from '../plan.store';
import { usePlan } from './usePlan';

export function usePremium() {
  const billing = useInstance(createBillingService);
  const queryClient = useInstance(createQueryClient);
  const { purchaseProduct, restorePurchases } = useFeatureStore(createPlanStore);
  const [outcome, setOutcome] = useState(null);

  const productsQuery = useQuery(
    { queryKey: ['products'], queryFn: () => billing.getProducts() },
    queryClient,
  );
  const purchase = useMutation(
    {
      mutationFn: (productId) => purchaseProduct(productId),
      onMutate: () => setOutcome(null),
      onSuccess: (tier) => setOutcome(tier === 'premium' ? null : 'canceled'),
      onError: () => setOutcome('purchaseFailed'),
    },
    queryClient,
  );
  const restore = useMutation(
    {
      mutationFn: restorePurchases,
      onMutate: () => setOutcome(null),
      onSuccess: (tier) => setOutcome(tier === 'premium' ? 'restored' : 'nothingToRestore'),
      onError: () => setOutcome('restoreFailed'),
    },
    queryClient,
  );

  return {
    ...usePlan(),
    dailyLimits: DAILY_LIMITS,
    isBusy: purchase.isPending || restore.isPending,
    outcome,
    products: productsQuery.data,
    productsStatus: productsQuery.status,
    purchaseProduct: purchase.mutate,
    reloadProducts: () => productsQuery.refetch(),
    restorePurchases: () => restore.mutate(),
  };
}
