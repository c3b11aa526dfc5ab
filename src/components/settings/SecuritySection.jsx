import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ToggleRow } from '@/components/common/ToggleRow';

function BiometricsRow({ lock }) {
  const { t } = useTranslation('settings', { keyPrefix: 'security.biometrics' });
  const isUnavailable = lock.isBiometricsAvailable === false;
  const description = t(lock.lockEnabled ? 'available' : 'needsLock');
  const rowProps = {
    icon: 'user-check',
    subtitle: isUnavailable ? t('unavailable') : description,
    title: t('title'),
    tone: 'purple',
  };

  if (isUnavailable && !lock.biometricEnabled) return <ListRow {...rowProps} />;

  return (
    <ToggleRow
      disabled={!lock.lockEnabled}
      onValueChange={lock.setBiometricEnabled}
      value={lock.biometricEnabled}
      {...rowProps}
    />
  );
}

export function SecuritySection({ lock }) {
  const { t } = useTranslation('settings', { keyPrefix: 'security' });
  const pinKey = lock.lockEnabled ? 'changePin' : 'setPin';

  return (
    <RowGroup icon="shield" title={t('title')} tone="purple">
      <ToggleRow
        icon="lock"
        onValueChange={lock.setLockEnabled}
        subtitle={t('lock.subtitle')}
        title={t('lock.title')}
        tone="purple"
        value={lock.lockEnabled}
      />
      <ListRow
        icon="hash"
        onPress={lock.editPin}
        subtitle={t(`${pinKey}.subtitle`)}
        title={t(`${pinKey}.title`)}
        tone="purple"
      />
      <BiometricsRow lock={lock} />
    </RowGroup>
  );
}
