import { useTranslation } from 'react-i18next';

import { LimitNotice } from '@/components/common/LimitNotice';
import { ErrorNotice, Notice } from '@/components/common/Notice';

export function ResultNotices({ result }) {
  const { t } = useTranslation('result');
  const { remoteSource, remoteStatus, serverLimit } = result;
  const isRemoteIncomplete =
    remoteSource !== null && remoteStatus !== null && remoteStatus !== 'done';

  return (
    <>
      {result.isFromFlaggedMessage && !result.isFlagged && (
        <ErrorNotice message={t('flaggedOrigin.message')} title={t('flaggedOrigin.title')} />
      )}
      {result.hasFlaggedPayloadLink && (
        <ErrorNotice
          message={t('flaggedPayloadLink.message')}
          title={t('flaggedPayloadLink.title')}
        />
      )}
      {isRemoteIncomplete && (
        <Notice
          icon="cloud-off"
          isAlert={!result.isPending}
          isBusy={result.isPending}
          message={t(`remote.messages.${remoteStatus}`)}
          title={t(`remote.${remoteSource}.${remoteStatus}`)}
        />
      )}
      {serverLimit && <LimitNotice limit={serverLimit.limit} resetAt={serverLimit.resetAt} />}
      {result.hasHistoryError && <ErrorNotice message={t('historyFailed')} />}
      {result.isMasked && (
        <Notice
          icon="eye-off"
          message={t(result.link ? 'maskedLink' : 'maskedText')}
          tone="neutral"
        />
      )}
    </>
  );
}
