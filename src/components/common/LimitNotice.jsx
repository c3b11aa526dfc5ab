import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { formatTime } from '@/utils/dates';

import { Notice } from './Notice';

export function LimitNotice({ limit, resetAt, children }) {
  const { t } = useTranslation();
  const messageKey = isToday(resetAt) ? 'limit.resetsToday' : 'limit.resetsTomorrow';

  return (
    <Notice
      icon="clock"
      isAlert
      message={t(messageKey, { limit, time: formatTime(resetAt) })}
      title={t('limit.title')}
      tone="purple"
    >
      {children}
    </Notice>
  );
}
