import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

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
    return barcodes.map(getPayload);
  },
};
