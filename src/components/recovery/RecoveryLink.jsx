import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ROUTES } from '@/constants/routes';

export function RecoveryLink() {
  const { t } = useTranslation('recovery');
  return (
    <RowGroup>
      <ListRow
        icon="life-buoy"
        onPress={() => router.navigate(ROUTES.recovery)}
        subtitle={t('summary')}
        title={t('title')}
        tone="blue"
      />
    </RowGroup>
  );
}
