import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';

const NOTICE_PROPS = {
  pending: { isBusy: true, tone: 'neutral' },
  done: { icon: 'check-circle', tone: 'green' },
  failed: { icon: 'alert-circle', tone: 'red' },
  offline: { icon: 'wifi-off', tone: 'red' },
  unconfigured: { icon: 'info', tone: 'blue' },
};

export function ServerDeletionNotice({ status }) {
  const { t } = useTranslation('privacy');
  if (status === 'idle') return null;

  return (
    <Notice isAlert message={t(`serverDeletion.status.${status}`)} {...NOTICE_PROPS[status]} />
  );
}
