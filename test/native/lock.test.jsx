import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { ROUTES } from '@/constants/routes';

import { createLockedServices, PIN, rejectCalls, WRONG_PIN } from '../support/appServices';
import {
  enterPin,
  leaveAndReturn,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from '../support/renderApp';
import { openVault } from '../support/vaultServices';

const HOME_TEXT = 'Spot a scam text';
const LOCKED_TEXT = 'Hookless is locked';

function queryMountedText(text) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

let services;

beforeEach(async () => {
  services = await createLockedServices();
});

test('with the lock off, the app opens at Home', async () => {
  await renderApp();

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

test('a wrong PIN is announced', async () => {
  await renderApp(services);
  await enterPin(WRONG_PIN);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Wrong PIN. 4 tries left before a wait.',
  );
});

test('an attempt that cannot be stored shows an error', async () => {
  await renderApp(services);
  rejectCalls(services.keystore, 'setItem');
  await enterPin(PIN);

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be checked/);
});

test('a new PIN that cannot be stored shows an error', async () => {
  const { keystore } = await renderApp();
  await pressControl('tab', 'Settings');
  await pressButton(/^Set PIN/);
  rejectCalls(keystore, 'setItem');
  await enterPin(PIN);
  await enterPin(PIN);

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
});

describe('after unlocking', () => {
  beforeEach(async () => {
    const vaultStore = await openVault(services);
    await vaultStore.getState().addEntry({ label: 'Mail', password: 'secretword' });
    await renderApp(services);
    await enterPin(PIN);
  });

  test('Home is open', () => {
    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
  });

  test('the app-switcher snapshot is blocked', () => {
    expect(services.screenCapture.block).toHaveBeenCalledTimes(1);
    expect(services.screenCapture.unblock).not.toHaveBeenCalled();
  });

  test('the screen is covered in the background', async () => {
    await setAppState(services, 'background');

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });

  test('an open dialog has its own cover in the background', async () => {
    await pressControl('tab', 'Settings');
    await pressButton(/^Delete all local data/);
    await setAppState(services, 'background');

    expect(screen.getAllByTestId('privacy-cover')).toHaveLength(2);
  });

  test('a short absence returns to the same screen, uncovered', async () => {
    await pressControl('tab', 'Settings');
    await leaveAndReturn(services, 59_000);

    expect(screen.getByText('App lock')).toBeOnTheScreen();
    expect(screen.queryByTestId('privacy-cover')).toBeNull();
  });

  test('a second unlock opens Home, not the previous screen', async () => {
    await pressControl('tab', 'Settings');
    await pressButton(/^Privacy statement/);
    await leaveAndReturn(services, 60_000);
    await enterPin(PIN);

    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('locking unmounts a revealed password', async () => {
    await pressControl('tab', 'Vault');
    await pressButton(/^Mail/);
    await pressButton('Reveal');
    await screen.findByText('secretword');
    await leaveAndReturn(services, 60_000);

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
    expect(queryMountedText(/secretword|Mail/)).toBeNull();
  });

  test('locking unmounts an open dialog', async () => {
    await pressControl('tab', 'Settings');
    await pressButton(/^Delete all local data/);
    expect(queryMountedText('Delete all local data?')).not.toBeNull();

    await leaveAndReturn(services, 60_000);
    expect(queryMountedText('Delete all local data?')).toBeNull();
  });

  test('locking unmounts the camera', async () => {
    await pressButton(/^QR Scan/);
    expect(screen.UNSAFE_queryByType(services.scanner.Preview)).not.toBeNull();

    await leaveAndReturn(services, 60_000);
    expect(screen.UNSAFE_queryByType(services.scanner.Preview)).toBeNull();
  });

  test('a navigation by work that finishes while locked waits for the PIN', async () => {
    await leaveAndReturn(services, 60_000);
    act(() => router.push(ROUTES.privacy));
    expect(queryMountedText('Your data is never sold')).toBeNull();

    await enterPin(PIN);
    expect(screen.getByText('Your data is never sold')).toBeOnTheScreen();
  });

  test('Retry after a render error does not bypass the lock', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    services.scanner.Preview.mockImplementation(() => {
      throw new Error('Preview failed to render');
    });
    await pressButton(/^QR Scan/);
    await leaveAndReturn(services, 60_000);
    await pressButton('Retry');
    consoleError.mockRestore();

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });
});
