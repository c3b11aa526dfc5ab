import NetInfo from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { CameraView, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openBrowserAsync } from 'expo-web-browser';

import { browser } from '@/services/browser';
import { createNetwork } from '@/services/network';
import { scanner } from '@/services/scanner';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null), scanFromURLAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const WIFI_PAYLOAD = 'WIFI:T:WPA;S:Attic;P:lantern77;;';

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe.each([
  ['an Android barcode with a display value', { data: 'Attic lantern77', raw: WIFI_PAYLOAD }],
  ['an Android barcode without raw bytes', { data: WIFI_PAYLOAD, raw: 'null' }],
  ['an iOS barcode', { data: WIFI_PAYLOAD }],
])('%s yields the whole payload', (name, barcode) => {
  test('from the camera', () => {
    const onScan = jest.fn();
    render(<scanner.Preview onScan={onScan} />);
    CameraView.mock.lastCall[0].onBarcodeScanned(barcode);

    expect(onScan).toHaveBeenCalledWith(WIFI_PAYLOAD);
  });

  test('from an image', async () => {
    scanFromURLAsync.mockResolvedValue([barcode]);

    expect(await scanner.scanImage('file:///code.png')).toEqual([WIFI_PAYLOAD]);
  });
});

test('a dismissed image picker yields null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await scanner.pickImage()).toBeNull();
});

test('the browser rejects a non-web scheme', async () => {
  await expect(browser.openUrl('intent://example.org')).rejects.toThrow('http or https');
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test('on iOS the browser opens only after a closing dialog is gone', async () => {
  jest.useFakeTimers();
  browser.openUrl('https://example.org');

  await jest.advanceTimersByTimeAsync(100);
  expect(openBrowserAsync).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org');
});

test.each([
  [1, 0],
  [2, 500],
])('on iOS an image with %i codes is reported after %i ms', async (codeCount, expectedMs) => {
  jest.useFakeTimers({ now: 0 });
  scanFromURLAsync.mockResolvedValue(Array(codeCount).fill({ data: WIFI_PAYLOAD }));

  const elapsedMs = scanner.scanImage('file:///code.png').then(() => Date.now());
  await jest.advanceTimersByTimeAsync(1000);

  expect(await elapsedMs).toBe(expectedMs);
});

test('reachability polling is disabled', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('isConnected %s means isOffline %s', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createNetwork().isOffline()).toBe(expected);
});
