import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { NumberedSteps } from '@/components/common/NumberedSteps';
import { Section } from '@/components/common/Section';

export function AdviceCard({ advice }) {
  const { t } = useTranslation('advice');
  return (
    <Section title={t('result:adviceTitle')}>
      <Card>
        <NumberedSteps steps={advice.map(({ code, params }) => t(code, params))} />
      </Card>
    </Section>
  );
}
