import { startServer } from '../../dev/server/startServer';
import { buildPage } from '../../viewer/build/buildPage';
import { exportPreview, servePreview } from './preview';

/** Starts the preview and the API, and passes their addresses to the workers. */
export default async function setUpServers() {
  buildPage();
  // The viewer's tests load its page directly, and need neither.
  if (process.argv.includes('--project=viewer')) return undefined;

  if (!process.env.SKIP_EXPORT) await exportPreview();
  const api = await startServer({ withWorker: true });
  const preview = await servePreview();
  process.env.E2E_API_URL = api.apiUrl;
  process.env.E2E_PREVIEW_URL = preview.url;

  return async function tearDownServers() {
    preview.stop();
    await api.stop();
  };
}
