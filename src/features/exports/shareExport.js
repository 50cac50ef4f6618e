/** Excel splits a CSV file at semicolons wherever the decimal separator is a comma. */
function getCsvFormat(formatters) {
  return formatters.formatNumber(0.5).includes(',') ? 'semicolon' : 'comma';
}

/**
 * Pushes the queue, downloads `path` in the phone's regional format, and opens the share sheet.
 * Resolves to `{ unsentCount }`: the queued changes that the file lacks.
 */
export async function shareExport(runtime, { path, query, name, mime, expectedBytes, onProgress }) {
  const { api, sync, mutations, locale, services } = runtime;
  const { settings, formatters } = locale.store.getState();
  const parameters = new URLSearchParams({
    ...query,
    csvFormat: getCsvFormat(formatters),
    timeZone: settings.timeZone,
  });
  const downloadPath = `temporary/${services.createId()}`;

  await sync.run();
  const unsentCount = mutations.store.getState().items.length;
  try {
    await services.transfers.downloadFile({
      url: api.getUrl(`${path}?${parameters}`),
      headers: api.getAuthorizationHeaders(),
      path: downloadPath,
      expectedBytes,
      onProgress,
    });
    await services.sharing.shareFile({ uri: services.files.getUri(downloadPath), name, mime });
  } finally {
    // shareFile keeps a copy of its own for the receiving app.
    await services.files.deletePath(downloadPath);
  }
  return { unsentCount };
}
