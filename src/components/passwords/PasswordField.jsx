import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FormField } from '@/components/common/FormField';
import { IconButton } from '@/components/common/IconButton';

// In an unmasked field, the default keyboard learns the text on Android and curls quotes on iOS.
const SHOWN_KEYBOARD_TYPE = Platform.select({ android: 'visible-password', ios: 'ascii-capable' });

export function PasswordField({ isProtected, ...fieldProps }) {
  const { t } = useTranslation('vault');
  const [isShown, setIsShown] = useState(false);

  if (isShown && !isProtected) setIsShown(false);

  return (
    <FormField
      accessory={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          label={t(isShown ? 'password.hide' : 'password.show')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      keyboardType={isShown ? SHOWN_KEYBOARD_TYPE : undefined}
      label={t('password.name')}
      name="password"
      secureTextEntry={!isShown}
      // iOS would otherwise add a space around pasted text.
      smartInsertDelete={false}
      spellCheck={false}
      variant="mono"
      {...fieldProps}
    />
  );
}
