import { ImageManipulator } from 'expo-image-manipulator';

import { files } from './files';
import { images } from './images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const pickedFile = { uri: 'file:///picked.heic', name: 'Obra v1.2.HEIC' };

function mockDecodedImage(originalSize) {
  let size = originalSize;
  async function saveAsync({ format }) {
    await files.writeText(`temporary/scaled.${format}`, 'content');
    return { uri: files.getUri(`temporary/scaled.${format}`), ...size };
  }
  const context = {
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release() {} })),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
  [9000, 1, 2048, 1],
])('scales %i x %i to %i x %i', async (originalWidth, originalHeight, width, height) => {
  mockDecodedImage({ width: originalWidth, height: originalHeight });

  expect(await images.scaleToJpeg(pickedFile, 2048)).toMatchObject({ width, height });
});

test('describes the result as a JPEG', async () => {
  mockDecodedImage({ width: 800, height: 600 });

  expect(await images.scaleToJpeg(pickedFile, 2048)).toMatchObject({
    uri: files.getUri('temporary/scaled.jpeg'),
    name: 'Obra v1.2.jpg',
    mime: 'image/jpeg',
    sizeBytes: 7,
  });
});

test('releases native memory when decoding fails', async () => {
  const context = mockDecodedImage({ width: 800, height: 600 });
  context.renderAsync.mockRejectedValue(new Error('Could not load the image.'));

  await expect(images.scaleToJpeg(pickedFile, 2048)).rejects.toThrow('Could not load');

  expect(context.release).toHaveBeenCalled();
});
