import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ROUTES } from '@/constants/routes';
import { formatDate } from '@/utils/dates';

function describePlan({ expiresAt, isPremium, tier }, t) {
  if (!expiresAt) return t(`common:tiers.${tier}`);
  return t(isPremium ? 'plan.activeUntil' : 'plan.endedOn', { date: formatDate(expiresAt) });
}

export function PlanSection({ allowance: { count, limit }, plan }) {
  const { t } = useTranslation('settings');

  return (
    <RowGroup icon="star" title={t('plan.title')} tone="brand">
      <ListRow
        icon="star"
        onPress={() => router.navigate(ROUTES.premium)}
        subtitle={describePlan(plan, t)}
        title={t('plan.current')}
      />
      <ListRow
        icon="activity"
        subtitle={t('plan.usageDetail', { used: count, limit })}
        title={t('plan.usage')}
      />
    </RowGroup>
  );
}
