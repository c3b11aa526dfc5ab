import { fireEvent, screen } from '@testing-library/react-native';

import { KEYSTORE_KEYS } from '@/lib/storage/keys';

import { createLockedServices, PIN, rejectCalls } from '../support/appServices';
import { enterPin, pressButton, pressControl, renderApp } from '../support/renderApp';
import { openVault, SAMPLE_ENTRIES } from '../support/vaultServices';

const HOME_TEXT = 'Spot a scam text';

let services;

beforeEach(async () => {
  services = await createLockedServices();
  await (await openVault(services)).getState().addEntry(SAMPLE_ENTRIES[0]);
});

describe('the wipe dialog in Settings', () => {
  beforeEach(async () => {
    await renderApp(services);
    await enterPin(PIN);
    await pressControl('tab', 'Settings');
    await pressButton(/^Delete all local data/);
  });

  test('leads to Home with an empty vault', async () => {
    await pressButton('Delete');
    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();

    await pressControl('tab', 'Vault');
    expect(await screen.findByText('No saved passwords yet')).toBeOnTheScreen();
  });

  test.each([
    ['storage', 'setItem', /nothing was deleted/],
    ['files', 'removeFile', "Deleting didn't finish"],
  ])('reports a failure of %s.%s and finishes on Retry', async (serviceName, methodName, text) => {
    const fault = rejectCalls(services[serviceName], methodName);
    await pressButton('Delete');
    expect(screen.getByText(text)).toBeOnTheScreen();

    fault.mockRestore();
    await pressButton('Retry');
    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
    expect(services.files.items.size).toBe(0);
  });

  test('explains that a build without a server has no server data', async () => {
    fireEvent.press(screen.getAllByRole('button', { name: 'Request server data deletion' }).at(-1));

    expect(await screen.findByText(/uses no server/)).toBeOnTheScreen();
  });
});

test('a wipe recovers from lock settings that the keystore has lost', async () => {
  await services.keystore.removeItem(KEYSTORE_KEYS.lockSettings);
  await renderApp(services);
  await pressButton('Delete all local data');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await pressButton('Delete');

  expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
});
