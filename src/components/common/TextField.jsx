import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { TYPOGRAPHY } from '@/theme/typography';

import { AppText } from './AppText';

/** `accessory` is a control shown at the end of the input, such as a show-password button. */
export function TextField({
  label,
  error,
  hint,
  accessory,
  variant = 'body',
  style,
  onBlur,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.blue : colors.inputBorder;
  const borderColor = error ? colors.red : idleBorderColor;
  useAnnouncement(error);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      <AppText color="textSecondary" variant="overline">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          aria-invalid={Boolean(error)}
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onBlur={handleBlur}
          onFocus={() => setIsFocused(true)}
          placeholderTextColor={colors.textTertiary}
          style={[styles.input, TYPOGRAPHY[variant], { color: colors.text }, style]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error && (
        <AppText color="red" role="alert" variant="smallStrong">
          {error}
        </AppText>
      )}
      {hint && (
        <AppText color="textTertiary" variant="caption">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', gap: SPACING.tight },
  box: { alignItems: 'center', borderRadius: RADIUS.input, borderWidth: 1, flexDirection: 'row' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: SPACING.item,
  },
});
