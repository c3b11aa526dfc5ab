import { act, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';

import { ROUTES } from '@/constants/routes';
import { showToast } from '@/utils/toast';

import { createLockedServices, PIN, rejectCalls } from '../support/appServices';
import { enterPin, pressButton, renderApp } from '../support/renderApp';

// Every protected screen is a descendant of ExpoRoot, so its render count detects a single frame.
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  ExpoRoot: jest.fn(() => null),
}));

let services;

beforeEach(async () => {
  jest.clearAllMocks();
  services = await createLockedServices();
});

test('the router first renders after the correct PIN, at Home', async () => {
  await renderApp(services);
  expect(ExpoRoot).not.toHaveBeenCalled();

  await enterPin(PIN);
  expect(ExpoRoot.mock.lastCall[0].location).toBe(ROUTES.home);
});

test.each(Object.values(ROUTES))('opening %s while locked renders no route', async (route) => {
  await renderApp(services);
  act(() => router.navigate(route));

  expect(screen.getByText('Hookless is locked')).toBeOnTheScreen();
  expect(ExpoRoot).not.toHaveBeenCalled();
});

test('a toast is not shown while locked', async () => {
  await renderApp(services);
  act(() => showToast('Saved to your vault.'));

  expect(screen.queryByText('Saved to your vault.')).toBeNull();
});

test('slow settings keep the splash screen up and render no route', async () => {
  jest.spyOn(services.keystore, 'getItem').mockReturnValue(new Promise(() => {}));
  await renderApp(services);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(hideAsync).not.toHaveBeenCalled();
  expect(ExpoRoot).not.toHaveBeenCalled();
});

describe.each([
  ['keystore', "Can't read your lock settings"],
  ['storage', "Can't read your saved data"],
])('an unreadable %s', (serviceName, expectedTitle) => {
  let fault;

  beforeEach(async () => {
    fault = rejectCalls(services[serviceName], 'getItem');
    await renderApp(services);
  });

  test('replaces the splash screen with an explanation', () => {
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(hideAsync).toHaveBeenCalled();
  });

  test('leads through Retry to the keypad without rendering a route', async () => {
    fault.mockRestore();
    await pressButton('Retry');

    expect(screen.getByText('Hookless is locked')).toBeOnTheScreen();
    expect(ExpoRoot).not.toHaveBeenCalled();
  });
});
