import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText color="textTertiary" role="heading" variant="overline">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
});
