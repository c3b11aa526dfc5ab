import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ExpandableText } from '@/components/common/ExpandableText';
import { Section } from '@/components/common/Section';

export function MessageCard({ text }) {
  const { t } = useTranslation('result');
  return (
    <Section title={t('messageTitle')}>
      <Card>
        <ExpandableText color="textSecondary" text={text} />
      </Card>
    </Section>
  );
}
