import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useTheme } from '@/hooks/useTheme';
import { toDisplayText } from '@/utils/displayText';

import { MASK } from './concealment';

// Runs of digits, of ASCII symbols and of white space. The group makes split() keep them.
const HIGHLIGHTED_RUNS = /(\d+|[!-/:-@[-`{-~]+|\s+)/;

function getRunStyle(run, { colors, tones }) {
  if (/\d/.test(run)) return { color: colors.blue };
  // A space at either end would otherwise be invisible.
  if (/\s/.test(run)) return { backgroundColor: tones.brand.border };
  return HIGHLIGHTED_RUNS.test(run) ? { color: colors.brand } : null;
}

/** Shows `password` with its digits and symbols tinted, or a mask if it is null. */
export function PasswordText({ password, ...textProps }) {
  const { t } = useTranslation('vault');
  const theme = useTheme();

  if (password === null) {
    return (
      <AppText aria-label={t('password.hidden')} color="textTertiary" role="img" {...textProps}>
        {MASK}
      </AppText>
    );
  }

  return (
    <AppText style={styles.password} testID="password" textBreakStrategy="simple" {...textProps}>
      {toDisplayText(password)
        .split(HIGHLIGHTED_RUNS)
        .filter(Boolean)
        .map((run, index) => (
          <Text key={index} style={getRunStyle(run, theme)}>
            {run}
          </Text>
        ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  password: { writingDirection: 'ltr' },
});
