import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { ForgotPin } from '@/components/lock/ForgotPin';
import { PinPrompt } from '@/components/lock/PinPrompt';
import { usePinScreen } from '@/features/lock/hooks/usePinScreen';

export default function PinRoute() {
  const { t } = useTranslation('lock');
  const params = useLocalSearchParams();
  const { action, currentPinPrompt, forgotPin, isChoosingPin, newPinPrompt } = usePinScreen(
    params.action,
  );

  return (
    <Screen title={t(`actions.${action}.title`)}>
      {isChoosingPin ? (
        <PinPrompt key="newPin" {...newPinPrompt} />
      ) : (
        <PinPrompt hint={t(`actions.${action}.hint`)} title={t('currentPin')} {...currentPinPrompt}>
          <ForgotPin forgotPin={forgotPin} />
        </PinPrompt>
      )}
    </Screen>
  );
}
