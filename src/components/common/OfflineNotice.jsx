import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useIsOffline';

import { Notice } from './Notice';

export function OfflineNotice() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;

  return (
    <Notice
      icon="wifi-off"
      isAlert
      message={t('offline.message')}
      title={t('offline.title')}
      tone="neutral"
    />
  );
}
