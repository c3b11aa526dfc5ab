import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';

const BENEFIT_ICONS = { webRisk: 'globe', ai: 'cpu', limit: 'trending-up', history: 'clock' };

export function BenefitList({ dailyLimits }) {
  const { t } = useTranslation('premium');
  return (
    <RowGroup>
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <ListRow
          icon={icon}
          key={name}
          subtitle={t(`benefits.${name}.description`, dailyLimits)}
          title={t(`benefits.${name}.title`, dailyLimits)}
          tone="purple"
        />
      ))}
    </RowGroup>
  );
}
