import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';

/** Shown for a password that was copied but not saved. `isReplaced` once another is on screen. */
export function SaveReminder({ isReplaced, onRestore }) {
  const { t } = useTranslation('generator');

  return (
    <Notice isAlert message={t(isReplaced ? 'copiedReplaced' : 'saveReminder')}>
      {isReplaced && (
        <Button
          icon="rotate-ccw"
          isSmall
          label={t('restoreCopied')}
          onPress={onRestore}
          variant="secondary"
        />
      )}
    </Notice>
  );
}
