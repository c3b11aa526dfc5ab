import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { ErrorNotice } from '@/components/common/Notice';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ThemeContext } from '@/hooks/useTheme';
import { DARK_THEME } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

import { ScanImageButton } from './ScanImageButton';
import { TargetFrame } from './TargetFrame';

// The controls sit on a darkened camera image, so they use the dark theme in both appearances.
export function Viewfinder({ scan }) {
  const { t } = useTranslation('checks');
  const insets = useSafeAreaInsets();
  const { Preview, errorMessage, isCameraOn, isRepeatInView, isTorchOn } = scan;

  return (
    <ThemeContext value={DARK_THEME}>
      <View style={styles.page}>
        {isCameraOn && (
          <>
            <StatusBar style="light" />
            <Preview
              isTorchOn={isTorchOn}
              onError={scan.handleCameraError}
              onScan={scan.handleScan}
              style={StyleSheet.absoluteFill}
            />
          </>
        )}
        <ScrollView bounces={false} contentContainerStyle={styles.overlay}>
          <View style={[styles.top, { paddingTop: insets.top }]}>
            <ScreenHeader title={t('home:tools.qr.title')} />
          </View>
          <View style={styles.middle}>
            <View style={styles.side} />
            <TargetFrame />
            <View style={styles.side} />
          </View>
          <View style={[styles.bottom, { paddingBottom: insets.bottom + SPACING.gutter }]}>
            {errorMessage ? (
              <View style={styles.errorBackdrop}>
                <ErrorNotice message={errorMessage} />
              </View>
            ) : (
              <AppText align="center" variant="bodyStrong">
                {t(isRepeatInView ? 'qr.repeatHint' : 'qr.hint')}
              </AppText>
            )}
            {isRepeatInView && (
              <Button icon="refresh-cw" label={t('qr.checkAgain')} onPress={scan.checkAgain} />
            )}
            <Columns minColumnWidth={150}>
              <Button
                icon={isTorchOn ? 'zap-off' : 'zap'}
                label={t(isTorchOn ? 'qr.torchOff' : 'qr.torchOn')}
                onPress={scan.toggleTorch}
                variant={isTorchOn ? 'primary' : 'secondary'}
              />
              <ScanImageButton scan={scan} />
            </Columns>
          </View>
        </ScrollView>
      </View>
    </ThemeContext>
  );
}

const { cameraBackground, cameraScrim, card } = DARK_THEME.colors;

const styles = StyleSheet.create({
  page: { backgroundColor: cameraBackground, flex: 1 },
  overlay: { flexGrow: 1 },
  top: { backgroundColor: cameraScrim, flexGrow: 1 },
  middle: { flexDirection: 'row' },
  side: { backgroundColor: cameraScrim, flex: 1 },
  bottom: {
    backgroundColor: cameraScrim,
    flexGrow: 1,
    gap: 24,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 32,
  },
  errorBackdrop: { backgroundColor: card, borderRadius: RADIUS.button },
});
