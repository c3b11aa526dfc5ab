import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';

export function BreachButton({ breach: { allowance, result }, ...buttonProps }) {
  const { t } = useTranslation('breach');
  return (
    <Button
      disabled={allowance.isExhausted}
      icon="shield"
      isBusy={result?.status === 'pending'}
      label={t('check')}
      {...buttonProps}
    />
  );
}
