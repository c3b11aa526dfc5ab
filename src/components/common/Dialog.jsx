import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PrivacyCover } from '@/components/lock/PrivacyCover';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Columns } from './Columns';
import { FadeIn } from './FadeIn';
import { IconTile } from './IconTile';
import { blockNextTouch } from './TouchBlocker';

/**
 * A modal dialog, shown for as long as it is mounted. `children` go between the message and the
 * buttons. Without `onConfirm` it has only the cancel button.
 */
export function Dialog({
  title,
  message,
  icon,
  tone = 'brand',
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  // The cleanup runs as the dialog closes and exposes the controls beneath it.
  useLayoutEffect(() => blockNextTouch, []);

  return (
    <Modal
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onCancel}
      statusBarTranslucent
      transparent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        >
          <FadeIn durationMs={260} style={styles.frame}>
            <Card style={styles.dialog}>
              <IconTile icon={icon} size={66} tone={tone} />
              <AppText align="center" role="heading" style={styles.text} variant="heading">
                {title}
              </AppText>
              {message && (
                <AppText align="center" color="textSecondary" style={styles.text}>
                  {message}
                </AppText>
              )}
              {children}
              <Columns>
                <Button label={cancelLabel ?? t('cancel')} onPress={onCancel} variant="secondary" />
                {onConfirm && (
                  <Button
                    disabled={isConfirmDisabled}
                    isBusy={isBusy}
                    label={confirmLabel}
                    onPress={onConfirm}
                    variant={isDestructive ? 'danger' : 'primary'}
                  />
                )}
              </Columns>
            </Card>
          </FadeIn>
        </ScrollView>
      </KeyboardAvoidingView>
      <PrivacyCover />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter },
  frame: { alignSelf: 'center', maxWidth: 380, width: '100%' },
  dialog: { alignItems: 'center', borderRadius: RADIUS.dialog, gap: SPACING.section, padding: 28 },
  text: { alignSelf: 'stretch' },
});
