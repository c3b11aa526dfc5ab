import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ROUTES } from '@/constants/routes';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="compass" message={t('notFound.message')} title={t('notFound.title')}>
        <Button label={t('goHome')} onPress={() => router.dismissTo(ROUTES.home)} />
      </EmptyState>
    </Screen>
  );
}
