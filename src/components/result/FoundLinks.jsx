import { useTranslation } from 'react-i18next';

import { AllowanceNotice } from '@/components/checks/AllowanceNotice';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Section } from '@/components/common/Section';
import { VERDICT_STYLES } from '@/theme/verdicts';

export function FoundLinks({ links, allowance, isMessageFlagged, onCheckLink }) {
  const { t } = useTranslation('result');

  return (
    <Section title={t('links.title', { count: links.length })}>
      <AllowanceNotice allowance={allowance} />
      {links.map(({ url, host, verdict }, index) => (
        <Card key={index}>
          <Pill label={t(`common:verdicts.${verdict}`)} {...VERDICT_STYLES[verdict]} />
          <AppText variant="mono">{host}</AppText>
          <AppText color="textTertiary" numberOfLines={2} variant="monoSmall">
            {url}
          </AppText>
          {isMessageFlagged && verdict === 'safe' && (
            <AppText color="textSecondary" variant="small">
              {t('links.safeAlone')}
            </AppText>
          )}
          <Button
            accessibilityHint={host}
            disabled={allowance.isExhausted}
            icon="search"
            isSmall
            label={t('links.check')}
            onPress={() => onCheckLink(url)}
            variant="secondary"
          />
        </Card>
      ))}
    </Section>
  );
}
