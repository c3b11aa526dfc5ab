import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ForgotPinScreen } from '@/components/lock/ForgotPinScreen';
import { PinPrompt } from '@/components/lock/PinPrompt';
import { usePinScreen } from '@/features/lock/hooks/usePinScreen';

export default function PinRoute() {
  const { t } = useTranslation('lock');
  const params = useLocalSearchParams();
  const { action, currentPinPrompt, forgotPin, isChoosingPin, newPinPrompt } = usePinScreen(
    params.action,
  );

  if (forgotPin.isScreenOpen) return <ForgotPinScreen forgotPin={forgotPin} />;

  return (
    <Screen title={t(`actions.${action}.title`)}>
      {isChoosingPin ? (
        <PinPrompt key="newPin" {...newPinPrompt} />
      ) : (
        <PinPrompt hint={t(`actions.${action}.hint`)} title={t('currentPin')} {...currentPinPrompt}>
          <Button
            isSmall
            label={t('forgot.action')}
            onPress={forgotPin.openScreen}
            variant="quiet"
          />
        </PinPrompt>
      )}
    </Screen>
  );
}
