import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TintedView } from './TintedView';

/** An inline message. `isAlert` announces it; `children` are its actions. */
export function Notice({
  title,
  message,
  icon = 'info',
  tone = 'blue',
  isAlert = false,
  isBusy = false,
  children,
}) {
  const { tones } = useTheme();
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <TintedView role={isAlert ? 'alert' : undefined} style={styles.notice} tone={tone}>
      <View style={styles.row}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={tones[tone].foreground} />
        ) : (
          <Icon name={icon} size={18} tone={tone} />
        )}
        <View style={styles.text}>
          {title && <AppText variant="smallStrong">{title}</AppText>}
          {message && (
            <AppText color="textSecondary" variant="small">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </TintedView>
  );
}

export function ErrorNotice(noticeProps) {
  return <Notice icon="alert-circle" isAlert tone="red" {...noticeProps} />;
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch', borderRadius: RADIUS.button, gap: SPACING.item, padding: 14 },
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: 10 },
  text: { flex: 1, gap: 2 },
});
