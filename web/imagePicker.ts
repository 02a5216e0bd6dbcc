import type { ImagePicker, PickResult } from '../src/host';
import { exceedsByteLimit, exceedsPixelLimit, limitSize, type PixelSize } from './pictureSize';
import { chooseFile } from './chooseFile';
import { renderJpeg } from './renderJpeg';

/** Reads the upright size from the file's header, without decoding it. `null` if it is no image. */
function readImageSize(file: File): Promise<PixelSize | null> {
  const image = new Image();
  return new Promise<PixelSize | null>((resolve) => {
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => resolve(null);
    image.src = URL.createObjectURL(file);
  }).finally(() => URL.revokeObjectURL(image.src));
}

async function convertToJpeg(file: File, maxSidePx: number): Promise<PickResult> {
  if (exceedsByteLimit(file.size)) return { kind: 'too-large' };
  const originalSize = await readImageSize(file);
  if (!originalSize) return { kind: 'not-an-image' };
  if (exceedsPixelLimit(originalSize)) return { kind: 'too-large' };

  // createImageBitmap decodes off the main thread and applies the EXIF orientation.
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) return { kind: 'not-an-image' };
  try {
    const size = limitSize(bitmap, maxSidePx);
    const bytes = await renderJpeg(size, (context) =>
      context.drawImage(bitmap, 0, 0, size.width, size.height),
    );
    return { kind: 'picked', image: { bytes, ...size } };
  } finally {
    bitmap.close();
  }
}

export const imagePicker: ImagePicker = {
  async pickImage(maxSidePx) {
    const file = await chooseFile('image/*');
    return file ? convertToJpeg(file, maxSidePx) : { kind: 'cancelled' };
  },

  async cropImage(jpeg, labels) {
    const { cropImage } = await import('./cropper/cropImage');
    return cropImage(jpeg, labels);
  },
};
