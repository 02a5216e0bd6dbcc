import type { Frame } from '../frame';
import { edgeBars, solidMount } from './modern/slim';
import { leafCorners, lotusCorners, wheelCorners } from './simple/corners';
import { ajantaCeiling, ajantaGeese } from './traditional/ajanta';
import { chaityaArch, cuspedArch } from './traditional/arches';
import { bodhiCanopy } from './traditional/bodhiCanopy';
import { bodhiVine } from './traditional/bodhiVine';
import { cornerMandalas } from './traditional/cornerMandalas';
import { deekshabhoomi } from './traditional/deekshabhoomi';
import { dhamekhFret } from './traditional/dhamekhFret';
import { garlandToran } from './traditional/garlandToran';
import { goldFiligree } from './traditional/goldFiligree';
import { lotusBand } from './traditional/lotusBand';
import { lotusPond } from './traditional/lotusPond';
import { paithani } from './traditional/paithani';
import { panchsheelFlags } from './traditional/panchsheelFlags';
import { sanchiTorana } from './traditional/sanchiTorana';
import { wheelBand } from './traditional/wheelBand';

export const FRAMES = {
  // Traditional
  /** Ajanta's painted ceiling: white geese among lotuses at the head and foot, and a flowering scroll at the sides. */
  ajantaGeese,
  /** Ajanta's coffered ceiling: square panels of lotus medallions and four-leaf flowers, deep and pale in turn. */
  ajantaCeiling,
  /** A rock-cut cave front: a great chaitya arch between rows of small ones, on fluted columns. */
  chaityaArch,
  /** A palace doorway: a cusped arch with gold scrolls in its deep spandrels, on slender gold columns. */
  cuspedArch,
  /** Boughs of the Bodhi tree that meet overhead, with deep, pale and gold leaves trailing down both sides. */
  bodhiCanopy,
  /** A winding vine of veined Bodhi leaves and figs on a pale band between deep rules. */
  bodhiVine,
  /** A quarter mandala in each corner, with smaller half mandalas stepping away along a deep pearl border. */
  cornerMandalas,
  /** Deekshabhoomi in ivory and gold among Bodhi trees against a rayed sky, at the foot of a deep pearl border. */
  deekshabhoomi,
  /** The carved courses of the Dhamekh stupa at Sarnath: a deep key fret round a flowering scroll on pale stone. */
  dhamekhFret,
  /** A doorway toran: swags of marigold and jasmine with mango leaves, and long flower strings at the sides. */
  garlandToran,
  /** Gold filigree scrolls and small lotuses on a deep mount with notched corners and a pearl edge. */
  goldFiligree,
  /** A deep band of layered lotuses and buds, edged with gold petals, with a wheel in each corner. */
  lotusBand,
  /** A pond of open lotuses, buds and floating leaves at the foot, with tall stems rising up both sides. */
  lotusPond,
  /** A Paithani sari: gold zari sides with the narali (coconut) motif, and peacocks at the head and foot. */
  paithani,
  /** Strings of Panchsheel flags on both sides of a wheel, inside a deep border of gold lotus petals. */
  panchsheelFlags,
  /** The Sanchi gateway: three bowed beams with spiral ends, carved pillars and a heavy stone railing. */
  sanchiTorana,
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
