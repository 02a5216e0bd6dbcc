import type { Design, LayoutId } from '../../../designs/design';
import type { Layout } from './layout';
import { photoLeft } from './photoLeft';
import { photoRight } from './photoRight';

export const LAYOUTS: Record<LayoutId, Layout> = {
  'photo-right': photoRight,
  'photo-left': photoLeft,
};

export function getMaxBodySizePt(design: Design): number {
  return LAYOUTS[design.layout].maxBodySizePt;
}
