import { StyleSheet, View } from 'react-native';
import { create as createStoreHook } from 'zustand';

// Android's double-tap timeout.
const BLOCK_DURATION_MS = 300;

const useIsBlocking = createStoreHook(() => false);
let timerId;

/** Call when new controls replace the tapped one, so that a double tap cannot press them. */
export function blockNextTouch() {
  useIsBlocking.setState(true);
  clearTimeout(timerId);
  timerId = setTimeout(() => useIsBlocking.setState(false), BLOCK_DURATION_MS);
}

export function TouchBlocker() {
  if (!useIsBlocking()) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
