import * as fc from 'fast-check';

import {
  createLockedServices,
  launchApp,
  PIN,
  rejectCalls,
  suspendNextCall,
  WRONG_PIN,
} from '../support/appServices';

const SEED = 20270108;
const DAY_MS = 86_400_000;

async function enterWrongPins(app, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await app.getLock().unlockWithPin(WRONG_PIN);
  }
}

let services;
let app;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createLockedServices();
  app = await launchApp(services);
});

test('lockouts of 30, 60 and 120 s occur with a restart after each wrong PIN', async () => {
  const lockoutSeconds = [];
  for (let index = 0; index < 15; index += 1) {
    await app.getLock().unlockWithPin(WRONG_PIN);
    app = await launchApp(services);
    lockoutSeconds.push(app.getLock().lockoutSeconds);
    jest.advanceTimersByTime(app.getLock().lockoutSeconds * 1000);
  }

  expect(lockoutSeconds).toEqual([0, 0, 0, 0, 30, 0, 0, 0, 0, 60, 0, 0, 0, 0, 120]);
});

test('three wrong PINs, a restart and two more start a lockout that survives a restart', async () => {
  await enterWrongPins(app, 3);
  await enterWrongPins(await launchApp(services), 2);

  expect((await launchApp(services)).getLock().lockoutSeconds).toBe(30);
});

test.each([
  [29_999, 'locked'],
  [30_000, 'unlocked'],
])('the correct PIN %i ms into a lockout leaves the app %s', async (elapsedMs, expectedStatus) => {
  await enterWrongPins(app, 5);
  jest.advanceTimersByTime(elapsedMs);
  await app.getLock().unlockWithPin(PIN);

  expect(app.getLock().status).toBe(expectedStatus);
});

test('a correct fifth attempt leaves no lockout in storage', async () => {
  await enterWrongPins(app, 4);
  await app.getLock().unlockWithPin(PIN);

  expect((await launchApp(services)).getLock().settings).toMatchObject({
    failedPinCount: 0,
    lockoutUntil: null,
  });
});

test('concurrent attempts stop at the lockout', async () => {
  const pins = [...Array(9).fill(WRONG_PIN), PIN];
  await Promise.all(pins.map((pin) => app.getLock().unlockWithPin(pin)));

  expect(app.getLock()).toMatchObject({ status: 'locked', settings: { failedPinCount: 5 } });
});

test('an attempt counts when the app is killed before the comparison', async () => {
  suspendNextCall(services.crypto, 'hashSha256');
  app.getLock().unlockWithPin(WRONG_PIN);
  await jest.advanceTimersByTimeAsync(0);

  expect((await launchApp(services)).getLock().settings.failedPinCount).toBe(1);
});

test('an attempt that cannot be stored is not compared', async () => {
  rejectCalls(services.keystore, 'setItem');

  await expect(app.getLock().unlockWithPin(PIN)).rejects.toThrow('setItem failed');
  expect(app.getLock().status).toBe('locked');
});

test('a clock set back a day does not lengthen a lockout', async () => {
  await enterWrongPins(app, 5);
  jest.setSystemTime(Date.now() - DAY_MS);
  app = await launchApp(services);
  expect(app.getLock().lockoutSeconds).toBe(30);

  jest.advanceTimersByTime(30_000);
  expect(await app.getLock().unlockWithPin(PIN)).toBe(true);
});

test('restarts never change the outcome of a sequence of attempts', async () => {
  async function runAttempts(attempts) {
    const lockedServices = await createLockedServices();
    let currentApp = await launchApp(lockedServices);
    const outcomes = [];
    for (const { pin, delayMs, shouldRestart } of attempts) {
      jest.advanceTimersByTime(delayMs);
      if (shouldRestart) currentApp = await launchApp(lockedServices);
      const isAccepted = await currentApp.getLock().verifyPin(pin);
      outcomes.push({ isAccepted, lockoutSeconds: currentApp.getLock().lockoutSeconds });
    }
    return outcomes;
  }

  const attempt = fc.record({
    pin: fc.oneof({ arbitrary: fc.constant(WRONG_PIN), weight: 9 }, fc.constant(PIN)),
    delayMs: fc.nat(40_000),
    shouldRestart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(attempt, { minLength: 15, maxLength: 40 }), async (attempts) => {
      const withoutRestarts = attempts.map((step) => ({ ...step, shouldRestart: false }));
      expect(await runAttempts(attempts)).toEqual(await runAttempts(withoutRestarts));
    }),
    { numRuns: 40, seed: SEED },
  );
});
