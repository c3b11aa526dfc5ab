import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { useLockSettings } from '@/features/lock/hooks/useLockSettings';
import { usePlan } from '@/features/plan/hooks/usePlan';
import { useServerDeletion } from '@/features/privacy/hooks/useServerDeletion';
import { useWipe } from '@/features/privacy/hooks/useWipe';
import { useAllowance } from '@/features/usage/hooks/useAllowance';
import { useFeatureStore, useServices } from '@/hooks/useContainer';
import { showErrorToast } from '@/utils/toast';

import { APPEARANCES, createAppearanceStore } from '../appearance.store';

export function useSettings() {
  const { t } = useTranslation('settings');
  const { extraSettingsSections } = useServices();
  const { appearance, setAppearance } = useFeatureStore(createAppearanceStore);

  return {
    allowance: useAllowance(),
    appearance,
    appearanceOptions: APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) })),
    extraSections: extraSettingsSections,
    lock: useLockSettings(),
    plan: usePlan(),
    serverDeletion: useServerDeletion(),
    version: Constants.expoConfig.version,
    wipe: useWipe(),
    setAppearance: (value) => setAppearance(value).catch(() => showErrorToast(t('saveFailed'))),
  };
}
