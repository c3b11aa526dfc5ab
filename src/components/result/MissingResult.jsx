import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ROUTES } from '@/constants/routes';

export function MissingResult() {
  const { t } = useTranslation('result');
  return (
    <Screen title={t('title')}>
      <EmptyState icon="search" message={t('missing.message')} title={t('missing.title')}>
        <Button label={t('common:goHome')} onPress={() => router.dismissTo(ROUTES.home)} />
      </EmptyState>
    </Screen>
  );
}
