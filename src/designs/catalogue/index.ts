import type { Design } from '../design';
import { PALETTES } from '../palettes';

const DEFAULT_DESIGN: Design = {
  id: 'nila-lotus',
  name: { mr: 'नीलकमल', hi: 'नीलकमल', en: 'Blue Lotus' },
  category: 'traditional',
  layout: 'photo-right',
  frame: 'lotusBand',
  palette: PALETTES.blueGold,
  fonts: { body: 'mukta', display: 'baloo' },
  heading: 'rule',
  photoShape: 'rectangle',
  isLowInk: false,
};

export const DESIGNS: readonly Design[] = [
  DEFAULT_DESIGN,
  {
    id: 'paithani',
    name: { mr: 'पैठणी', hi: 'पैठणी', en: 'Paithani' },
    category: 'traditional',
    layout: 'photo-left',
    frame: 'lotusBand',
    palette: PALETTES.maroonGold,
    fonts: { body: 'noto-serif', display: 'noto-serif' },
    heading: 'rule',
    photoShape: 'rectangle',
    isLowInk: false,
  },
];

/** Returns the design with `id`, or the default design if there is none. */
export function getDesign(id: string): Design {
  return DESIGNS.find((design) => design.id === id) ?? DEFAULT_DESIGN;
}
