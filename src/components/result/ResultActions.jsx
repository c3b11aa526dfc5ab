import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { goBack } from '@/utils/navigation';

export function ResultActions({ result, onOpen }) {
  const { t } = useTranslation('result');
  const { canOpenDirectly } = result;

  return (
    <Columns>
      <Button
        label={t('goBack')}
        onPress={goBack}
        variant={canOpenDirectly ? 'secondary' : 'contrast'}
      />
      {result.normalizedUrl && (
        <Button
          disabled={result.isPending}
          label={t('openAnyway')}
          onPress={onOpen}
          variant={canOpenDirectly ? 'contrast' : 'quiet'}
        />
      )}
    </Columns>
  );
}
