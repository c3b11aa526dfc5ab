import { useTranslation } from 'react-i18next';

import { useInstance, useServices } from '@/hooks/useContainer';
import { showErrorToast, showToast } from '@/utils/toast';

import { CLEAR_DELAY_MS, createClipboardService } from '../clipboard.service';

export function useCopyPassword() {
  const { t } = useTranslation('vault');
  const { clipboard } = useServices();
  const { copySecret } = useInstance(createClipboardService);
  const noticeKey = clipboard.canWriteInBackground ? 'copy.done' : 'copy.doneForegroundOnly';

  return async function copyPassword(password) {
    try {
      await copySecret(password);
      showToast(t(noticeKey, { seconds: CLEAR_DELAY_MS / 1000 }));
    } catch {
      showErrorToast(t('copy.failed'));
    }
  };
}
