import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { IconTile } from '@/components/common/IconTile';
import { ROUTES } from '@/constants/routes';
import { RADIUS } from '@/theme/layout';

const LINKS = [
  { icon: 'search', labelKey: 'breach:title', route: ROUTES.breachCheck, tone: 'blue' },
  { icon: 'clock', labelKey: 'history.title', route: ROUTES.passwordHistory, tone: 'purple' },
];

export function GeneratorLinks() {
  const { t } = useTranslation('generator');

  return (
    <Columns>
      {LINKS.map(({ icon, labelKey, route, tone }) => (
        <Card key={route} onPress={() => router.navigate(route)} style={styles.link}>
          <IconTile icon={icon} size={32} tone={tone} />
          <AppText variant="smallStrong">{t(labelKey)}</AppText>
        </Card>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 8,
    padding: 8,
  },
});
