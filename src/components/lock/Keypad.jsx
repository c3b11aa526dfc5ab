import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/layout';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function Keypad({
  canConfirm,
  canDelete,
  isCompact,
  isDisabled,
  onConfirm,
  onDelete,
  onDigit,
}) {
  const { t } = useTranslation('lock');
  const { colors } = useTheme();
  const keyStyle = [styles.key, !isCompact && styles.tallKey];

  function renderDigitKey(digit) {
    return (
      <Touchable
        disabled={isDisabled}
        key={digit}
        onPress={() => onDigit(digit)}
        style={[keyStyle, { backgroundColor: colors.card, borderColor: colors.hairline }]}
      >
        <AppText variant="heading">{digit}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, isCompact && styles.compactKeypad]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <IconButton
          color="text"
          disabled={!canDelete}
          icon="delete"
          label={t('keypad.delete')}
          onPress={onDelete}
          style={keyStyle}
        />
        {renderDigitKey('0')}
        <IconButton
          color="onBrand"
          disabled={!canConfirm}
          icon="check"
          label={t('keypad.confirm')}
          onPress={onConfirm}
          style={[keyStyle, { backgroundColor: colors.brandFill }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignSelf: 'center', gap: SPACING.item, maxWidth: 300, width: '100%' },
  compactKeypad: { gap: SPACING.tight },
  row: { flexDirection: 'row', gap: SPACING.item },
  key: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
  },
  tallKey: { minHeight: 66 },
});
