import { createPlanStore } from '@/features/plan/plan.store';
import { createContainer } from '@/lib/container';

import { createTestServices } from './testServices';

export async function createPremiumContainer({
  expiresAt = '2999-01-01T00:00:00.000Z',
  ...overrides
} = {}) {
  const entitlement = { tier: 'premium', expiresAt, signedTransaction: 'signed-token' };
  const container = createContainer(
    createTestServices({
      createBilling: () => ({ getEntitlement: async () => entitlement }),
      ...overrides,
    }),
  );
  await container.resolve(createPlanStore).getState().load();
  return container;
}
