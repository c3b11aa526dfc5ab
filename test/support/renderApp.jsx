import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createAppServices } from './appServices';

/** Renders the whole app on the real routes, and resolves to its services. */
export async function renderApp(services = createAppServices()) {
  render(<App services={services} />);
  await act(async () => {});
  return services;
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
  await pressButton('Confirm');
}

export function setAppState({ appState }, state) {
  return act(async () => appState.setState(state));
}

/** Sends the app to the background and returns after `durationMs` on the wall clock. */
export async function leaveAndReturn(services, durationMs) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await setAppState(services, 'background');
  clock.mockReturnValue(Date.now() + durationMs);
  await setAppState(services, 'active');
  clock.mockRestore();
}
