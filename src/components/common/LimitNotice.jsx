import { isEqual } from 'date-fns/isEqual';
import { isToday } from 'date-fns/isToday';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';

import { formatTime } from '@/utils/dates';

import { Notice } from './Notice';

function getMessageKey(resetAt) {
  if (isEqual(resetAt, startOfDay(resetAt))) return 'limit.resetsAtMidnight';
  return isToday(resetAt) ? 'limit.resetsToday' : 'limit.resetsTomorrow';
}

export function LimitNotice({ limit, resetAt, children }) {
  const { t } = useTranslation();

  return (
    <Notice
      icon="clock"
      isAlert
      message={t(getMessageKey(resetAt), { limit, time: formatTime(resetAt) })}
      title={t('limit.title')}
      tone="purple"
    >
      {children}
    </Notice>
  );
}
