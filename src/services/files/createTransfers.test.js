import { randomUUID } from 'node:crypto';

import { File, UploadType } from 'expo-file-system';

import { ApiError, NetworkError } from '../../api/errors';
import { createTransfers } from './createTransfers';
import { files } from './files';
import { nativeTransport } from './nativeTransport';

const transfers = createTransfers({ files, transport: nativeTransport, createId: randomUUID });
const request = { url: 'https://api.example.com/attachments', headers: { Authorization: 'token' } };
const nativeUpload = jest.spyOn(File.prototype, 'upload');
const nativeDownload = jest.spyOn(File, 'downloadFileAsync');

beforeEach(async () => {
  nativeUpload.mockReset().mockResolvedValue({ status: 201, body: '{"id":"1"}' });
  nativeDownload.mockReset().mockImplementation(async (url, file) => file.write('content'));
  await files.eraseAll();
  await files.writeText('uploads/1', 'content');
});

describe('uploadFile', () => {
  function uploadFile(options) {
    const file = { uri: files.getUri('uploads/1'), name: 'plan.pdf', mime: 'application/pdf' };
    return transfers.uploadFile({ ...request, ...file, ...options });
  }

  test('resolves to the status and the parsed body', async () => {
    expect(await uploadFile()).toEqual({ status: 201, body: { id: '1' } });
  });

  test('sends a multipart request in a session that fails when offline', async () => {
    await uploadFile({ fields: { id: '1' } });

    expect(nativeUpload.mock.lastCall).toMatchObject([
      request.url,
      {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'application/pdf',
        parameters: { id: '1' },
        headers: request.headers,
        sessionType: 'foreground',
      },
    ]);
  });

  test('sends the file under its original name', async () => {
    await uploadFile({ name: 'Contrato año [2].pdf' });

    expect(nativeUpload.mock.contexts[0].name).toBe('Contrato año [2].pdf');
  });

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    await uploadFile({ onProgress });

    nativeUpload.mock.lastCall[1].onProgress({ bytesSent: 25, totalBytes: 100 });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('rejects with the error of the server', async () => {
    nativeUpload.mockResolvedValue({ status: 413, body: '{"code":"too_large","message":"m"}' });

    await expect(uploadFile()).rejects.toMatchObject({ status: 413, code: 'too_large' });
  });

  test('rejects with an ApiError for the HTML error page of a proxy', async () => {
    nativeUpload.mockResolvedValue({ status: 502, body: '<html>' });

    await expect(uploadFile()).rejects.toThrow(ApiError);
  });

  test('rejects with a NetworkError and deletes its copy when the connection fails', async () => {
    nativeUpload.mockRejectedValue(new Error('Unable to upload a file: timeout'));

    await expect(uploadFile()).rejects.toThrow(NetworkError);

    expect(await files.listFiles('temporary')).toEqual([]);
  });

  test('does not report a missing file as a network failure', async () => {
    const error = await uploadFile({ uri: files.getUri('uploads/2') }).catch((reason) => reason);

    expect(error).toBeInstanceOf(Error);
    expect(error).not.toBeInstanceOf(NetworkError);
  });
});

describe('downloadFile', () => {
  function downloadFile(options) {
    return transfers.downloadFile({ ...request, path: 'cache/1/plan.pdf', ...options });
  }

  test('saves the response at the path', async () => {
    await downloadFile();

    expect(await new File(files.getUri('cache/1/plan.pdf')).text()).toBe('content');
    expect(nativeDownload.mock.lastCall[2].headers).toEqual(request.headers);
  });

  test('reports no progress when the size is unknown', async () => {
    const onProgress = jest.fn();
    await downloadFile({ onProgress });

    nativeDownload.mock.lastCall[2].onProgress({ bytesWritten: 25, totalBytes: -1 });

    expect(onProgress).not.toHaveBeenCalled();
  });

  test('leaves no partial file when the connection drops', async () => {
    nativeDownload.mockImplementation(async (url, file) => {
      file.write('con');
      throw new Error('unexpected end of stream');
    });

    await expect(downloadFile()).rejects.toThrow(NetworkError);

    expect(await files.listFiles('cache')).toEqual([]);
    expect(await files.listFiles('temporary')).toEqual([]);
  });

  test.each([
    ['iOS', 'Unable to download a file: response has status 404'],
    ['Android', 'Unable to download a file: response has status: 404'],
  ])('reads the HTTP status from the error of %s', async (platform, message) => {
    nativeDownload.mockRejectedValue(new Error(message));

    await expect(downloadFile()).rejects.toMatchObject({ name: 'ApiError', status: 404 });
  });

  test('rejects with an AbortError when the signal aborts', async () => {
    const controller = new AbortController();
    nativeDownload.mockImplementation(async (url, file, { signal }) => {
      controller.abort();
      signal.throwIfAborted();
    });

    await expect(downloadFile({ signal: controller.signal })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
