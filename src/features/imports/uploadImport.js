import { ApiError } from '../../api/errors';
import limits from '../../api/limits.json';

/**
 * Sends `file` with the user's `choices` (`{ columnMapping?, hasHeader?, sheetIndex? }`), and
 * resolves to the server's ImportResult.
 */
export async function uploadImport(runtime, { file, choices, dryRun, onProgress, signal }) {
  if (file.sizeBytes > limits.importMaxBytes) {
    throw new ApiError({ status: 413, code: 'payload_too_large' });
  }
  const { api, locale, services } = runtime;
  const { language, regionCode } = locale.store.getState().settings;
  const fields = { dryRun: String(dryRun), language, phoneRegion: regionCode ?? '' };
  Object.entries(choices).forEach(([name, value]) => (fields[name] = JSON.stringify(value)));

  const { body } = await services.transfers.uploadFile({
    url: api.getUrl('/imports/clients'),
    headers: api.getAuthorizationHeaders(),
    uri: file.uri,
    name: file.name,
    mime: file.mime,
    fields,
    onProgress,
    signal,
  });
  return body;
}
