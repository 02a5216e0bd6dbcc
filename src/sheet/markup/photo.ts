import type { Design } from '../../designs/design';
import type { SheetContent } from '../content';
import { css } from './css';
import { PHOTO_MOUNTS } from './drawings/photoMounts';
import { renderBox } from './html';
import { renderImage } from './images';

function toPhotoLength(mountUnits: number): string {
  return `calc(var(--photo-width) * ${mountUnits / 100})`;
}

/** Returns the photo on its mount, sized by the `--photo-width` that the layout sets. */
export function renderPhoto({ photo }: SheetContent, { photoShape }: Design): string {
  if (!photo) return '';
  const { drawing, photoBox, borderRadius } = PHOTO_MOUNTS[photoShape];
  const image = renderImage('photo', 'photo-image', {
    left: toPhotoLength(photoBox.x),
    top: toPhotoLength(photoBox.y),
    width: toPhotoLength(photoBox.width),
    height: toPhotoLength(photoBox.height),
    'border-radius': borderRadius,
  });
  return renderBox('photo', [renderImage('photo-mount'), image], {
    width: toPhotoLength(drawing.width),
    height: toPhotoLength(drawing.height),
  });
}

export const PHOTO_CSS = css`
  .page {
    --photo-width: min(var(--unit) * 12, 54mm);
  }
  .photo {
    position: relative;
    flex: none;
  }
  .photo-mount {
    width: 100%;
    height: 100%;
  }
  .photo-image {
    position: absolute;
    object-fit: cover;
    object-position: 50% 15%;
  }
`;
