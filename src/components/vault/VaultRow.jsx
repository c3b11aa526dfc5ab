import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Pill } from '@/components/common/Pill';
import { getDisplayLabel } from '@/components/passwords/concealment';
import { SPACING } from '@/theme/layout';
import { formatDate } from '@/utils/dates';

export function VaultRow({ entry, isProtected, isReused, onOpen }) {
  const { t } = useTranslation('vault');
  const { createdAt, label, lastBreachCount } = entry;

  return (
    <Card onPress={() => onOpen(entry)} style={styles.row}>
      <IconTile icon="key" size={32} tone="purple" />
      <View style={styles.text}>
        <AppText numberOfLines={2} variant="bodyStrong">
          {getDisplayLabel(label, isProtected)}
        </AppText>
        <AppText color="textTertiary" variant="caption">
          {t('entry.savedOn', { date: formatDate(createdAt) })}
        </AppText>
        {(isReused || lastBreachCount !== null) && (
          <View style={styles.marks}>
            {lastBreachCount > 0 && (
              <Pill icon="x-octagon" label={t('marks.breached')} tone="danger" />
            )}
            {lastBreachCount === 0 && (
              <Pill icon="check-circle" label={t('marks.notFound')} tone="green" />
            )}
            {isReused && <Pill icon="alert-triangle" label={t('marks.reused')} tone="warning" />}
          </View>
        )}
      </View>
      <Icon color="textTertiary" name="chevron-right" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', marginBottom: SPACING.item },
  text: { flex: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight, marginTop: SPACING.tight },
});
