import { startHarnessServer } from '../../scripts/support/harness-server';
import { startPreviewServer } from '../../scripts/support/preview-server';

async function loadDemoData(apiUrl: string): Promise<void> {
  const response = await fetch(`${apiUrl}/harness/demo`, { method: 'POST' });
  if (!response.ok) {
    throw new Error(
      `Loading the demo data failed with status ${response.status}`,
    );
  }
}

/** Starts the API with the demo data and the preview. Returns the teardown. */
export default async function startServers() {
  const api = await startHarnessServer();
  const [preview] = await Promise.all([
    startPreviewServer(api.url),
    loadDemoData(api.url),
  ]);
  process.env.API_URL = api.url;
  process.env.PREVIEW_URL = preview.url;
  return async () => {
    preview.stop();
    await api.stop();
  };
}
