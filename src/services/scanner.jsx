import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { waitForModalDismissal } from './modalDismissal';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
const PICKER_DISMISSAL_MS = 500;

// On Android `data` is a lossy display value, and an absent field arrives as the string 'null'.
function getPayload({ raw, data }) {
  return [raw, data].find((value) => value && value !== 'null') ?? '';
}

function ScannerPreview({ isTorchOn, onScan, onError, style }) {
  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      enableTorch={isTorchOn}
      facing="back"
      onBarcodeScanned={(barcode) => onScan(getPayload(barcode))}
      onMountError={onError}
      style={style}
    />
  );
}

export const scanner = {
  Preview: ScannerPreview,
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),

  /** Resolves to the URI of a cached copy of the image, or null if the picker is dismissed. */
  async pickImage() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return canceled ? null : assets[0].uri;
  },

  async scanImage(uri) {
    const barcodes = await scanFromURLAsync(uri, SCANNER_SETTINGS.barcodeTypes);
    // Several codes open a dialog, and the picker resolves before its closing animation ends.
    if (barcodes.length > 1) await waitForModalDismissal(PICKER_DISMISSAL_MS);
    return barcodes.map(getPayload);
  },
};
