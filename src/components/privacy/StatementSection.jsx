import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/RowGroup';
import { SPACING } from '@/theme/layout';

export function StatementSection({ name, icon, tone }) {
  const { t } = useTranslation('privacy');
  const { title, items } = t(`statement.${name}`, { returnObjects: true });

  return (
    <RowGroup icon={icon} title={title} tone={tone}>
      {items.map((item) => (
        <View accessible key={item.title} style={styles.item}>
          <AppText variant="bodyStrong">{item.title}</AppText>
          <AppText color="textSecondary" variant="small">
            {item.text}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2, paddingHorizontal: SPACING.section, paddingVertical: 14 },
});
