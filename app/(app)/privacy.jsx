import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { StatementSection } from '@/components/privacy/StatementSection';

export default function PrivacyRoute() {
  const { t } = useTranslation('privacy');

  return (
    <Screen title={t('statement.title')}>
      <AppText role="heading" variant="heading">
        {t('statement.headline')}
      </AppText>
      <AppText color="textSecondary">{t('statement.summary')}</AppText>
      <StatementSection icon="smartphone" name="device" tone="green" />
      <StatementSection icon="upload-cloud" name="everyPlan" tone="blue" />
      <StatementSection icon="star" name="premium" tone="purple" />
      <StatementSection icon="slash" name="limits" tone="neutral" />
      <StatementSection icon="trash-2" name="deletion" tone="red" />
    </Screen>
  );
}
