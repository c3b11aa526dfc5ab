import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { formatDate } from '@/utils/dates';

export function ActivePlanNotice({ expiresAt }) {
  const { t } = useTranslation('premium');
  const message = expiresAt && t('active.message', { date: formatDate(expiresAt) });
  return (
    <Notice icon="check-circle" isAlert message={message} title={t('active.title')} tone="green" />
  );
}
