import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';
import { Pill } from './Pill';

/** A card of rows separated by hairlines, under an optional pill heading. */
export function RowGroup({ title, icon, tone, children }) {
  const { colors } = useTheme();
  const separator = { borderColor: colors.hairline, borderTopWidth: 1 };

  return (
    <View style={styles.group}>
      {title && <Pill icon={icon} label={title} role="heading" tone={tone} />}
      <Card isPadded={false}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && separator}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
});
