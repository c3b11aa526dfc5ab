import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 120;
const DELETE_THRESHOLD = 96;

/**
 * A list card that opens on a tap and is deleted by a left swipe or by its bin button.
 * Key it by item id, or FlashList recycles an open swipe onto another row.
 */
export function SwipeToDelete({ deleteLabel, onDelete, onPress, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef(null);
  // Releasing a swipe also fires the row's press.
  const hasDraggedRef = useRef(false);

  async function handleSwipeOpen() {
    await onDelete();
    // The row is still mounted only if the deletion failed or awaits confirmation.
    swipeableRef.current?.close();
  }

  function renderDeleteAction() {
    return (
      <View aria-hidden style={[styles.action, { backgroundColor: colors.dangerFill }]}>
        <Icon color="onDanger" name="trash-2" />
        <AppText color="onDanger" variant="smallStrong">
          {t('delete')}
        </AppText>
      </View>
    );
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <ReanimatedSwipeable
        onSwipeableOpen={handleSwipeOpen}
        onSwipeableOpenStartDrag={() => {
          hasDraggedRef.current = true;
        }}
        ref={swipeableRef}
        renderRightActions={renderDeleteAction}
        rightThreshold={DELETE_THRESHOLD}
      >
        <Card isPadded={false} style={styles.card}>
          <Touchable
            onPress={() => hasDraggedRef.current || onPress()}
            onPressIn={() => {
              hasDraggedRef.current = false;
            }}
            style={styles.content}
          >
            {children}
          </Touchable>
          <IconButton color="textTertiary" icon="trash-2" label={deleteLabel} onPress={onDelete} />
        </Card>
      </ReanimatedSwipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { paddingBottom: SPACING.item },
  card: { flexDirection: 'row' },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.item,
    padding: SPACING.section,
    paddingRight: 0,
  },
  action: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    justifyContent: 'center',
    width: ACTION_WIDTH,
  },
});
