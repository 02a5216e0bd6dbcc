import type { StudioApi } from '../../src/studio/api';
import { createInMemoryStudio } from './inMemoryStudio';

/** Returns the photo with a banner across it, so that nobody takes it for the model's work. */
async function markAsStandIn(jpeg: Uint8Array): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(new Blob([new Uint8Array(jpeg)]));
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(bitmap, 0, 0);
  context.fillStyle = '#b3261e';
  context.fillRect(0, height * 0.84, width, height * 0.16);
  context.fillStyle = '#ffffff';
  context.font = `bold ${width / 10}px sans-serif`;
  context.textAlign = 'center';
  context.fillText('DEV STAND-IN', width / 2, height * 0.945);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createDevStudio(): StudioApi {
  return createInMemoryStudio(markAsStandIn);
}
