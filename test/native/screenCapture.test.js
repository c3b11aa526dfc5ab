import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenCapture } from '@/services/screenCapture';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

afterEach(async () => {
  await Promise.all(['list', 'entry'].map(screenCapture.unblock));
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('each screen blocks and unblocks under its own key', async () => {
  await screenCapture.block('list');
  await screenCapture.block('entry');
  await screenCapture.unblock('list');
  expect(ScreenCapture.preventScreenCaptureAsync.mock.calls).toEqual([['list'], ['entry']]);
  expect(ScreenCapture.allowScreenCaptureAsync.mock.calls).toEqual([['list']]);
});

test('iOS blurs the app switcher at full intensity', async () => {
  await screenCapture.block('list');
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test('iOS keeps the blur until the last screen unblocks', async () => {
  await Promise.all(['list', 'entry'].map(screenCapture.block));
  await screenCapture.unblock('list');
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
  await screenCapture.unblock('entry');
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
});

test('Android never calls the app switcher methods, which throw there', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await screenCapture.block('list');
  await screenCapture.unblock('list');
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
});
