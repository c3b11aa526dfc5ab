import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { getDisplayLabel } from '@/components/passwords/concealment';

const MAX_LISTED_COUNT = 3;

/** Names the other entries that hold the same password. */
export function ReuseNotice({ isProtected, labels }) {
  const { t } = useTranslation('vault');
  if (labels.length === 0) return null;

  const listedLabels = labels
    .slice(0, MAX_LISTED_COUNT)
    .map((label) => `“${getDisplayLabel(label, isProtected)}”`)
    .join(', ');
  const unlistedCount = Math.max(0, labels.length - MAX_LISTED_COUNT);

  return (
    <Notice
      icon="alert-triangle"
      message={t('entry.reusedMessage', { count: unlistedCount, labels: listedLabels })}
      title={t('entry.reusedTitle')}
      tone="purple"
    />
  );
}
