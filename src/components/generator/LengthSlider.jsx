import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useTheme } from '@/hooks/useTheme';
import { MAX_LENGTH, MIN_LENGTH } from '@/lib/passwords/generatePassword';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

export function LengthSlider({ length, onChange, onSlidingChange }) {
  const { t } = useTranslation('generator', { keyPrefix: 'length' });
  const { colors } = useTheme();

  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{t('label')}</AppText>
        <AppText aria-live="polite" variant="subheading">
          {length}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          disabled={length === MIN_LENGTH}
          icon="minus"
          label={t('decrease')}
          onPress={() => onChange(length - 1)}
        />
        <Slider
          aria-label={t('label')}
          aria-valuemax={MAX_LENGTH}
          aria-valuemin={MIN_LENGTH}
          aria-valuenow={length}
          // The native slider is not a View, so it does not translate aria-label.
          accessibilityLabel={t('label')}
          maximumTrackTintColor={colors.inputBorder}
          maximumValue={MAX_LENGTH}
          minimumTrackTintColor={colors.brandFill}
          minimumValue={MIN_LENGTH}
          onSlidingComplete={() => onSlidingChange(false)}
          onSlidingStart={() => onSlidingChange(true)}
          onValueChange={(value) => onChange(Math.round(value))}
          step={1}
          style={styles.slider}
          tapToSeek
          thumbTintColor={colors.brandFill}
          value={length}
        />
        <IconButton
          disabled={length === MAX_LENGTH}
          icon="plus"
          label={t('increase')}
          onPress={() => onChange(length + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.section,
    paddingTop: 14,
  },
  controls: { alignItems: 'center', flexDirection: 'row', padding: 2 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
