import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { Screen } from '@/components/common/Screen';
import { AllowanceCard } from '@/components/home/AllowanceCard';
import { PlanBadge } from '@/components/home/PlanBadge';
import { ToolGrid } from '@/components/home/ToolGrid';
import { RecoveryLink } from '@/components/recovery/RecoveryLink';
import { ROUTES } from '@/constants/routes';
import { useHome } from '@/features/home/hooks/useHome';

// Home does not fade in, which keeps the animation library off the launch path.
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
      <AllowanceCard allowance={allowance} />
      <ToolGrid />
      <RecoveryLink />
      <Notice icon="shield" message={tip} title={t('tipTitle')} tone="green" />
    </Screen>
  );
}
