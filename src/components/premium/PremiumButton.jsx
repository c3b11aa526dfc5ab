import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ROUTES } from '@/constants/routes';

export function PremiumButton(buttonProps) {
  const { t } = useTranslation();
  return (
    <Button
      icon="star"
      label={t('seePremium')}
      onPress={() => router.navigate(ROUTES.premium)}
      {...buttonProps}
    />
  );
}
