import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorNotice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { WipeDialog } from '@/components/privacy/WipeDialog';

// Not a dialog, because iOS cannot present the wipe dialog while another one is being dismissed.
export function ForgotPinScreen({ forgotPin }) {
  const { t } = useTranslation('lock');
  const { canUseBiometrics, wipe } = forgotPin;

  return (
    <Screen>
      <EmptyState
        icon="help-circle"
        message={t(canUseBiometrics ? 'forgot.withBiometrics' : 'forgot.withoutBiometrics')}
        title={t('forgot.title')}
        tone="purple"
      >
        {forgotPin.hasFailed && <ErrorNotice message={t('errors.biometricsFailed')} />}
        {canUseBiometrics && (
          <Button
            isBusy={forgotPin.isPrompting}
            label={t('forgot.setNewPin')}
            onPress={forgotPin.resetWithBiometrics}
          />
        )}
        <Button
          label={t('privacy:wipe.action')}
          onPress={wipe.openDialog}
          variant={canUseBiometrics ? 'secondary' : 'danger'}
        />
        <Button label={t('common:back')} onPress={forgotPin.closeScreen} variant="secondary" />
      </EmptyState>
      {wipe.isDialogOpen && <WipeDialog requiresTypedWord wipe={wipe} />}
    </Screen>
  );
}
