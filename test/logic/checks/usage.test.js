import { createUsageStore } from '@/features/usage/usage.store';
import { createContainer } from '@/lib/container';

import { createPremiumContainer } from '../../support/premiumServices';
import { createTestServices } from '../../support/testServices';

function countAdmittedChecks(container, attemptCount) {
  const { consumeCheck } = container.resolve(createUsageStore).getState();
  return Array.from({ length: attemptCount }, consumeCheck).filter(Boolean).length;
}

async function restartContainer({ services }) {
  const container = createContainer(services);
  await container.resolve(createUsageStore).getState().load();
  return container;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 59) }));
afterEach(() => jest.useRealTimers());

test('the free plan admits 10 checks', () => {
  expect(countAdmittedChecks(createContainer(createTestServices()), 20)).toBe(10);
});

test('premium admits 100 checks', async () => {
  expect(countAdmittedChecks(await createPremiumContainer(), 200)).toBe(100);
});

test('the free limit applies from the moment premium expires', async () => {
  const container = await createPremiumContainer({
    expiresAt: new Date(Date.now() + 1000).toISOString(),
  });
  jest.advanceTimersByTime(1000);

  expect(countAdmittedChecks(container, 20)).toBe(10);
});

test('a restart keeps the count', async () => {
  const container = createContainer(createTestServices());
  countAdmittedChecks(container, 7);

  expect(countAdmittedChecks(await restartContainer(container), 20)).toBe(3);
});

test('local midnight resets the count', () => {
  const container = createContainer(createTestServices());
  countAdmittedChecks(container, 10);
  jest.advanceTimersByTime(60_000);

  expect(countAdmittedChecks(container, 20)).toBe(10);
});

test('a refund frees one check', () => {
  const container = createContainer(createTestServices());
  countAdmittedChecks(container, 10);
  container.resolve(createUsageStore).getState().refundCheck('2027-03-10');

  expect(countAdmittedChecks(container, 20)).toBe(1);
});

test('a failing storage write neither blocks checks nor lifts the limit', () => {
  const services = createTestServices();
  services.storage.setItem = () => Promise.reject(new Error('ENOSPC'));

  expect(countAdmittedChecks(createContainer(services), 20)).toBe(10);
});
