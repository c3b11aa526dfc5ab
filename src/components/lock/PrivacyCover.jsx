import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { useTheme } from '@/hooks/useTheme';

export const PrivacyCoverContext = createContext(false);

/** Hides its siblings in the background, so that the first frame after a return shows nothing. */
export function PrivacyCover() {
  const { colors } = useTheme();
  const isCovered = useContext(PrivacyCoverContext);
  if (!isCovered) return null;

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.page }]}
      testID="privacy-cover"
    >
      <IconTile icon="lock" isRound size={80} tone="purple" />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
