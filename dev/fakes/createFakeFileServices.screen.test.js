import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { NetworkError } from '../../src/api/errors';
import { PermissionDeniedError } from '../../src/services/files/PermissionDeniedError';
import { createFakeServices } from './createFakeServices';

const PDF_FILE = { name: 'Contrato año.pdf', mime: 'application/pdf', content: '%PDF-1.7' };

const server = createServer(async (request, response) => {
  if (request.method === 'GET') {
    response.end(PDF_FILE.content);
    return;
  }
  const form = await new Response(await buffer(request), { headers: request.headers }).formData();
  const file = form.get('file');
  const { name, type: mime } = file;
  response.end(JSON.stringify({ id: form.get('id'), name, mime, content: await file.text() }));
});

const getServerUrl = () => `http://127.0.0.1:${server.address().port}`;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

test('uploads a picked file over HTTP', async () => {
  const { pickers, transfers } = createFakeServices();
  pickers.queuePick(PDF_FILE);
  const [file] = await pickers.pickDocuments();

  const { body } = await transfers.uploadFile({
    url: getServerUrl(),
    fields: { id: '1' },
    ...file,
  });

  expect(body).toEqual({ id: '1', ...PDF_FILE });
});

test('downloads a file over HTTP', async () => {
  const { files, transfers } = createFakeServices();

  await transfers.downloadFile({ url: getServerUrl(), path: 'cache/1' });

  expect(String(await files.readContent(files.getUri('cache/1')))).toBe(PDF_FILE.content);
});

test('fails a transfer while offline', async () => {
  const { connectivity, transfers } = createFakeServices();
  connectivity.setOnline(false);

  const download = transfers.downloadFile({ url: getServerUrl(), path: 'cache/1' });

  await expect(download).rejects.toThrow(NetworkError);
});

test('rejects a photo when the camera prompt is refused', async () => {
  const { pickers } = createFakeServices();
  pickers.setPermission('camera', 'undetermined', 'denied');

  await expect(pickers.takePhoto()).rejects.toThrow(PermissionDeniedError);
});
