// Follows expo-image-manipulator 57.0.23: it applies the EXIF orientation and writes only pixels.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { fakePhone } from './fakePhone';

export const SaveFormat = { JPEG: 'jpeg' };

function createImageRef(source: Uint8Array) {
  return {
    async saveAsync({ compress = 1 }) {
      const { data, info } = await sharp(Buffer.from(source))
        .autoOrient()
        .jpeg({ quality: compress * 100 })
        .toBuffer({ resolveWithObject: true });
      const uri = `${fakePhone.containerUri}/cache/ImageManipulator/${randomUUID()}.jpg`;
      fakePhone.disk.write(uri, data);
      return { uri, width: info.width, height: info.height };
    },
    release() {},
  };
}

export const ImageManipulator = {
  manipulate: (uri: string) => ({
    renderAsync: async () => createImageRef(fakePhone.disk.read(uri)),
    release() {},
  }),
};
