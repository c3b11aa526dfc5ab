import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/layout';

/** The base of every control: minimum target size, pressed feedback and disabled look. */
export function Touchable({ role = 'button', disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      disabled={disabled}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
