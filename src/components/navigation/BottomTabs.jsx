import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/hooks/useTheme';

const TAB_ICONS = { index: 'home', vault: 'lock', history: 'clock', settings: 'settings' };

export function BottomTabs({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'textTertiary';
        return (
          <Touchable
            aria-selected={isSelected}
            key={route.key}
            onPress={() => navigation.navigate(route.name)}
            role="tab"
            style={styles.tab}
          >
            <Icon color={color} name={TAB_ICONS[route.name]} size={22} />
            <AppText color={color} maxFontSizeMultiplier={1.2} variant="overline">
              {t(`tabs.${route.name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  tab: { alignItems: 'center', flex: 1, gap: 4, paddingVertical: 10 },
});
