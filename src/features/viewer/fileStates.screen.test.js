import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeferred } from '../../../dev/testing/createDeferred';
import { renderViewer } from '../../../dev/testing/renderViewer';
import { pressButton } from '../../../dev/testing/userActions';

const NOTES = { name: 'Notes.txt', content: 'Call Marta' };
// The server cannot probe these bytes, so the name decides the type.
const VIDEO = { name: 'Tour.mp4', content: new Uint8Array(64).fill(1) };
const LEGACY_DOC = { name: 'Old.doc', content: Buffer.from('d0cf11e0a1b11ae1', 'hex') };

/** A network on which `interceptDownload()` may delay a file or resolve to another response. */
function buildFetch(interceptDownload) {
  return async (request, options) => {
    const isDownload = String(request.url ?? request).endsWith('/file');
    return (isDownload && (await interceptDownload())) || fetch(request, options);
  };
}

test('shows the progress of the download, then the document', async () => {
  const download = createDeferred();
  await renderViewer(NOTES, { fetch: buildFetch(() => download.promise) });
  expect(screen.getByLabelText('Downloading')).toBeOnTheScreen();

  await act(async () => download.resolve());

  expect(await screen.findByTestId('document-view')).toBeOnTheScreen();
});

test('says that a file is not on the phone, and opens it when the connection returns', async () => {
  const { app } = await renderViewer(NOTES, { isOnline: false });
  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();

  await app.setOnline(true);

  expect(await screen.findByTestId('document-view')).toBeOnTheScreen();
});

test('opens a file again offline after a restart', async () => {
  const { app, path } = await renderViewer(NOTES);
  await screen.findByTestId('document-view');

  await app.restart({ path, isOnline: false });

  expect(await screen.findByTestId('document-view')).toBeOnTheScreen();
  expect(screen.getByText(/available offline/)).toBeOnTheScreen();
});

test('retries a failed download', async () => {
  let isFailing = true;
  await renderViewer(NOTES, {
    fetch: buildFetch(() => isFailing && new Response('', { status: 500 })),
  });
  await screen.findByText('The download failed');

  isFailing = false;
  await pressButton('Retry');

  expect(await screen.findByTestId('document-view')).toBeOnTheScreen();
});

test('resumes a failed download once a lost connection returns', async () => {
  let isFailing = true;
  const { app } = await renderViewer(NOTES, {
    fetch: buildFetch(() => isFailing && new Response('', { status: 500 })),
  });
  await screen.findByText('The download failed');
  await app.setOnline(false);
  await screen.findByText(/on this phone yet/);

  isFailing = false;
  await app.setOnline(true);

  expect(await screen.findByTestId('document-view')).toBeOnTheScreen();
});

test('hands a file with no preview to another app', async () => {
  const { app } = await renderViewer({ name: 'Plan.dwg', content: new Uint8Array(64).fill(1) });
  expect(screen.getByText('DWG')).toBeOnTheScreen();

  await pressButton('Open in another app');

  await waitFor(() => expect(app.services.sharing.shareFile).toHaveBeenCalled());
});

test("uses the system's preview for a legacy Office file where there is one", async () => {
  await renderViewer(LEGACY_DOC);

  const view = await Platform.select({
    ios: () => screen.findByTestId('system-document-view'),
    android: () => screen.findByText('No preview for this file'),
  })();

  expect(view).toBeOnTheScreen();
});

test('streams a video during its download, and keeps playing when that ends', async () => {
  const download = createDeferred();
  await renderViewer(VIDEO, { fetch: buildFetch(() => download.promise) });
  const { source } = screen.getByTestId('video-view').props;
  expect(source.headers.Authorization).toMatch(/^Bearer /);

  await act(async () => download.resolve());
  await screen.findByText(/available offline/);

  expect(screen.getByTestId('video-view').props.source).toBe(source);
});

test('plays the downloaded file when the stream fails, and reports if that fails too', async () => {
  await renderViewer(VIDEO);
  await screen.findByText(/available offline/);

  await act(async () => fireEvent(screen.getByTestId('video-view'), 'error'));
  expect(screen.getByTestId('video-view').props.source.uri).toMatch(/^file:/);
  await act(async () => fireEvent(screen.getByTestId('video-view'), 'error'));

  expect(screen.getByText('This video can’t be played')).toBeOnTheScreen();
});

test('pauses a video when another screen covers it', async () => {
  const { app } = await renderViewer(VIDEO);

  await app.navigate('/sync');

  const view = screen.getByTestId('video-view', { includeHiddenElements: true });
  expect(view.props.isActive).toBe(false);
});
