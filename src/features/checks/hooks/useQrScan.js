import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllowance } from '@/features/usage/hooks/useAllowance';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useContainer';
import { i18n } from '@/i18n';
import { loadDetection } from '@/lib/loadDetection';
import { summarizeCheck } from '@/utils/checkSummary';

import { useCameraPermission } from './useCameraPermission';
import { useDetectionPreload } from './useDetectionPreload';
import { useStartCheck } from './useStartCheck';

async function createChoices(payloads) {
  const { analyzeInput, maskSecrets } = await loadDetection();
  return payloads.map((payload) => {
    const input = maskSecrets(payload);
    const analysis = analyzeInput({ kind: 'qr', input }, i18n.t);
    // Two links in one picture often differ only in their paths.
    return { payload, preview: analysis.normalizedUrl ?? summarizeCheck({ ...analysis, input }) };
  });
}

export function useQrScan() {
  const { t } = useTranslation('checks');
  const { files, haptics, scanner, systemSettings } = useServices();
  const allowance = useAllowance();
  const permission = useCameraPermission();
  const startCheck = useStartCheck();
  const isFocused = useIsFocused();
  const appState = useAppState();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraError, setHasCameraError] = useState(false);
  const [isReadingImage, setIsReadingImage] = useState(false);
  const [payloadChoices, setPayloadChoices] = useState([]);
  const [errorMessage, setErrorMessage] = useState(null);
  const [checkedPayload, setCheckedPayload] = useState(null);
  const [isRepeatInView, setIsRepeatInView] = useState(false);
  useDetectionPreload();

  async function checkPayload(payload) {
    const outcome = await startCheck({ kind: 'qr', input: payload });
    setErrorMessage(outcome.errorMessage ?? null);
    if (outcome.resultId) {
      haptics.playImpact();
      setIsTorchOn(false);
      setCheckedPayload(payload);
      setIsRepeatInView(false);
    }
  }

  // On return from a result the same code is often still in view, and must not cost another check.
  function handleScan(payload) {
    if (payload === checkedPayload) setIsRepeatInView(true);
    else checkPayload(payload);
  }

  async function checkImage(imageUri) {
    const payloads = [...new Set(await scanner.scanImage(imageUri))];
    if (payloads.length === 0) setErrorMessage(t('qr.noCodeInPicture'));
    else if (payloads.length === 1) await checkPayload(payloads[0]);
    else setPayloadChoices(await createChoices(payloads));
  }

  async function scanImage() {
    setErrorMessage(null);
    setIsReadingImage(true);
    try {
      const imageUri = await scanner.pickImage();
      if (imageUri) await checkImage(imageUri);
    } catch {
      setErrorMessage(t('qr.unreadablePicture'));
    }
    // The picker's copy may show a secret. If removal fails, the next scan or a wipe removes it.
    await Promise.allSettled([files.clearImageCache()]);
    setIsReadingImage(false);
  }

  function choosePayload(payload) {
    setPayloadChoices([]);
    checkPayload(payload);
  }

  return {
    allowance,
    cameraStatus: hasCameraError ? 'unavailable' : permission,
    errorMessage,
    isCameraOn:
      isFocused && appState !== 'background' && !isReadingImage && payloadChoices.length === 0,
    isReadingImage,
    isRepeatInView,
    isTorchOn,
    payloadChoices,
    Preview: scanner.Preview,
    checkAgain: () => checkPayload(checkedPayload),
    choosePayload,
    dismissChoices: () => setPayloadChoices([]),
    handleCameraError: () => setHasCameraError(true),
    handleScan,
    openSettings: () =>
      systemSettings.openAppSettings().catch(() => setErrorMessage(t('qr.settingsFailed'))),
    scanImage,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
  };
}
