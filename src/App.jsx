import { ExpoRoot } from 'expo-router';

import { ROUTES } from '@/constants/routes';
import { createLockStore } from '@/features/lock/lock.store';
import { useLifecycle } from '@/features/startup/hooks/useLifecycle';
import { useFeatureStore } from '@/hooks/useContainer';
import { AppProviders } from '@/providers/AppProviders';
import { ErrorBoundary } from '@/providers/ErrorBoundary';
import { LockGuard } from '@/providers/LockGuard';
import { SplashController } from '@/providers/SplashController';
import { StartupGuard } from '@/providers/StartupGuard';
import { routeContext } from '@/routeContext';

function AppRouter() {
  const wasLocked = useFeatureStore(createLockStore, (state) => state.lockCount > 0);
  const wasWiped = useLifecycle((state) => state.wipeCount > 0);

  // Without `location`, a remounted router opens the URL that launched the app.
  return (
    <ExpoRoot context={routeContext} location={wasLocked || wasWiped ? ROUTES.home : undefined} />
  );
}

export function App({ services }) {
  return (
    <AppProviders services={services}>
      <SplashController />
      <ErrorBoundary>
        <StartupGuard>
          <LockGuard>
            <AppRouter />
          </LockGuard>
        </StartupGuard>
      </ErrorBoundary>
    </AppProviders>
  );
}
