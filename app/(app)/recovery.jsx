import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { FadeIn } from '@/components/common/FadeIn';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScenarioCard } from '@/components/recovery/ScenarioCard';

const SCENARIOS = [
  { name: 'opened', icon: 'eye', tone: 'green', hasPasswordTools: false },
  { name: 'password', icon: 'key', tone: 'purple', hasPasswordTools: true },
  { name: 'payment', icon: 'credit-card', tone: 'red', hasPasswordTools: false },
  { name: 'code', icon: 'hash', tone: 'blue', hasPasswordTools: true },
  { name: 'installed', icon: 'download', tone: 'red', hasPasswordTools: false },
];

export default function RecoveryRoute() {
  const { t } = useTranslation('recovery');

  return (
    <Screen title={t('title')}>
      <AppText role="heading" variant="heading">
        {t('heading')}
      </AppText>
      <AppText color="textSecondary">{t('introduction')}</AppText>
      {SCENARIOS.map((scenario, index) => (
        <FadeIn index={index} key={scenario.name}>
          <ScenarioCard {...scenario} />
        </FadeIn>
      ))}
      <Notice icon="phone-off" message={t('followUp.message')} title={t('followUp.title')} />
    </Screen>
  );
}
