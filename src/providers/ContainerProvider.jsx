import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { LifecycleContext } from '@/features/startup/hooks/useLifecycle';
import { createLifecycleStore } from '@/features/startup/lifecycle.store';
import { ContainerContext } from '@/hooks/useContainer';

export function ContainerProvider({ services, children }) {
  const [lifecycleStore] = useState(() => createLifecycleStore(services));
  const { container, start, stop } = useStore(lifecycleStore);

  useEffect(() => {
    start();
    return () => {
      stop();
    };
  }, [start, stop]);

  return (
    <LifecycleContext value={lifecycleStore}>
      <ContainerContext value={container}>{children}</ContainerContext>
    </LifecycleContext>
  );
}
