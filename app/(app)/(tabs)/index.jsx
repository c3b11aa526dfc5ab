import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FadeIn } from '@/components/common/FadeIn';
import { Notice } from '@/components/common/Notice';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { Screen } from '@/components/common/Screen';
import { AllowanceCard } from '@/components/home/AllowanceCard';
import { PlanBadge } from '@/components/home/PlanBadge';
import { ToolGrid } from '@/components/home/ToolGrid';
import { RecoveryLink } from '@/components/recovery/RecoveryLink';
import { ROUTES } from '@/constants/routes';
import { useHome } from '@/features/home/hooks/useHome';

export default function HomeRoute() {
  const { t } = useTranslation('home');
  const { allowance, tip } = useHome();

  return (
    <Screen
      headerAction={
        <PlanBadge onPress={() => router.navigate(ROUTES.premium)} tier={allowance.tier} />
      }
      isTab
      subtitle={t('common:tagline')}
      title={t('common:appName')}
    >
      <OfflineNotice />
      <FadeIn>
        <AllowanceCard allowance={allowance} />
      </FadeIn>
      <FadeIn index={1}>
        <ToolGrid />
      </FadeIn>
      <FadeIn index={2}>
        <RecoveryLink />
      </FadeIn>
      <FadeIn index={3}>
        <Notice icon="shield" message={tip} title={t('tipTitle')} tone="green" />
      </FadeIn>
    </Screen>
  );
}
