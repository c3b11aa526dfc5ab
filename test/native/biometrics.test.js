import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { biometrics } from '@/services/biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const LABELS = { promptMessage: 'Unlock', cancelLabel: 'Use PIN' };

test.each([
  [SecurityLevel.NONE, false],
  [SecurityLevel.SECRET, false],
  [SecurityLevel.BIOMETRIC_WEAK, false],
  [SecurityLevel.BIOMETRIC_STRONG, true],
])('isAvailable at security level %i is %s', async (securityLevel, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(securityLevel);

  expect(await biometrics.isAvailable()).toBe(expected);
});

test('the prompt accepts neither the passcode nor weak biometrics', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await biometrics.authenticate(LABELS);

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ biometricsSecurityLevel: 'strong', disableDeviceFallback: true }),
  );
});

test.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
  [{ success: false, error: 'lockout' }, false],
])('the result %j resolves to %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await biometrics.authenticate(LABELS)).toBe(expected);
});
