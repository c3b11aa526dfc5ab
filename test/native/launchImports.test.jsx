import { screen } from '@testing-library/react-native';

import { createLockedServices, PIN } from '../support/appServices';
import { enterPin, renderApp } from '../support/renderApp';

function mockForbiddenModule(moduleName) {
  throw new Error(`${moduleName} was imported on the launch path`);
}

jest.mock('@/lib/detection', () => mockForbiddenModule('@/lib/detection'));
jest.mock('@tanstack/react-query', () => mockForbiddenModule('@tanstack/react-query'));
jest.mock('axios', () => mockForbiddenModule('axios'));
jest.mock('react-hook-form', () => mockForbiddenModule('react-hook-form'));
jest.mock('yup', () => mockForbiddenModule('yup'));

test('the keypad and Home render without the form, network and detection modules', async () => {
  await renderApp(await createLockedServices());
  await enterPin(PIN);

  expect(screen.getByText('Spot a scam text')).toBeOnTheScreen();
});
