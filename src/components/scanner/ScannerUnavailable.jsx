import { useTranslation } from 'react-i18next';

import { AllowanceNotice } from '@/components/checks/AllowanceNotice';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorNotice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';

import { ScanImageButton } from './ScanImageButton';

export function ScannerUnavailable({ scan }) {
  const { t } = useTranslation('checks');
  const { allowance, cameraStatus, errorMessage } = scan;
  const status = allowance.isExhausted ? 'exhausted' : cameraStatus;

  return (
    <Screen title={t('home:tools.qr.title')}>
      <AllowanceNotice allowance={allowance} />
      <EmptyState
        icon={status === 'pending' ? 'camera' : 'camera-off'}
        message={t(`qr.${status}.message`)}
        title={t(`qr.${status}.title`)}
      >
        {status === 'denied' && (
          <Button icon="settings" label={t('qr.openSettings')} onPress={scan.openSettings} />
        )}
        {errorMessage && <ErrorNotice message={errorMessage} />}
        <ScanImageButton scan={scan} />
      </EmptyState>
    </Screen>
  );
}
