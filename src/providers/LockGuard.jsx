import { Fragment } from 'react';

import { LockScreen } from '@/components/lock/LockScreen';
import { PrivacyCover, PrivacyCoverContext } from '@/components/lock/PrivacyCover';
import { useLockProtection } from '@/features/lock/hooks/useLockProtection';
import { useLockScreen } from '@/features/lock/hooks/useLockScreen';
import { createLockStore } from '@/features/lock/lock.store';
import { useFeatureStore } from '@/hooks/useContainer';

function ConnectedLockScreen() {
  return <LockScreen lockScreen={useLockScreen()} />;
}

/** Mounts `children` only while the app is unlocked. Each lock discards all component state. */
export function LockGuard({ children }) {
  const isUnlocked = useFeatureStore(createLockStore, (state) => state.status === 'unlocked');
  const lockCount = useFeatureStore(createLockStore, (state) => state.lockCount);
  const isCovered = useLockProtection();

  return (
    <PrivacyCoverContext value={isCovered && isUnlocked}>
      <Fragment key={lockCount}>{isUnlocked ? children : <ConnectedLockScreen />}</Fragment>
      <PrivacyCover />
    </PrivacyCoverContext>
  );
}
