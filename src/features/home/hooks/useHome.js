import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllowance } from '@/features/usage/hooks/useAllowance';

export function useHome() {
  const { t } = useTranslation('home');
  const [weekdayIndex] = useState(() => new Date().getDay());

  return { allowance: useAllowance(), tip: t(`tips.${weekdayIndex}`) };
}
