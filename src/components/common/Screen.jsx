import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { SPACING } from '@/theme/layout';

import { ScreenHeader } from './ScreenHeader';

/**
 * The page frame: insets, header, keyboard avoidance and scrolling.
 * A screen whose content is a FlashList passes `isScrollable={false}` and pads the list itself.
 */
export function Screen({
  title,
  subtitle,
  headerAction,
  footer,
  isTab = false,
  isScrollable = true,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pageStyle = {
    backgroundColor: colors.page,
    paddingTop: insets.top,
    // The tab bar covers the bottom inset on tab screens.
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, pageStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title && (
          <ScreenHeader action={headerAction} isTab={isTab} subtitle={subtitle} title={title} />
        )}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[styles.footer, { borderColor: colors.hairline }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.section, padding: SPACING.gutter, paddingTop: 10 },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.item },
});
