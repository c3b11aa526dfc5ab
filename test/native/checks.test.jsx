import { act, fireEvent, screen } from '@testing-library/react-native';

import { STORAGE_KEYS } from '@/lib/storage/keys';
import { readRecord } from '@/lib/storage/records';

import historyRows from '../fixtures/historyVersion1.json';
import { createAppServices } from '../support/appServices';
import { pressButton, pressControl, renderApp, setAppState } from '../support/renderApp';

async function openScanner(services) {
  await renderApp(services);
  await pressButton(/QR Scan/);
}

describe('a code delivered ten times, then another', () => {
  let services;

  beforeEach(async () => {
    services = createAppServices();
    await openScanner(services);
    await screen.findByRole('button', { name: 'Torch on' });
    const { onScan } = services.scanner.Preview.mock.lastCall[0];
    await act(async () => Array.from({ length: 10 }, () => onScan('FIRST')));
    await screen.findByText('Not a link');
    await act(async () => onScan('SECOND'));
  });

  test('shows only the first code', () => {
    expect(screen.getAllByText(/FIRST|SECOND/, { includeHiddenElements: true })).toHaveLength(1);
  });

  test('counts one check', async () => {
    expect(await readRecord(services.storage, STORAGE_KEYS.usage)).toMatchObject({ count: 1 });
  });

  test('unmounts the camera', () => {
    expect(screen.UNSAFE_queryByType(services.scanner.Preview)).toBeNull();
  });
});

test('the camera starts after it is allowed in the system settings', async () => {
  const services = createAppServices({
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
  });
  services.scanner.requestPermission = async () => ({ granted: false });
  await openScanner(services);
  await pressButton('Open settings');
  await setAppState(services, 'background');
  await setAppState(services, 'active');

  expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  expect(await screen.findByRole('button', { name: 'Torch on' })).toBeOnTheScreen();
});

test('a typed link reaches its verdict', async () => {
  await renderApp();
  await pressButton(/URL Check/);
  fireEvent.changeText(await screen.findByLabelText('Link'), 'paypa1.com');
  await pressButton('Check');

  expect(await screen.findByText('Suspicious')).toBeOnTheScreen();
});

test('without a store, Premium says that purchases are unavailable', async () => {
  await renderApp();
  await pressButton('Free plan');

  expect(await screen.findByText('Purchases are not available in this build')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});

test.each([
  [/· URL/, 'Advisory provided by Google'],
  [/· QR/, 'Attic'],
  [/· SMS/, 'AI unavailable'],
])('the version 1 history row %s reopens', async (rowName, expectedText) => {
  const services = createAppServices();
  for (const [key, row] of Object.entries(historyRows)) {
    services.storage.items.set(key, JSON.stringify(row));
  }
  await renderApp(services);
  await pressControl('tab', 'History');
  await pressButton(rowName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
