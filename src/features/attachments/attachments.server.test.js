import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildContract } from '../../../dev/testing/buildRecords';
import { createFilePhone } from '../../../dev/testing/createFilePhone';
import limits from '../../api/limits.json';
import { FileTooLargeError } from './FileTooLargeError';

const directory = mkdtempSync(join(tmpdir(), 'cartera-files-'));
let phone;

beforeEach(async () => {
  phone = await createFilePhone(directory);
});

afterAll(() => rmSync(directory, { recursive: true, force: true }));

const failWithNetworkError = () => Promise.reject(new TypeError('Network request failed'));
const respondWith = (status) => async () => new Response('{}', { status });
const createContract = () => phone.mutations.createRecord('contracts', buildContract());

/** Makes the next transfer hang until it is aborted, and resolves once it has started. */
function stallNextTransfer() {
  return new Promise((onStart) => {
    phone.transferFetch.mockImplementationOnce((url, { signal }) => {
      onStart();
      return new Promise((_, reject) => signal.addEventListener('abort', reject));
    });
  });
}

function waitForState(store, isExpected) {
  return new Promise((resolve) => {
    const checkState = () => isExpected(store.getState()) && resolve();
    store.subscribe(checkState);
    checkState();
  });
}

const waitForEmptyQueue = () =>
  waitForState(phone.attachments.stores.pendingFiles, ({ items }) => items.length === 0);
const waitForFailure = (id) =>
  waitForState(phone.attachments.stores.uploads, (uploads) => uploads[id]?.status === 'failed');

async function queueFile(contractId) {
  const id = await phone.importFile({}, { isDraft: true });
  await phone.attachments.addToContract(contractId, [id]);
  return id;
}

async function fetchAttachmentIds() {
  await phone.sync.run();
  return (await phone.api.request('GET', '/sync')).records.contracts[0].attachmentIds;
}

async function receiveTeammateFile(fields) {
  const teammate = await createFilePhone(directory, { teammateOf: phone });
  const { id } = await teammate.attachments.uploadFile(await teammate.importFile(fields));
  await phone.sync.run();
  return id;
}

describe('imported files', () => {
  test('refuses a file over the size limit without copying it', async () => {
    const result = phone.importFile({ sizeBytes: limits.attachmentMaxBytes + 1 });

    await expect(result).rejects.toThrow(FileTooLargeError);
    expect(await phone.files.listFiles('uploads')).toEqual([]);
  });

  test('keeps a file across a restart', async () => {
    const id = await phone.importFile({ content: 'terms' });

    await phone.restart();

    expect(await phone.readText(await phone.attachments.fetchFile(id))).toBe('terms');
  });

  test('deletes the drafts of an unsaved form at the next launch', async () => {
    await phone.importFile({}, { isDraft: true });

    await phone.restart();

    expect(await phone.files.listFiles('uploads')).toEqual([]);
  });

  test('serves an uploaded file from its local copy', async () => {
    const id = await phone.importFile({ content: 'terms' });
    await phone.attachments.uploadFile(id);

    expect(await phone.readText(await phone.attachments.fetchFile(id))).toBe('terms');
    expect(phone.transferFetch).toHaveBeenCalledTimes(1);
  });

  test('keeps the URI of a file readable when its upload ends', async () => {
    const id = await phone.importFile({ content: 'terms' });
    const uri = await phone.attachments.fetchFile(id);

    await phone.attachments.uploadFile(id);

    expect(await phone.attachments.fetchFile(id)).toBe(uri);
    expect(await phone.readText(uri)).toBe('terms');
  });

  test('moves an uploaded file to the cache at the next launch', async () => {
    const id = await phone.importFile({ content: 'terms' });
    await phone.attachments.uploadFile(id);

    await phone.restart({ isOnline: false });

    expect(await phone.readText(await phone.attachments.fetchFile(id))).toBe('terms');
    expect(await phone.files.listFiles('uploads')).toEqual([]);
  });

  test("keeps the file when a captive portal's page answers the upload", async () => {
    const id = await phone.importFile();
    phone.transferFetch.mockImplementationOnce(async () => new Response('<html>Log in</html>'));

    await expect(phone.attachments.uploadFile(id)).rejects.toThrow('not the uploaded attachment');
    expect(phone.attachments.isPending(id)).toBe(true);
  });
});

describe('contract uploads', () => {
  test('retries after the next sync when the connection failed', async () => {
    phone.transferFetch.mockImplementationOnce(failWithNetworkError);
    const id = await queueFile(await createContract());
    await waitForFailure(id);

    await phone.sync.run();
    await waitForEmptyQueue();

    expect(await fetchAttachmentIds()).toEqual([id]);
  });

  test('sends the bytes once when only the response was lost', async () => {
    phone.transferFetch.mockImplementationOnce((...request) =>
      fetch(...request).then(failWithNetworkError),
    );
    const id = await queueFile(await createContract());
    await waitForFailure(id);

    await phone.sync.run();
    await waitForEmptyQueue();

    expect(await fetchAttachmentIds()).toEqual([id]);
    expect(phone.transferFetch).toHaveBeenCalledTimes(1);
  });

  test('goes on with the next file after a refused one', async () => {
    const contractId = await createContract();
    phone.transferFetch.mockImplementationOnce(respondWith(507));
    await waitForFailure(await queueFile(contractId));

    const nextId = await queueFile(contractId);
    await waitForState(phone.attachments.stores.cache, ({ entries }) => entries.has(nextId));

    expect(await fetchAttachmentIds()).toEqual([nextId]);
  });

  test('syncs other edits while an upload is running', async () => {
    const transferStart = stallNextTransfer();
    await queueFile(await createContract());
    await transferStart;

    await phone.sync.run();

    expect(phone.mutations.store.getState().items).toEqual([]);
  });

  test('aborts the upload of a removed file and deletes its copy', async () => {
    const contractId = await createContract();
    const transferStart = stallNextTransfer();
    const id = await queueFile(contractId);
    await transferStart;

    await phone.attachments.removeFromContract(contractId, id);

    expect(await phone.files.listFiles('uploads')).toEqual([]);
    expect(await fetchAttachmentIds()).toEqual([]);
  });

  test('drops the waiting files of a deleted contract', async () => {
    const contractId = await createContract();
    phone.transferFetch.mockImplementation(failWithNetworkError);
    await waitForFailure(await queueFile(contractId));

    await phone.mutations.deleteRecord('contracts', contractId);
    await phone.sync.run();
    await waitForEmptyQueue();

    expect(phone.session.countUnsentChanges()).toBe(0);
  });

  test('keeps a file while the creation of its contract is rejected', async () => {
    const contractId = await phone.mutations.createRecord(
      'contracts',
      buildContract({ title: '' }),
    );
    phone.transferFetch.mockImplementationOnce(failWithNetworkError);
    const id = await queueFile(contractId);
    await waitForFailure(id);
    await phone.sync.run();

    const [rejectedItem] = phone.mutations.store.getState().items;
    await phone.mutations.correct(rejectedItem.id, { title: 'Retainer' });
    await phone.sync.run();
    await waitForEmptyQueue();

    expect(await fetchAttachmentIds()).toEqual([id]);
  });

  test('counts a waiting file as an unsent change', async () => {
    const contractId = await createContract();
    await phone.sync.run();
    phone.transferFetch.mockImplementation(failWithNetworkError);

    await waitForFailure(await queueFile(contractId));

    expect(phone.session.countUnsentChanges()).toBe(1);
  });
});

describe('downloads', () => {
  test('downloads once for concurrent readers', async () => {
    const id = await receiveTeammateFile();

    await Promise.all([phone.attachments.fetchFile(id), phone.attachments.fetchFile(id)]);

    expect(phone.transferFetch).toHaveBeenCalledTimes(1);
  });

  test('opens a downloaded file offline after a restart', async () => {
    const id = await receiveTeammateFile({ content: 'terms' });
    await phone.attachments.fetchFile(id);
    phone.transferFetch.mockImplementation(failWithNetworkError);

    await phone.restart({ isOnline: false });

    expect(await phone.readText(await phone.attachments.fetchFile(id))).toBe('terms');
  });

  test('downloads again after the system cleared the cache', async () => {
    const id = await receiveTeammateFile({ content: 'terms' });
    await phone.attachments.fetchFile(id);

    await phone.files.deletePath('cache');

    expect(await phone.readText(await phone.attachments.fetchFile(id))).toBe('terms');
  });

  test('aborts the download when its last reader leaves', async () => {
    const id = await receiveTeammateFile();
    const transferStart = stallNextTransfer();
    const releaseFile = phone.attachments.retainFile(id);
    const result = phone.attachments.fetchFile(id);
    await transferStart;

    releaseFile();

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    expect(await phone.files.listFiles('cache')).toEqual([]);
  });

  test('streams a file that is not on the phone with the session token', async () => {
    const id = await receiveTeammateFile({ content: 'terms' });

    const { uri, headers } = phone.attachments.getPlaybackSource(id);

    expect(await (await fetch(uri, { headers })).text()).toBe('terms');
  });
});

test('erases cached and pending files at sign-out', async () => {
  await phone.attachments.fetchFile(await receiveTeammateFile());
  await phone.importFile();

  await phone.session.signOut();

  expect(await phone.files.listFiles('cache')).toEqual([]);
  expect(await phone.files.listFiles('uploads')).toEqual([]);
});
