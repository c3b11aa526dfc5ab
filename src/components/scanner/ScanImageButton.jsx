import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';

export function ScanImageButton({ scan: { allowance, isReadingImage, scanImage } }) {
  const { t } = useTranslation('checks');
  return (
    <Button
      disabled={allowance.isExhausted}
      icon="image"
      isBusy={isReadingImage}
      label={t('qr.scanPicture')}
      onPress={scanImage}
      variant="secondary"
    />
  );
}
