import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { TintedView } from './TintedView';

export function IconTile({ icon, tone = 'brand', size = 44, isRound = false }) {
  const borderRadius = Math.round(size * (isRound ? 0.5 : 0.32));
  return (
    <TintedView style={[styles.tile, { width: size, height: size, borderRadius }]} tone={tone}>
      <Icon name={icon} size={Math.round(size * 0.48)} tone={tone} />
    </TintedView>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
