import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { FadeIn } from '@/components/common/FadeIn';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ActivePlanNotice } from '@/components/premium/ActivePlanNotice';
import { BenefitList } from '@/components/premium/BenefitList';
import { PurchasePanel } from '@/components/premium/PurchasePanel';
import { usePremium } from '@/features/plan/hooks/usePremium';

export default function PremiumRoute() {
  const { t } = useTranslation('premium');
  const premium = usePremium();

  // The key returns the page to its top, where the confirmation is, after a purchase.
  return (
    <Screen key={premium.tier} title={t('common:tiers.premium')}>
      {premium.isPremium && <ActivePlanNotice expiresAt={premium.expiresAt} />}
      <AppText role="heading" variant="heading">
        {t('headline')}
      </AppText>
      <FadeIn>
        <BenefitList dailyLimits={premium.dailyLimits} />
      </FadeIn>
      <FadeIn index={1}>
        <Notice
          icon="upload-cloud"
          message={t('disclosure.message')}
          title={t('disclosure.title')}
        />
      </FadeIn>
      <PurchasePanel premium={premium} />
      <AppText color="textTertiary" variant="caption">
        {t('accuracyNotice')}
      </AppText>
    </Screen>
  );
}
