import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { usePlan } from '@/features/plan/hooks/usePlan';
import { DAILY_LIMITS } from '@/features/plan/plan.store';
import { useFeatureStore } from '@/hooks/useContainer';
import { useDeadline } from '@/hooks/useDeadline';

import { createUsageStore } from '../usage.store';

export function useAllowance() {
  const { tier } = usePlan();
  const { count, date, resetCountIfNewDay } = useFeatureStore(createUsageStore);
  const limit = DAILY_LIMITS[tier];
  const resetAt = addDays(parseISO(date), 1).getTime();

  useDeadline(resetAt, resetCountIfNewDay);

  // The count can exceed the limit on the day that premium expires.
  return { count: Math.min(count, limit), limit, resetAt, tier, isExhausted: count >= limit };
}
