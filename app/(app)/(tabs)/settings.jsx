import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { DataSection } from '@/components/settings/DataSection';
import { PlanSection } from '@/components/settings/PlanSection';
import { SecuritySection } from '@/components/settings/SecuritySection';
import { useSettings } from '@/features/settings/hooks/useSettings';

export default function SettingsRoute() {
  const { t } = useTranslation('settings');
  const settings = useSettings();

  return (
    <Screen isTab title={t('common:tabs.settings')}>
      <SecuritySection lock={settings.lock} />
      <PlanSection allowance={settings.allowance} plan={settings.plan} />
      <AppearanceSection
        onChange={settings.setAppearance}
        options={settings.appearanceOptions}
        value={settings.appearance}
      />
      <DataSection serverDeletion={settings.serverDeletion} wipe={settings.wipe} />
      {settings.extraSections.map((ExtraSection, index) => (
        <ExtraSection key={index} />
      ))}
      <AppText align="center" color="textTertiary" variant="caption">
        {t('version', { version: settings.version })}
      </AppText>
    </Screen>
  );
}
