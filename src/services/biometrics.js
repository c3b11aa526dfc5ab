import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,

  /** Resolves to true on a match, and to false on any failure or cancellation. */
  async authenticate({ promptMessage, cancelLabel }) {
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel,
      // The defaults accept the phone's passcode and, on Android, weak face unlock.
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: true,
      // An empty label hides the "Enter Password" button on iOS.
      fallbackLabel: '',
    });
    return success;
  },
};
