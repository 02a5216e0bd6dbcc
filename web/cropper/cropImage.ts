import { PHOTO_HEIGHT_PX, PHOTO_WIDTH_PX } from '../../src/biodata/limits';
import type { CropLabels } from '../../src/host';
import { limitSize } from '../pictureSize';
import { toBlob } from '../blobs';
import { renderJpeg } from '../renderJpeg';
import type { CropSelection } from './CropDialog';
import { showCropDialog } from './showCropDialog';

async function renderSelection(image: Blob, { area, rotationDegrees }: CropSelection): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(image);
  const rotatedSize = rotationDegrees % 180 === 0 ? bitmap : { width: bitmap.height, height: bitmap.width };
  const outputSize = limitSize({ width: PHOTO_WIDTH_PX, height: PHOTO_HEIGHT_PX }, area.height);
  return renderJpeg(outputSize, (context) => {
    context.scale(outputSize.width / area.width, outputSize.height / area.height);
    context.translate(rotatedSize.width / 2 - area.x, rotatedSize.height / 2 - area.y);
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  }).finally(() => bitmap.close());
}

export async function cropImage(jpeg: Uint8Array, labels: CropLabels): Promise<Uint8Array | null> {
  const image = toBlob(jpeg, 'image/jpeg');
  const selection = await showCropDialog(image, labels);
  return selection && renderSelection(image, selection);
}
