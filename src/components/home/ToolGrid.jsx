import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { IconTile } from '@/components/common/IconTile';
import { TOOLS } from '@/constants/tools';
import { SPACING } from '@/theme/layout';

function ToolTile({ name }) {
  const { t } = useTranslation('home');
  const { icon, tone, route } = TOOLS[name];

  return (
    <Card onPress={() => router.navigate(route)} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <AppText variant="bodyStrong">{t(`tools.${name}.title`)}</AppText>
        <AppText color="textTertiary" variant="caption">
          {t(`tools.${name}.description`)}
        </AppText>
      </View>
    </Card>
  );
}

export function ToolGrid() {
  return (
    <View style={styles.grid}>
      <Columns>
        <ToolTile name="qr" />
        <ToolTile name="url" />
      </Columns>
      <Columns>
        <ToolTile name="sms" />
        <ToolTile name="password" />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.item },
  tile: { flexGrow: 1 },
});
