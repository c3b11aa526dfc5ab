import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Dialog } from '@/components/common/Dialog';
import { RADIUS } from '@/theme/layout';

/** Each of `choices` is `{ payload, preview }`. */
export function PayloadChooser({ choices, onChoose, onCancel }) {
  const { t } = useTranslation('checks');

  return (
    <Dialog
      icon="grid"
      message={t('qr.choose.message', { count: choices.length })}
      onCancel={onCancel}
      title={t('qr.choose.title')}
    >
      {choices.map(({ payload, preview }) => (
        <Card key={payload} onPress={() => onChoose(payload)} style={styles.choice}>
          <AppText numberOfLines={3} variant="monoSmall">
            {preview}
          </AppText>
        </Card>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choice: { alignSelf: 'stretch', borderRadius: RADIUS.button, borderWidth: 2 },
});
