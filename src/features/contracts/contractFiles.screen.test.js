import { screen, waitFor } from '@testing-library/react-native';

import { buildClient, buildContract } from '../../../dev/testing/buildRecords';
import { renderApp } from '../../../dev/testing/renderApp';
import { fetchRecords, putRecords, signUpOwner } from '../../../dev/testing/testSessions';
import { uploadAttachment } from '../../../dev/testing/uploadAttachment';
import { enterText, pressButton } from '../../../dev/testing/userActions';
import limits from '../../api/limits.json';

const PDF = {
  name: 'Contrato año 2027 #2 (final).PDF',
  mime: 'application/octet-stream',
  content: '%PDF-1.7\n',
};
const NOTES = { name: 'notes.txt', mime: 'text/plain' };

function renderContract(options) {
  const contract = buildContract();
  return renderApp({
    path: `/contracts/${contract.id}`,
    records: { contracts: [contract] },
    ...options,
  });
}

/** Opens a contract whose file is on the server and not on the phone. */
async function renderContractWithFile(options) {
  const session = await signUpOwner();
  const { id } = await uploadAttachment(process.env.TEST_API_URL, session, PDF);
  const contract = buildContract({ attachmentIds: [id] });
  await putRecords(session, { contracts: [contract] });
  return renderApp({ path: `/contracts/${contract.id}`, session, ...options });
}

async function renderNewContractForm() {
  const client = buildClient();
  const app = await renderApp({ path: '/contracts', records: { clients: [client] } });
  await app.navigate(`/contracts/new?clientId=${client.id}`);
  return app;
}

async function addFiles(app, pickedFiles, source = 'Choose files') {
  app.services.pickers.queuePick(...pickedFiles);
  await pressButton('Add a file');
  await pressButton(source);
}

async function fetchContractFiles(app) {
  await app.sync();
  const [contract] = await fetchRecords(app.session, 'contracts');
  const attachments = await fetchRecords(app.session, 'attachments');
  return contract.attachmentIds.map((id) => attachments.find((file) => file.id === id));
}

function waitForUploads(count) {
  // A failed match on the elements themselves would serialize their fibers at each poll.
  const countUploads = () => screen.queryAllByText(/available offline/).length;
  return waitFor(() => expect(countUploads()).toBe(count));
}

const listPendingFiles = (app) => app.services.files.listFiles('uploads');

describe('detail', () => {
  test('uploads several files at once, in order', async () => {
    const app = await renderContract();

    await addFiles(app, [PDF, NOTES]);
    await waitForUploads(2);

    expect(await fetchContractFiles(app)).toMatchObject([
      { name: PDF.name, mime: 'application/pdf' },
      { name: NOTES.name },
    ]);
  });

  test('refuses a file over 100 MB, and adds the others', async () => {
    const app = await renderContract();
    const video = { name: 'tour.mov', sizeBytes: limits.attachmentMaxBytes + 1 };

    await addFiles(app, [video, NOTES], 'Photo library');
    await waitForUploads(1);

    expect(await screen.findByText(/“tour.mov” is over 100 MB/)).toBeOnTheScreen();
    expect(await fetchContractFiles(app)).toMatchObject([{ name: NOTES.name }]);
  });

  test('links to Settings without camera access', async () => {
    const app = await renderContract();
    app.services.pickers.setPermission('camera', 'denied');

    await addFiles(app, [], 'Take a photo');
    await pressButton('Open Settings');

    expect(app.services.linking.openSettings).toHaveBeenCalled();
  });

  test('uploads a file that was added offline, after a restart', async () => {
    const app = await renderContract({ isOnline: false });
    await addFiles(app, [PDF]);
    await screen.findByText('Uploads when you’re online');
    await app.restart({ path: app.getPathname() });
    await screen.findByText('Uploads when you’re online');

    await app.setOnline(true);
    await waitForUploads(1);

    expect(await fetchContractFiles(app)).toMatchObject([{ name: PDF.name }]);
  });

  test('retries a refused upload on request', async () => {
    const refusals = [new Response('{"code":"storage_full"}', { status: 507 })];
    const app = await renderContract({
      fetch: async (url, options) =>
        (String(url).endsWith('/attachments') && refusals.shift()) || fetch(url, options),
    });
    await addFiles(app, [NOTES]);
    await screen.findByText('The server is out of space');

    await pressButton('Retry upload of notes.txt');
    await waitForUploads(1);

    expect(await fetchContractFiles(app)).toHaveLength(1);
  });

  test('cancels a waiting upload and deletes its copy', async () => {
    const app = await renderContract({ isOnline: false });
    await addFiles(app, [NOTES]);

    await pressButton('Cancel upload of notes.txt');
    await pressButton('Remove');

    await waitFor(async () => expect(await listPendingFiles(app)).toEqual([]));
    expect(screen.queryByText(NOTES.name)).toBeNull();
  });

  test('removes an uploaded file', async () => {
    const app = await renderContractWithFile();

    await pressButton(`Options for ${PDF.name}`);
    await pressButton('Remove');
    await screen.findByText(/removed from this contract/);
    await pressButton('Remove');

    await waitFor(() => expect(screen.queryByText(PDF.name)).toBeNull());
    expect(await fetchContractFiles(app)).toEqual([]);
  });

  test('downloads a file and shares it under its original name', async () => {
    const { services } = await renderContractWithFile();

    await pressButton(`Options for ${PDF.name}`);
    await pressButton('Share');

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    const [{ uri, ...details }] = services.sharing.shareFile.mock.lastCall;
    expect(details).toEqual({ name: PDF.name, mime: 'application/pdf' });
    expect(String(await services.files.readContent(uri))).toBe(PDF.content);
  });

  test('downloads a file that was opened offline once the connection returns', async () => {
    const app = await renderContractWithFile({ isOnline: false });
    const { stores } = app.runtime.attachments;
    await pressButton(/^Contrato año/);
    await waitFor(() =>
      expect(Object.values(stores.downloads.getState())).toMatchObject([{ status: 'offline' }]),
    );

    await app.setOnline(true);

    await waitFor(() => expect(stores.cache.getState().entries.size).toBe(1));
  });

  test('says that sharing a file that is not on the phone needs a connection', async () => {
    await renderContractWithFile({ isOnline: false });

    await pressButton(`Options for ${PDF.name}`);
    await pressButton('Share');

    expect(await screen.findByText(/Connect to the internet to share/)).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('uploads the files of a new contract after saving', async () => {
    const app = await renderNewContractForm();
    await enterText('Title', 'Design retainer');
    await enterText('Amount', '100');
    await addFiles(app, [PDF]);
    await screen.findByText(/uploads when you save/);

    await pressButton('Save contract');
    await waitForUploads(1);

    expect(await fetchContractFiles(app)).toMatchObject([{ name: PDF.name }]);
  });

  test('leaves no file behind when it is discarded', async () => {
    const app = await renderNewContractForm();
    await addFiles(app, [PDF]);
    await screen.findByText(/uploads when you save/);

    await pressButton('Close');
    await pressButton('Discard changes');

    await waitFor(async () => expect(await listPendingFiles(app)).toEqual([]));
    expect(await fetchRecords(app.session, 'attachments')).toEqual([]);
  });

  test('keeps a file whose upload ends while the form is open', async () => {
    const app = await renderContract({ isOnline: false });
    await addFiles(app, [PDF]);
    await screen.findByText('Uploads when you’re online');
    await pressButton('Edit');
    await enterText('Title', 'Renamed');
    await app.setOnline(true);
    await waitForUploads(1);

    await pressButton('Save contract');
    await screen.findByRole('heading', { name: 'Renamed' });

    expect(await fetchContractFiles(app)).toMatchObject([{ name: PDF.name }]);
  });

  test('removes a file on saving', async () => {
    const app = await renderContractWithFile();
    await pressButton('Edit');

    await pressButton(`Remove ${PDF.name}`);
    await pressButton('Save contract');
    await screen.findByRole('button', { name: 'Renew' });

    expect(await fetchContractFiles(app)).toEqual([]);
  });
});
