import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Serves the decoder from the bundle; by default expo-camera fetches it from a CDN. */
export function configureQrDecoder() {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
