import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { goBack } from '@/utils/navigation';

export function ResultActions({ result, onOpen }) {
  const { t } = useTranslation('result');
  const isSafeLink = result.normalizedUrl !== null && result.verdict === 'safe';

  return (
    <Columns>
      <Button
        label={t('goBack')}
        onPress={goBack}
        variant={isSafeLink ? 'secondary' : 'contrast'}
      />
      {result.normalizedUrl && (
        <Button
          disabled={result.isPending}
          label={t('openAnyway')}
          onPress={onOpen}
          variant={isSafeLink ? 'contrast' : 'quiet'}
        />
      )}
    </Columns>
  );
}
