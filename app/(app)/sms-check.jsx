import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckFormScreen } from '@/components/checks/CheckFormScreen';
import { FormField } from '@/components/common/FormField';
import { useCheckForm } from '@/features/checks/hooks/useCheckForm';
import { MAX_MESSAGE_LENGTH } from '@/lib/detection/limits';

export default function SmsCheckRoute() {
  const { t } = useTranslation('checks');
  const form = useCheckForm('sms');

  return (
    <CheckFormScreen form={form} kind="sms">
      <FormField
        autoComplete="off"
        autoCorrect={false}
        control={form.control}
        hint={t('sms.length', { length: form.inputLength, maxLength: MAX_MESSAGE_LENGTH })}
        inputMode="none"
        label={t('sms.label')}
        multiline
        name="input"
        placeholder={t('sms.placeholder')}
        selectTextOnFocus
        style={styles.input}
      />
    </CheckFormScreen>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 280, minHeight: 190, verticalAlign: 'top' },
});
