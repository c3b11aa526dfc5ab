import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { TintedView } from './TintedView';

export function NumberedSteps({ steps }) {
  return steps.map((step, index) => (
    <View key={step} style={styles.step}>
      <TintedView style={styles.number} tone="blue">
        <AppText align="center" tone="blue" variant="smallStrong">
          {index + 1}
        </AppText>
      </TintedView>
      <AppText>{step}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.item },
  number: { borderRadius: RADIUS.pill, minWidth: 23, paddingHorizontal: 4, paddingVertical: 1 },
});
