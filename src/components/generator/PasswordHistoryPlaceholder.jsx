import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { StoreRecovery } from '@/components/passwords/StoreRecovery';
import { PremiumButton } from '@/components/premium/PremiumButton';

export function PasswordHistoryPlaceholder({ history: { isPremium, recovery } }) {
  const { t } = useTranslation('generator', { keyPrefix: 'history' });
  const state = isPremium ? 'empty' : 'upsell';

  if (recovery.status !== 'ready') {
    return <StoreRecovery recovery={recovery} storeName="passwordHistory" />;
  }

  return (
    <EmptyState
      icon="clock"
      message={t(`${state}.message`)}
      title={t(`${state}.title`)}
      tone="purple"
    >
      {!isPremium && <PremiumButton />}
    </EmptyState>
  );
}
