import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { SPACING } from '@/theme/layout';
import { goBack } from '@/utils/navigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function ScreenHeader({ title, subtitle, action, isTab = false }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton color="text" icon="arrow-left" label={t('back')} onPress={goBack} />}
      <View style={styles.titles}>
        <AppText role="heading" variant={isTab ? 'title' : 'subheading'}>
          {title}
        </AppText>
        {subtitle && !isTextLarge && (
          <AppText color="textTertiary" variant="small">
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: 4, padding: SPACING.tight },
  tabHeader: {
    columnGap: SPACING.item,
    flexWrap: 'wrap',
    rowGap: 0,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gutter,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
