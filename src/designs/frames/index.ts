import type { Frame } from '../frame';
import { edgeBars, solidMount } from './modern/slim';
import { leafCorners, lotusCorners, wheelCorners } from './simple/corners';
import { bodhiVine } from './traditional/bodhiVine';
import { lotusBand } from './traditional/lotusBand';
import { wheelBand } from './traditional/wheelBand';

export const FRAMES = {
  // Traditional
  /** A winding vine of veined Bodhi leaves and figs on a pale band between deep rules. */
  bodhiVine,
  /** A deep band of layered lotuses and buds, edged with gold petals, with a wheel in each corner. */
  lotusBand,
  /** Gold 24-spoke wheels linked by paired buds on a deep band between strings of pearls. */
  wheelBand,

  // Simple
  /** Low ink: a fine rule that turns into sprigs of line-drawn Bodhi leaves at the corners. */
  leafCorners,
  /** Low ink: a double rule with a line-drawn lotus and leafy scrolls in each corner. */
  lotusCorners,
  /** Low ink: thick and thin rules that end in buds beside a 24-spoke wheel in each corner. */
  wheelCorners,

  // Modern
  /** Slim: deep bars with a fine gold lattice across the head and foot, and open sides. */
  edgeBars,
  /** Slim: a solid deep mount to the paper's edge, with notched corners and a gold keyline. */
  solidMount,
} satisfies Record<string, Frame>;

export type FrameId = keyof typeof FRAMES;
