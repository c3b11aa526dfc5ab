import { useEffect, useState } from 'react';

import { createPlanStore } from '@/features/plan/plan.store';
import { createAppearanceStore } from '@/features/settings/appearance.store';
import { createUsageStore } from '@/features/usage/usage.store';
import { ContainerContext } from '@/hooks/useContainer';
import { createContainer } from '@/lib/container';

const STARTUP_STORES = [createAppearanceStore, createPlanStore, createUsageStore];

async function startContainer(services) {
  const container = createContainer(services);
  // An unreadable value leaves its store at the default, so the tools still open.
  await Promise.allSettled(
    STARTUP_STORES.map((factory) => container.resolve(factory).getState().load()),
  );
  return container;
}

export function ContainerProvider({ services, children }) {
  const [container, setContainer] = useState(null);

  useEffect(() => {
    startContainer(services).then(setContainer);
  }, [services]);

  return container && <ContainerContext value={container}>{children}</ContainerContext>;
}
