import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckFormScreen } from '@/components/checks/CheckFormScreen';
import { FormField } from '@/components/common/FormField';
import { useCheckForm } from '@/features/checks/hooks/useCheckForm';

export default function UrlCheckRoute() {
  const { t } = useTranslation('checks');
  const form = useCheckForm('url');

  return (
    <CheckFormScreen form={form} kind="url">
      <FormField
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        control={form.control}
        enterKeyHint="go"
        inputMode="url"
        label={t('url.label')}
        name="input"
        onSubmitEditing={form.submitForm}
        placeholder={t('url.placeholder')}
        style={styles.input}
        variant="mono"
      />
    </CheckFormScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 54 },
});
