import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionPills } from '@/components/common/OptionPills';
import { RowGroup } from '@/components/common/RowGroup';
import { SPACING } from '@/theme/layout';

export function AppearanceSection({ options, value, onChange }) {
  const { t } = useTranslation('settings');
  const title = t('appearance.title');

  return (
    <RowGroup icon="sun" title={title} tone="blue">
      <View style={styles.options}>
        <OptionPills label={title} onChange={onChange} options={options} value={value} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACING.section, paddingVertical: 8 },
});
