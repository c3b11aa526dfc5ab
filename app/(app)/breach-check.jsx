import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BreachButton } from '@/components/breach/BreachButton';
import { BreachResult } from '@/components/breach/BreachResult';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { PasswordField } from '@/components/passwords/PasswordField';
import { ROUTES } from '@/constants/routes';
import { useBreachForm } from '@/features/breach/hooks/useBreachForm';

export default function BreachCheckRoute() {
  const { t } = useTranslation('breach');
  const { breach, control, isProtected, submitForm } = useBreachForm();

  return (
    <Screen footer={<BreachButton breach={breach} onPress={submitForm} />} title={t('title')}>
      <PasswordField
        control={control}
        enterKeyHint="go"
        isProtected={isProtected}
        onSubmitEditing={submitForm}
        placeholder={t('placeholder')}
      />
      <BreachResult breach={breach} />
      {breach.result?.count > 0 && (
        <Button
          icon="key"
          isSmall
          label={t('vault:makePassword')}
          onPress={() => router.dismissTo(ROUTES.generator)}
          variant="secondary"
        />
      )}
      <RowGroup>
        <ListRow icon="search" subtitle={t('help.message')} title={t('help.title')} tone="blue" />
      </RowGroup>
      <Notice icon="lock" message={t('privacy')} tone="neutral" />
    </Screen>
  );
}
