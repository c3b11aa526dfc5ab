import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { FailureScreen, ProgressScreen } from '@/components/common/StatusScreens';
import { WipeDialog } from '@/components/privacy/WipeDialog';

import { ForgotPinScreen } from './ForgotPinScreen';
import { PinPrompt } from './PinPrompt';

export function LockScreen({ lockScreen }) {
  const { t } = useTranslation('lock');
  const { forgotPin, status } = lockScreen;
  const { wipe } = forgotPin;

  if (status === 'loading') return <ProgressScreen />;

  if (status === 'unreadable') {
    return (
      <FailureScreen
        message={t('unreadable.message')}
        onRetry={lockScreen.retryLoad}
        title={t('unreadable.title')}
      >
        <Button label={t('privacy:wipe.action')} onPress={wipe.openDialog} variant="quiet" />
        {wipe.isDialogOpen && <WipeDialog requiresTypedWord wipe={wipe} />}
      </FailureScreen>
    );
  }

  if (status === 'resettingPin') {
    return (
      <Screen key={status}>
        <PinPrompt {...lockScreen.newPinPrompt}>
          <Button
            isSmall
            label={t('common:cancel')}
            onPress={lockScreen.cancelPinReset}
            variant="quiet"
          />
        </PinPrompt>
      </Screen>
    );
  }

  if (forgotPin.isScreenOpen) return <ForgotPinScreen forgotPin={forgotPin} />;

  return (
    <Screen key={status}>
      <PinPrompt hint={t('locked.hint')} title={t('locked.title')} {...lockScreen.currentPinPrompt}>
        <View style={styles.actions}>
          {forgotPin.canUseBiometrics && (
            <Button
              icon="user-check"
              isSmall
              label={t('locked.useBiometrics')}
              onPress={lockScreen.unlockWithBiometrics}
              variant="secondary"
            />
          )}
          <Button
            isSmall
            label={t('forgot.action')}
            onPress={forgotPin.openScreen}
            variant="quiet"
          />
        </View>
      </PinPrompt>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'center', gap: 4, maxWidth: 300, width: '100%' },
});
