import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ExpandableText } from '@/components/common/ExpandableText';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { toDisplayText } from '@/utils/displayText';

import { HostName } from './HostName';

export function HostCard({ link, url }) {
  const { t } = useTranslation('result');
  const { host, unicodeHost, isShortener, wrapperNames } = link;

  return (
    <Section title={t('host.title')}>
      <Card>
        <HostName host={host} registeredDomain={link.registeredDomain} />
        {unicodeHost !== host && (
          <AppText color="textSecondary" variant="small">
            {t('host.unicode', { host: toDisplayText(unicodeHost) })}
          </AppText>
        )}
        <ExpandableText color="textSecondary" text={url} variant="monoSmall" />
        {wrapperNames.length > 0 && (
          <Notice
            icon="corner-down-right"
            message={t('host.unwrapped', { names: [...new Set(wrapperNames)].join(', ') })}
          />
        )}
        {isShortener && <Notice icon="eye-off" message={t('host.shortened')} />}
      </Card>
    </Section>
  );
}
