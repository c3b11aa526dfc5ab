import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AllowanceNotice } from '@/components/checks/AllowanceNotice';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ErrorNotice } from '@/components/common/Notice';
import { TintedView } from '@/components/common/TintedView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS, SPACING } from '@/theme/layout';
import { VERDICT_STYLES } from '@/theme/verdicts';
import { formatDate } from '@/utils/dates';

function AnswerBanner({ answer: { count, checkedAt }, isDated, isNew }) {
  const { t } = useTranslation('breach');
  const outcome = count > 0 ? 'found' : 'notFound';
  const { icon, tone } = count > 0 ? VERDICT_STYLES.dangerous : VERDICT_STYLES.safe;
  const title = t(`${outcome}.title`, { count });
  useAnnouncement(isNew && title);

  return (
    <TintedView role={isNew ? 'alert' : undefined} style={styles.banner} tone={tone}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={24} tone={tone} />
        <AppText role="heading" tone={tone} variant="subheading">
          {title}
        </AppText>
      </View>
      <AppText tone={tone} variant="small">
        {t(`${outcome}.message`)}
      </AppText>
      {isDated && (
        <AppText tone={tone} variant="smallStrong">
          {t('checkedOn', { date: formatDate(checkedAt) })}
        </AppText>
      )}
    </TintedView>
  );
}

/** The outcome of a breach check. `storedResult` is shown, dated, until a new answer replaces it. */
export function BreachResult({ breach: { allowance, result }, storedResult = null }) {
  const { t } = useTranslation('breach');
  const isAnswered = result?.status === 'answered';
  const answer = isAnswered ? result : storedResult;

  return (
    <>
      {result?.status === 'unavailable' && (
        <ErrorNotice
          icon="wifi-off"
          message={t('unavailable.message')}
          title={t('unavailable.title')}
        />
      )}
      {answer && (
        <AnswerBanner answer={answer} isDated={storedResult !== null} isNew={isAnswered} />
      )}
      {/* A pending check is already counted, but is refunded if it gets no answer. */}
      {result?.status !== 'pending' && <AllowanceNotice allowance={allowance} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, gap: SPACING.tight, padding: SPACING.section },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: 10 },
});
