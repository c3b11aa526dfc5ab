import { createLockStore } from '@/features/lock/lock.store';

import {
  createAppServices,
  createLockedServices,
  launchApp,
  PIN,
  suspendNextCall,
} from '../support/appServices';

const DAY_MS = 86_400_000;

let services;
let app;

// Only the wall clock moves, as on a sleeping phone.
function leaveAndReturn(durationMs) {
  services.appState.setState('background');
  jest.setSystemTime(Date.now() + durationMs);
  services.appState.setState('active');
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());

describe('with the lock on', () => {
  beforeEach(async () => {
    services = await createLockedServices();
    app = await launchApp(services);
    await app.getLock().unlockWithPin(PIN);
  });

  test.each([
    [59_000, 'unlocked'],
    [60_000, 'locked'],
    [61_000, 'locked'],
    [-DAY_MS, 'locked'],
  ])('a return after %i ms finds the app %s', (durationMs, expectedStatus) => {
    leaveAndReturn(durationMs);

    expect(app.getLock().status).toBe(expectedStatus);
  });

  test('separate short absences do not add up', () => {
    leaveAndReturn(40_000);
    leaveAndReturn(40_000);

    expect(app.getLock().status).toBe('unlocked');
  });

  test('a second background event does not restart the timeout', () => {
    services.appState.setState('background');
    jest.advanceTimersByTime(60_000);
    leaveAndReturn(0);

    expect(app.getLock().status).toBe('locked');
  });

  test('setting the clock back to within the timeout still locks', () => {
    services.appState.setState('background');
    jest.advanceTimersByTime(600_000);
    jest.setSystemTime(Date.now() - 590_000);
    services.appState.setState('active');

    expect(app.getLock().status).toBe('locked');
  });

  test('time in the inactive state does not count', () => {
    services.appState.setState('inactive');
    jest.advanceTimersByTime(600_000);
    services.appState.setState('active');

    expect(app.getLock().status).toBe('unlocked');
  });

  test('no state between leaving and locking is both unlocked and in the foreground', () => {
    const states = [];
    app.resolve(createLockStore).subscribe(({ isInBackground, status }) => {
      states.push({ isInBackground, status });
    });
    leaveAndReturn(60_000);

    expect(states).not.toContainEqual({ isInBackground: false, status: 'unlocked' });
  });

  test('a PIN check that finishes after the next lock does not unlock', async () => {
    app = await launchApp(services);
    const resumeCheck = suspendNextCall(services.crypto, 'hashSha256');
    const attempt = app.getLock().unlockWithPin(PIN);
    leaveAndReturn(60_000);
    resumeCheck();
    await attempt;

    expect(app.getLock().status).toBe('locked');
  });

  test('no prompt opens while biometrics are off', () => {
    leaveAndReturn(60_000);

    expect(services.biometrics.authenticate).not.toHaveBeenCalled();
  });
});

test('with the lock off, a long absence does not lock', async () => {
  services = createAppServices();
  app = await launchApp(services);
  leaveAndReturn(DAY_MS);

  expect(app.getLock().status).toBe('unlocked');
});

describe('with biometrics on', () => {
  let authenticate;

  async function launchWithPrompt({ promptAppState = 'inactive', durationMs = 0, isMatch }) {
    authenticate.mockImplementationOnce(async () => {
      services.appState.setState(promptAppState);
      jest.advanceTimersByTime(durationMs);
      return isMatch;
    });
    app = await launchApp(services);
    await flushPromises();
    services.appState.setState('active');
    await flushPromises();
  }

  beforeEach(async () => {
    services = await createLockedServices({ biometricEnabled: true });
    ({ authenticate } = services.biometrics);
  });

  test('a match at launch unlocks', async () => {
    await launchWithPrompt({ isMatch: true });

    expect(app.getLock().status).toBe('unlocked');
  });

  test.each([
    ['inactive', 0],
    ['background', 0],
    ['background', 90_000],
  ])(
    'a cancelled prompt that set the app state to %s for %i ms does not reopen',
    async (promptAppState, durationMs) => {
      await launchWithPrompt({ promptAppState, durationMs, isMatch: false });

      expect(authenticate).toHaveBeenCalledTimes(1);
    },
  );

  test('the PIN unlocks after a cancelled prompt', async () => {
    await launchWithPrompt({ isMatch: false });
    expect(app.getLock().status).toBe('locked');

    await app.getLock().unlockWithPin(PIN);
    expect(app.getLock().status).toBe('unlocked');
  });

  test('a prompt that throws leaves the app locked', async () => {
    authenticate.mockRejectedValue(new Error('MissingActivity'));
    app = await launchApp(services);
    await flushPromises();

    expect(app.getLock()).toMatchObject({ isPromptOpen: false, status: 'locked' });
  });

  test('the next lock prompts again', async () => {
    await launchWithPrompt({ isMatch: true });
    leaveAndReturn(60_000);

    expect(authenticate).toHaveBeenCalledTimes(2);
  });

  test('the prompt waits until the app is active', async () => {
    services.appState.setState('inactive');
    app = await launchApp(services);
    expect(authenticate).not.toHaveBeenCalled();

    services.appState.setState('active');
    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test('only one prompt is open at a time', async () => {
    authenticate.mockReturnValue(new Promise(() => {}));
    app = await launchApp(services);
    await app.getLock().unlockWithBiometrics();

    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test('an unfinished PIN reset ends after the timeout', async () => {
    await launchWithPrompt({ isMatch: false });
    authenticate.mockResolvedValueOnce(true);
    await app.getLock().startPinReset();
    expect(app.getLock().status).toBe('resettingPin');

    leaveAndReturn(60_000);
    expect(app.getLock().status).toBe('locked');
  });
});
