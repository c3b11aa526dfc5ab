import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TintedView } from './TintedView';

export function Pill({ label, icon, tone = 'neutral', role }) {
  return (
    <TintedView style={styles.pill} tone={tone}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText role={role} tone={tone} variant="overline">
        {label}
      </AppText>
    </TintedView>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: SPACING.tight,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
});
