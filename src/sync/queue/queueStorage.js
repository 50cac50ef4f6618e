// Each item has its own key, so the length of the queue never affects the size of a write.

const FORMAT_VERSION = 1;
const ITEM_PREFIX = 'mutation:';

// multiSet is not atomic on iOS. The items of a batch count only once its marker is removed.
const INCOMPLETE_BATCH_PREFIX = 'incomplete-batch:';

// Far above any valid record. One value over Android's 2 MB would make the queue unreadable.
const MAX_ITEM_LENGTH = 500_000;

const getItemKey = ({ id }) => `${ITEM_PREFIX}${id}`;

function serializeItem(item) {
  const json = JSON.stringify({ version: FORMAT_VERSION, item });
  if (json.length > MAX_ITEM_LENGTH) {
    throw new Error(`Queue item has ${json.length} characters; the limit is ${MAX_ITEM_LENGTH}`);
  }
  return json;
}

function parseItem(json) {
  try {
    const { version, item } = JSON.parse(json);
    return version === FORMAT_VERSION ? item : null;
  } catch {
    return null;
  }
}

export const storeItem = (storage, item) => storage.setItem(getItemKey(item), serializeItem(item));

export const removeItems = (storage, items) => storage.multiRemove(items.map(getItemKey));

async function removeIncompleteBatches(storage, items, markerKeys) {
  if (items.length > 0) await removeItems(storage, items);
  if (markerKeys.length > 0) await storage.multiRemove(markerKeys);
}

/** Returns the stored items in queue order. An unreadable item is reported and left in storage. */
export async function readItems({ storage, storedKeys, reportError }) {
  const markerKeys = storedKeys.filter((key) => key.startsWith(INCOMPLETE_BATCH_PREFIX));
  const pairs = await storage.multiGet(storedKeys.filter((key) => key.startsWith(ITEM_PREFIX)));
  const items = [];
  const incompleteItems = [];

  for (const [key, json] of pairs) {
    const item = parseItem(json);
    if (!item) reportError(new Error(`Queue item is unreadable: ${key}`));
    else if (markerKeys.includes(INCOMPLETE_BATCH_PREFIX + item.batchId))
      incompleteItems.push(item);
    else items.push(item);
  }
  await removeIncompleteBatches(storage, incompleteItems, markerKeys).catch(reportError);
  return items.sort((left, right) => left.sequence - right.sequence);
}

/** Stores all of the items or none of them. Several items must share one `batchId`. */
export async function storeNewItems({ storage, items, reportError }) {
  const markerKeys = items.length > 1 ? [INCOMPLETE_BATCH_PREFIX + items[0].batchId] : [];
  try {
    if (markerKeys.length > 0) await storage.setItem(markerKeys[0], String(FORMAT_VERSION));
    await storage.multiSet(items.map((item) => [getItemKey(item), serializeItem(item)]));
    if (markerKeys.length > 0) await storage.multiRemove(markerKeys);
  } catch (error) {
    await removeIncompleteBatches(storage, items, markerKeys).catch(reportError);
    throw error;
  }
}
