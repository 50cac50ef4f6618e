import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { describeJpeg, getScaledSize, JPEG_QUALITY } from './scaledImages';

export const images = {
  /**
   * Re-encodes a picked `file` as a JPEG whose longer side is at most `maxSize` pixels. Resolves
   * to a file of the same shape, which is deleted at the next launch.
   */
  async scaleToJpeg(file, maxSize) {
    const context = ImageManipulator.manipulate(file.uri);
    let originalImage;
    let scaledImage;
    try {
      // A picked document has no dimensions, and a picked photo's may ignore its EXIF rotation.
      originalImage = await context.renderAsync();
      scaledImage = await context.resize(getScaledSize(originalImage, maxSize)).renderAsync();
      const { uri, width, height } = await scaledImage.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { uri, ...describeJpeg(file.name), sizeBytes: new File(uri).size, width, height };
    } finally {
      // A decoded photo takes about 50 MB of native memory that the garbage collector cannot see.
      [scaledImage, originalImage, context].forEach((sharedObject) => sharedObject?.release());
    }
  },
};
