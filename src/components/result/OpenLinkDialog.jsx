import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { VERDICT_STYLES } from '@/theme/verdicts';

export function OpenLinkDialog({ result: { link, verdict }, onConfirm, onCancel }) {
  const { t } = useTranslation('result');
  return (
    <Dialog
      confirmLabel={t('confirmOpen.confirm')}
      isDestructive
      message={t(`confirmOpen.${verdict}`, { host: link.host })}
      onCancel={onCancel}
      onConfirm={onConfirm}
      title={t('confirmOpen.title')}
      {...VERDICT_STYLES[verdict === 'dangerous' ? 'dangerous' : 'suspicious']}
    />
  );
}
