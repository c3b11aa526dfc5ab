import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';

export function CopyButton({ onPress, variant = 'secondary' }) {
  const { t } = useTranslation('vault');
  return (
    <Button icon="copy" isSmall label={t('copy.action')} onPress={onPress} variant={variant} />
  );
}

export function RevealButton({ isRevealed, onPress }) {
  const { t } = useTranslation('vault');
  return (
    <Button
      icon={isRevealed ? 'eye-off' : 'eye'}
      isSmall
      label={t(isRevealed ? 'hide' : 'reveal')}
      onPress={onPress}
      variant="secondary"
    />
  );
}
