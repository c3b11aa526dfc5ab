import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Pill } from '@/components/common/Pill';

export function SourceTags({ sources }) {
  const { t } = useTranslation('result');
  return (
    <View style={styles.tags}>
      <AppText color="textTertiary" variant="overline">
        {t('checkedBy')}
      </AppText>
      {sources.map((source) => (
        <Pill key={source} label={t(`sources.${source}`)} tone="purple" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
