import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';

const FRAME_SIZE = 480;
const QUIET_ZONE_MODULES = 6;
const [BLACK, NEUTRAL_CHROMA, WHITE] = [16, 128, 235];

function createLumaPlane(payload) {
  const { modules } = QRCode.create(payload);
  const scale = Math.floor(FRAME_SIZE / (modules.size + 2 * QUIET_ZONE_MODULES));
  const offset = QUIET_ZONE_MODULES * scale;
  const plane = Buffer.alloc(FRAME_SIZE * FRAME_SIZE, WHITE);

  for (let y = 0; y < modules.size * scale; y += 1) {
    for (let x = 0; x < modules.size * scale; x += 1) {
      const isDark = modules.get(Math.floor(y / scale), Math.floor(x / scale));
      if (isDark) plane[(y + offset) * FRAME_SIZE + x + offset] = BLACK;
    }
  }
  return plane;
}

/** Writes a video of `payload` as a QR code, and returns the flags that make it Chromium's camera. */
export async function createFakeCameraArgs(payload, videoPath) {
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chromaPlanes = Buffer.alloc((FRAME_SIZE * FRAME_SIZE) / 2, NEUTRAL_CHROMA);
  await writeFile(
    videoPath,
    Buffer.concat([Buffer.from(header), createLumaPlane(payload), chromaPlanes]),
  );
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`];
}

/** Returns a PNG file, in the form that Playwright uploads, with one QR code per payload. */
export async function createQrImageFile(browser, payloads) {
  const dataUrls = await Promise.all(
    payloads.map((payload) => QRCode.toDataURL(payload, { scale: 8 })),
  );
  const page = await browser.newPage({ viewport: { width: 800, height: 400 } });
  await page.setContent(dataUrls.map((dataUrl) => `<img src="${dataUrl}">`).join(''));
  const buffer = await page.screenshot();
  await page.close();
  return { name: 'codes.png', mimeType: 'image/png', buffer };
}
