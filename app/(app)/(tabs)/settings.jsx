import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { useServices } from '@/hooks/useContainer';

export default function SettingsRoute() {
  const { t } = useTranslation('settings');
  const { extraSettingsSections } = useServices();

  return (
    <Screen isTab title={t('common:tabs.settings')}>
      {extraSettingsSections.map((ExtraSection, index) => (
        <ExtraSection key={index} />
      ))}
    </Screen>
  );
}
