import type { SheetContent } from '../content';
import { renderBox } from './html';
import { renderImage } from './images';

export function renderPhoto({ photo }: SheetContent): string {
  return photo ? renderBox('photo', [renderImage('photo', 'photo-image')]) : '';
}

export const PHOTO_CSS = /* CSS */ `
.page { --photo-size: 11; }
.photo { flex: none; align-self: flex-start; padding: 3px; border: 2px solid var(--accent); }
.photo-image {
  width: calc(var(--unit) * var(--photo-size));
  height: calc(var(--unit) * var(--photo-size) * 4 / 3);
  object-fit: cover;
}
`;
