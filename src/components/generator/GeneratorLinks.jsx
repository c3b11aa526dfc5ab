import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ActionRow } from '@/components/passwords/ActionRow';
import { ROUTES } from '@/constants/routes';
import { RADIUS } from '@/theme/layout';

function LinkCard({ icon, label, caption, route, tone, ...cardProps }) {
  return (
    <Card onPress={() => router.navigate(route)} style={styles.link} {...cardProps}>
      <IconTile icon={icon} size={32} tone={tone} />
      <View style={styles.text}>
        <AppText variant="smallStrong">{label}</AppText>
        <AppText color="textTertiary" variant="caption">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

export function GeneratorLinks() {
  const { t } = useTranslation('generator');

  return (
    <ActionRow>
      <LinkCard
        caption={t('links.breachCheck')}
        icon="search"
        label={t('breach:title')}
        route={ROUTES.breachCheck}
        tone="blue"
      />
      <LinkCard
        aria-label={t('history.title')}
        caption={t('links.history')}
        icon="clock"
        label={t('common:tabs.history')}
        route={ROUTES.passwordHistory}
        tone="purple"
      />
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    gap: 8,
    padding: 8,
  },
  text: { flexShrink: 1 },
});
