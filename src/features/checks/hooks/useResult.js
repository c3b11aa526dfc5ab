import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WEB_RISK_CODE } from '@/constants/remoteReasons';
import { useAllowance } from '@/features/usage/hooks/useAllowance';
import { useFeatureStore, useServices } from '@/hooks/useContainer';
import { selectAdvice } from '@/lib/detection/advice';
import { showErrorToast } from '@/utils/toast';

import { createChecksStore } from '../checks.store';
import { getRemoteSource } from '../remoteCheck.service';
import { useStartCheck } from './useStartCheck';

const isFlagged = ({ verdict }) => verdict === 'suspicious' || verdict === 'dangerous';

function describeResult(result) {
  const reasonCodes = result.reasons.map((reason) => reason.code);
  const remoteSource = getRemoteSource(result);
  return {
    ...result,
    advice: selectAdvice({
      kind: result.kind,
      verdict: result.verdict,
      reasonCodes,
      organization: result.organization,
      payloadType: result.payload?.type ?? null,
      isShortener: result.link?.isShortener ?? false,
    }),
    canOpenDirectly: result.link !== null && !isFlagged(result) && !result.isFromFlaggedMessage,
    hasFlaggedPayloadLink: result.payload !== null && result.links.some(isFlagged),
    hasWebRiskMatch: reasonCodes.includes(WEB_RISK_CODE),
    isFlagged: isFlagged(result),
    isPending: result.remoteStatus === 'pending' && remoteSource !== null,
    remoteSource,
  };
}

export function useResult(resultId) {
  const { t } = useTranslation('result');
  const { browser } = useServices();
  const storedResult = useFeatureStore(createChecksStore, (state) => state.results.get(resultId));
  const discardResult = useFeatureStore(createChecksStore, (state) => state.discardResult);
  const startCheck = useStartCheck();
  const [isConfirmingOpen, setIsConfirmingOpen] = useState(false);
  const result = storedResult ? describeResult(storedResult) : null;

  // The unmasked input must not stay in memory after the screen closes or the app locks.
  useEffect(() => () => discardResult(resultId), [discardResult, resultId]);

  function openUrl(url) {
    browser.openUrl(url).catch(() => showErrorToast(t('openFailed')));
  }

  function confirmOpen() {
    setIsConfirmingOpen(false);
    openUrl(result.normalizedUrl);
  }

  function requestOpen() {
    if (result.canOpenDirectly) confirmOpen();
    else setIsConfirmingOpen(true);
  }

  async function checkLink(url) {
    const { errorMessage } = await startCheck({
      kind: 'url',
      input: url,
      isFromFlaggedMessage: result.isFlagged,
    });
    if (errorMessage) showErrorToast(errorMessage);
  }

  return {
    allowance: useAllowance(),
    isConfirmingOpen,
    result,
    cancelOpen: () => setIsConfirmingOpen(false),
    checkLink,
    confirmOpen,
    openUrl,
    requestOpen,
  };
}
