import { StyleSheet, Text, View } from 'react-native';

const STAND_IN_NAMES = { webRisk: 'Web Risk', ai: 'AI', breach: 'breach data' };

const activeStandIns = (process.env.EXPO_PUBLIC_STAND_INS ?? '')
  .split(',')
  .filter(Boolean)
  .map((id) => STAND_IN_NAMES[id]);

/** Keeps the app phone-wide in a large window and names the providers that are stand-ins. */
export function PreviewFrame({ children }) {
  return (
    <View style={styles.window}>
      <View style={styles.column}>
        {children}
        {activeStandIns.length > 0 && (
          <Text style={styles.banner}>Stand-ins answer for: {activeStandIns.join(', ')}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', backgroundColor: '#2A2A35', flex: 1 },
  column: { flex: 1, maxWidth: 440, overflow: 'hidden', width: '100%' },
  banner: { color: '#F2F2F7', fontSize: 11, marginTop: 'auto', padding: 2, textAlign: 'center' },
});
