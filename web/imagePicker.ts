import type { ImagePicker, PickResult } from '../src/host';
import { exceedsByteLimit, exceedsPixelLimit, limitSize } from './pictureSize';
import { chooseFile } from './chooseFile';
import { renderJpeg } from './renderJpeg';

/** Resolves to `null` if `file` is not an image. Loading reads the size and decodes no pixels. */
function loadImage(file: File): Promise<HTMLImageElement | null> {
  const image = new Image();
  return new Promise<HTMLImageElement | null>((resolve) => {
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
    image.src = URL.createObjectURL(file);
  }).finally(() => URL.revokeObjectURL(image.src));
}

async function convertToJpeg(file: File, maxSidePx: number): Promise<PickResult> {
  if (exceedsByteLimit(file.size)) return { kind: 'too-large' };
  const image = await loadImage(file);
  if (!image) return { kind: 'not-an-image' };
  if (exceedsPixelLimit(image)) return { kind: 'too-large' };

  // Drawing an <img> applies its EXIF orientation, in half the time that createImageBitmap takes.
  const size = limitSize(image, maxSidePx);
  const bytes = await renderJpeg(size, (context) => context.drawImage(image, 0, 0, size.width, size.height));
  return { kind: 'picked', image: { bytes, ...size } };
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
