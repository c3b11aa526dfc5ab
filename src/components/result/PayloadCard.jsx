import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ExpandableText } from '@/components/common/ExpandableText';
import { Section } from '@/components/common/Section';
import { MASK } from '@/components/passwords/concealment';
import { useScreenProtection } from '@/hooks/useScreenProtection';

function SecretValue({ value }) {
  const isProtected = useScreenProtection();
  return <ExpandableText text={isProtected ? value : MASK} variant="mono" />;
}

export function PayloadCard({ payload: { type, fields } }) {
  const { t } = useTranslation('qrPayload');

  return (
    <Section title={t('result:payloadTitle')}>
      <Card>
        <AppText variant="subheading">{t(`types.${type}`)}</AppText>
        {fields.map(({ name, value, isSecret }, index) => (
          <View key={index}>
            {type !== 'text' && (
              <AppText color="textTertiary" variant="caption">
                {t(`fields.${name}`)}
              </AppText>
            )}
            {isSecret ? (
              <SecretValue value={value} />
            ) : (
              <ExpandableText text={value} variant="mono" />
            )}
          </View>
        ))}
      </Card>
    </Section>
  );
}
