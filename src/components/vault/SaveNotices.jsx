import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '@/components/common/Notice';

export function SaveErrorNotice({ message }) {
  const { t } = useTranslation('vault');
  return <ErrorNotice message={message} title={t('saveErrors.title')} />;
}

export function NoBackupNotice() {
  const { t } = useTranslation('vault');
  return <Notice icon="smartphone" message={t('noBackup')} tone="neutral" />;
}
