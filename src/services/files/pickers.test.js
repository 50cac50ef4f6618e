import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { files } from './files';
import { PermissionDeniedError } from './PermissionDeniedError';
import { pickers } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const uri = files.getUri('temporary/8F2A.jpg');

function buildResult(asset) {
  return { canceled: false, assets: [{ uri, ...asset }] };
}

beforeAll(() => files.writeText('temporary/8F2A.jpg', 'content'));

test('describes a picked document, with its size on disk', async () => {
  getDocumentAsync.mockResolvedValue(
    buildResult({ name: 'an\u0303o.pdf', mimeType: 'application/pdf' }),
  );

  expect(await pickers.pickDocuments()).toEqual([
    { uri, name: 'año.pdf', mime: 'application/pdf', sizeBytes: 7 },
  ]);
});

test('limits the document picker to the given types', async () => {
  getDocumentAsync.mockResolvedValue(buildResult());

  await pickers.pickDocuments({ multiple: true, types: ['text/csv'] });

  expect(getDocumentAsync.mock.lastCall[0]).toMatchObject({ multiple: true, type: ['text/csv'] });
});

test('resolves to no files when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickDocuments()).toEqual([]);
});

test('offers videos in a compatible format', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult());

  await pickers.pickMedia({ includeVideos: true });

  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    mediaTypes: ['images', 'videos'],
    preferredAssetRepresentationMode: 'compatible',
  });
});

test('names a camera photo after its file', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(
    buildResult({ fileName: null, mimeType: 'image/jpeg', width: 4032, height: 3024 }),
  );

  expect(await pickers.takePhoto()).toEqual([
    { uri, name: '8F2A.jpg', mime: 'image/jpeg', sizeBytes: 7, width: 4032, height: 3024 },
  ]);
});

test('rejects when the camera permission is refused', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(pickers.takePhoto()).rejects.toThrow(PermissionDeniedError);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission response %j as %s', async (response, expectedState) => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(response);

  expect(await pickers.getPhotoPermission()).toBe(expectedState);
});
