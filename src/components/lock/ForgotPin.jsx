import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { ErrorNotice } from '@/components/common/Notice';
import { WipeDialog } from '@/components/privacy/WipeDialog';

function ForgotPinDialog({ forgotPin }) {
  const { t } = useTranslation('lock');
  const { canUseBiometrics } = forgotPin;

  return (
    <Dialog
      icon="help-circle"
      message={t(canUseBiometrics ? 'forgot.withBiometrics' : 'forgot.withoutBiometrics')}
      onCancel={forgotPin.closeDialog}
      title={t('forgot.title')}
      tone="purple"
    >
      {forgotPin.hasFailed && <ErrorNotice message={t('errors.biometricsFailed')} />}
      {canUseBiometrics && (
        <Button
          isBusy={forgotPin.isPrompting}
          label={t('forgot.setNewPin')}
          onPress={forgotPin.resetWithBiometrics}
          style={styles.action}
        />
      )}
      <Button
        label={t('privacy:wipe.action')}
        onPress={forgotPin.continueToWipe}
        style={styles.action}
        variant={canUseBiometrics ? 'secondary' : 'danger'}
      />
    </Dialog>
  );
}

/** The "Forgot PIN" button and the dialogs that it opens. */
export function ForgotPin({ forgotPin }) {
  const { t } = useTranslation('lock');

  return (
    <>
      <Button isSmall label={t('forgot.action')} onPress={forgotPin.openDialog} variant="quiet" />
      {forgotPin.isDialogOpen && <ForgotPinDialog forgotPin={forgotPin} />}
      {forgotPin.wipe.isDialogOpen && <WipeDialog requiresTypedWord wipe={forgotPin.wipe} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'stretch' },
});
