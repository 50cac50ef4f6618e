import { countPageRecords } from '../cache/syncPages';

// A full page is over a megabyte of JSON.
const PAGE_TIMEOUT_MS = 90_000;

const buildCompletedState = ({ cursor }) => ({
  cursor,
  hasDownloaded: true,
  lastSyncedAt: new Date().toISOString(),
});

async function forEachPage({ api, signal, since }, handlePage) {
  let page = { cursor: since };
  do {
    page = await api.request('GET', '/sync', {
      params: { query: { since: page.cursor ?? undefined } },
      timeoutMs: PAGE_TIMEOUT_MS,
      signal,
    });
    await handlePage(page);
  } while (page.hasMore);
}

function pullIntoCache(api, { cache, signal }, onProgress) {
  const { cursor, hasDownloaded } = cache.getSyncState();
  let downloadedCount = 0;

  return forEachPage({ api, signal, since: cursor }, async (page) => {
    const syncState = page.hasMore ? { cursor: page.cursor } : buildCompletedState(page);
    await cache.applyPage(page, hasDownloaded ? 'remote' : 'download', syncState);
    downloadedCount += countPageRecords(page);
    if (!hasDownloaded) onProgress(downloadedCount);
  });
}

/** The old records stay readable until the last page has arrived. */
async function replaceCache(api, { cache, signal }, onProgress) {
  const pages = [];
  let downloadedCount = 0;

  await forEachPage({ api, signal, since: null }, (page) => {
    pages.push(page);
    downloadedCount += countPageRecords(page);
    onProgress(downloadedCount);
  });
  await cache.replaceAll(pages, buildCompletedState(pages[pages.length - 1]));
}

/** Brings the cache up to date. onProgress receives the record count of a full download. */
export async function pullChanges(api, account, onProgress) {
  let isCursorInvalid = false;
  try {
    await pullIntoCache(api, account, onProgress);
  } catch (error) {
    if (error.code !== 'cursor_invalid') throw error;
    isCursorInvalid = true;
  }

  if (isCursorInvalid || account.cache.getSyncState().isCorrupt) {
    await replaceCache(api, account, onProgress);
  }
  await account.cache.compact();
}
