import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AllowanceNotice } from '@/components/checks/AllowanceNotice';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Section } from '@/components/common/Section';
import { VERDICT_STYLES } from '@/theme/verdicts';

const INITIAL_LINK_COUNT = 5;

export function FoundLinks({ links, allowance, isMessageFlagged, onCheckLink }) {
  const { t } = useTranslation('result');
  const [isExpanded, setIsExpanded] = useState(false);
  const linksByRisk = [...links].sort((first, second) => second.score - first.score);
  const shownLinks = isExpanded ? linksByRisk : linksByRisk.slice(0, INITIAL_LINK_COUNT);

  return (
    <Section title={t('links.title', { count: links.length })}>
      <AllowanceNotice allowance={allowance} />
      {shownLinks.map(({ url, host, verdict }, index) => (
        <Card key={index}>
          <Pill
            icon={VERDICT_STYLES[verdict].icon}
            label={t(`common:verdicts.${verdict}`)}
            tone={isMessageFlagged && verdict === 'safe' ? 'neutral' : VERDICT_STYLES[verdict].tone}
          />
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
      {shownLinks.length < links.length && (
        <Button
          icon="chevron-down"
          isSmall
          label={t('links.showAll', { count: links.length })}
          onPress={() => setIsExpanded(true)}
          variant="quiet"
        />
      )}
    </Section>
  );
}
