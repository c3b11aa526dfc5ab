import { formatDuration } from 'date-fns/formatDuration';
import { intervalToDuration } from 'date-fns/intervalToDuration';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { Pill } from '@/components/common/Pill';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme/layout';

import { Keypad } from './Keypad';
import { PinDots } from './PinDots';

// A shorter window would have to scroll to show the full-size keypad.
const MIN_FULL_SIZE_HEIGHT = 760;

function formatSeconds(seconds) {
  return formatDuration(intervalToDuration({ start: 0, end: seconds * 1000 }));
}

/** PIN entry. `children` are the actions below the keypad. */
export function PinPrompt({
  title,
  hint,
  icon = 'lock',
  errorMessage,
  lockoutSeconds = 0,
  pinLength,
  onSubmit,
  children,
}) {
  const { t } = useTranslation('lock');
  const { fontScale, height } = useWindowDimensions();
  const [pin, setPin] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isCompact = height < MIN_FULL_SIZE_HEIGHT * fontScale;
  const isLockedOut = lockoutSeconds > 0;
  useAnnouncement(title);
  useAnnouncement(errorMessage);

  async function submitPin() {
    setIsSubmitting(true);
    setPin('');
    await onSubmit(pin);
    setIsSubmitting(false);
  }

  return (
    <View style={[styles.prompt, isCompact && styles.compactPrompt]}>
      <View style={styles.centered}>
        <IconTile icon={icon} isRound size={isCompact ? 52 : 80} tone="purple" />
      </View>
      <View>
        <AppText align="center" role="heading" variant="heading">
          {title}
        </AppText>
        <AppText align="center" color="textSecondary" variant="small">
          {hint}
        </AppText>
      </View>
      <View style={styles.status}>
        {isLockedOut ? (
          <View role="timer" style={styles.centered}>
            <Pill
              icon="clock"
              label={t('countdown', { duration: formatSeconds(lockoutSeconds) })}
              tone="red"
            />
          </View>
        ) : (
          <PinDots digitCount={pin.length} minLength={pinLength.min} />
        )}
        {errorMessage && (
          <AppText align="center" color="red" role="alert" variant="smallStrong">
            {errorMessage}
          </AppText>
        )}
      </View>
      <Keypad
        canConfirm={pin.length >= pinLength.min}
        canDelete={pin.length > 0}
        isCompact={isCompact}
        isDisabled={isLockedOut || isSubmitting}
        onConfirm={submitPin}
        onDelete={() => setPin((digits) => digits.slice(0, -1))}
        onDigit={(digit) => setPin((digits) => (digits + digit).slice(0, pinLength.max))}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, gap: SPACING.section, justifyContent: 'center' },
  compactPrompt: { gap: 8 },
  centered: { alignSelf: 'center', maxWidth: '100%' },
  // Reserves the error's line, so that the keys do not move between attempts.
  status: { gap: 8, minHeight: 54 },
});
