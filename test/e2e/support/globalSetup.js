import { startPreview } from '../../support/previewServer.js';
import { exportWebBuild } from '../../support/webExport.js';

export default async function setUpServers() {
  if (process.env.E2E_APP_URL) return undefined;
  await exportWebBuild();
  const preview = await startPreview();
  process.env.E2E_APP_URL = preview.url;
  return preview.close;
}
