import { Platform } from 'react-native';

/** iOS cannot present a modal while it dismisses another. */
export async function waitForModalDismissal(durationMs) {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, durationMs));
}
