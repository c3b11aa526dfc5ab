import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { Touchable } from '@/components/common/Touchable';

export function PlanBadge({ tier, onPress }) {
  const { t } = useTranslation('home');
  const plan = t(`common:tiers.${tier}`);

  return (
    <Touchable aria-label={t('planBadge', { plan })} onPress={onPress} style={styles.badge}>
      <Pill icon="star" label={plan} tone={tier === 'premium' ? 'purple' : 'brand'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { justifyContent: 'center' },
});
