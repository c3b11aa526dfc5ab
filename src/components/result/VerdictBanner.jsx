import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TintedView } from '@/components/common/TintedView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS, SPACING } from '@/theme/layout';
import { VERDICT_STYLES } from '@/theme/verdicts';

function getSummaryKey({ verdict, score, isPending }) {
  if (isPending) return 'pending';
  return verdict === 'safe' && score > 0 ? 'safeWithNotes' : verdict;
}

export function VerdictBanner({ result }) {
  const { t } = useTranslation('result');
  // Green and a tick would read as permission to proceed before the remote step has answered.
  const isProvisionallySafe = result.isPending && result.verdict === 'safe';
  const { icon, tone } = VERDICT_STYLES[isProvisionallySafe ? 'pending' : result.verdict];
  const label = isProvisionallySafe ? t('stillChecking') : t(`common:verdicts.${result.verdict}`);
  const summary = t(`summaries.${getSummaryKey(result)}`);
  useAnnouncement(`${label}. ${summary}`);

  return (
    <TintedView role="alert" style={styles.banner} tone={tone}>
      <View style={styles.heading}>
        <Icon name={icon} size={32} tone={tone} />
        <AppText role="heading" tone={tone} variant="title">
          {label}
        </AppText>
      </View>
      <AppText tone={tone}>{summary}</AppText>
    </TintedView>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, gap: SPACING.tight, padding: 18 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 10 },
});
