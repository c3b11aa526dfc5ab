import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** A row of a RowGroup. With `onPress` it is a button, and ends in a chevron unless `trailing` is set. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  isDestructive = false,
  ...containerProps
}) {
  const isTextLarge = useIsTextLarge();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container style={styles.row} {...containerProps}>
      {icon && !isTextLarge && <IconTile icon={icon} tone={isDestructive ? 'red' : tone} />}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'red' : 'text'} variant="bodyStrong">
          {title}
        </AppText>
        {subtitle && (
          <AppText color="textTertiary" variant="caption">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (isPressable && <Icon color="textTertiary" name="chevron-right" size={18} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.item,
    paddingHorizontal: SPACING.section,
    paddingVertical: 14,
  },
  text: { flex: 1 },
});
