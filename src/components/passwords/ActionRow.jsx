import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

/** Sizes each action by its label, so an uneven pair fits where equal Columns would wrap. */
export function ActionRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (action) => (
        <View style={styles.action}>{action}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.item },
  action: { flexGrow: 1, maxWidth: '100%' },
});
