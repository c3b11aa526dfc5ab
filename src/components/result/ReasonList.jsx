import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Pill } from '@/components/common/Pill';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { AI_CODE } from '@/constants/remoteReasons';
import { SPACING } from '@/theme/layout';
import { toDisplayText } from '@/utils/displayText';

export function ReasonList({ reasons }) {
  const { t } = useTranslation('result');

  return (
    <Section title={t('reasonsTitle')}>
      <RowGroup>
        {reasons.map(({ code, message, weight }, index) => (
          <View accessible key={index} style={styles.row}>
            <View style={styles.text}>
              {code === AI_CODE && (
                <AppText color="textTertiary" variant="caption">
                  {t('aiOpinion')}
                </AppText>
              )}
              <AppText>{toDisplayText(message)}</AppText>
            </View>
            {weight > 0 && <Pill label={`+${weight}`} />}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.item,
    paddingHorizontal: SPACING.section,
    paddingVertical: 14,
  },
  text: { flex: 1 },
});
