import { ApiError } from '../../api/errors';
import { createDependencyTracker, listReferencedRecords } from '../queue/dependencies';
import { buildRequestBody } from '../queue/mutationFields';

// Several items that fail for the first time point to the server, not to those items.
const MAX_NEW_FAILURES = 3;

const isRetryable = ({ status }) => status === 408 || status === 429 || status >= 500;

// A correction can point an item at a record whose create is later in the queue.
const referencesUnsentRecord = (queue, item) =>
  listReferencedRecords(item).some(({ type, id }) =>
    queue.listRecordItems(type, id).some(({ action }) => action === 'create'),
  );

async function sendItem(api, { cache, queue, signal }, item) {
  const { action, type, recordId, idempotencyKey } = item;
  const path = `/records/${type}/{id}`;
  const options = {
    params: { path: { id: recordId } },
    headers: { 'Idempotency-Key': idempotencyKey },
    signal,
  };

  if (action === 'delete') {
    await api.request('DELETE', path, options);
    await cache.deleteRecord(type, recordId);
  } else {
    const record = await api.request('PUT', path, { ...options, body: buildRequestBody(item) });
    await cache.putRecord(type, record, 'local');
  }
  // An item that was corrected during the request still has to be sent.
  await queue.remove(() => {
    const currentItem = queue.getItem(item.id);
    return currentItem?.idempotencyKey === idempotencyKey ? [currentItem] : [];
  });
}

function recordFailure(queue, item, error) {
  const { status, code, fields } = error;
  return queue.update(item.id, ({ idempotencyKey, attemptCount }) => {
    if (idempotencyKey !== item.idempotencyKey) return null;
    const state = isRetryable(error) ? 'pending' : 'rejected';
    return { state, error: { status, code, fields }, attemptCount: attemptCount + 1 };
  });
}

async function pushOnce(api, account) {
  const { queue } = account;
  const tracker = createDependencyTracker();
  const result = { sentCount: 0, hasDeferredItems: false, retryableError: null };
  let newFailureCount = 0;

  for (const { id } of queue.getItems()) {
    const item = queue.getItem(id);
    if (!item) continue;
    if (item.state === 'rejected' || tracker.mustWait(item)) {
      tracker.block(item);
      continue;
    }
    if (referencesUnsentRecord(queue, item)) {
      result.hasDeferredItems = true;
      tracker.block(item);
      continue;
    }

    try {
      await sendItem(api, account, item);
      result.sentCount += 1;
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === 401) throw error;
      await recordFailure(queue, item, error);
      tracker.block(item);
      if (!isRetryable(error)) continue;

      result.retryableError = error;
      if (item.attemptCount === 0) newFailureCount += 1;
      if (error.status === 429 || newFailureCount >= MAX_NEW_FAILURES) throw error;
    }
  }
  return result;
}

/** Sends the queue in order. Rejects if anything that the server has not rejected is left. */
export async function pushQueue(api, account) {
  let result;
  do {
    result = await pushOnce(api, account);
  } while (result.hasDeferredItems && result.sentCount > 0);
  if (result.retryableError) throw result.retryableError;
}
