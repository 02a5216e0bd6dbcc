import type { Frame } from '../frame';
import { botanicalCorners } from './modern/botanicalCorners';
import { croppedMandalas, mandalaPanel } from './modern/cropped';
import { decoFans } from './modern/decoFans';
import { jewelBand } from './modern/jewelBand';
import { lotusBloom } from './modern/lotusBloom';
import { lotusPendants } from './modern/lotusPendants';
import { lotusRipples } from './modern/lotusRipples';
import { panchsheelToran } from './modern/panchsheelToran';
import { decoSteps, edgeBars, foilMount, petalTiles, solidMount } from './modern/slim';
import { starlitArch } from './modern/starlitArch';
import { ribbonCorners } from './modern/sweeps';
import { wheelCrest } from './modern/wheelCrest';
import { knotCorners, leafCorners, lotusCorners, scrollCorners, wheelCorners } from './simple/corners';
import { lotusStems } from './simple/lotusStems';
import { deekshabhoomiLine, stupaLine } from './simple/monumentLines';
import { archLine, beadedRule, buttiBand, panchsheelRule, petalLace } from './simple/rules';
import { vineRule } from './simple/vineRule';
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
  /** Low ink: twin hairlines tied with an endless knot in each corner. */
  knotCorners,
  /** Low ink: long filigree scrolls that grow from a small rosette in each corner, with open sides. */
  scrollCorners,
  /** Low ink: line-drawn lotuses, buds and leaves on long stems in the lower right corner of a single rule. */
  lotusStems,
  /** Low ink: Deekshabhoomi and Bodhi trees drawn in line at the foot of a fine double rule. */
  deekshabhoomiLine,
  /** Low ink: the Sanchi stupa drawn in line between two scrolls, at the foot of a round-cornered rule. */
  stupaLine,
  /** Low ink: a string of beads between two notched hairlines, with a small flower in each notch. */
  beadedRule,
  /** Low ink: a lace edging of line-drawn lotus petals and dots all round the page. */
  petalLace,
  /** Low ink: a double-line ogee arch with a lotus bud at its point and scrolls in its shoulders. */
  archLine,
  /** A double rule with gold scrolls at the corners, and a wheel between two Panchsheel flags at its top. */
  panchsheelRule,
  /** A pale band sprinkled with small deep flowers, like a woven shawl's edge. */
  buttiBand,
  /** Low ink: a slim flowering vine between two hairlines. */
  vineRule,

  // Modern
  /** Sprays of large Bodhi leaves and gold sprigs on a pale wash, in two opposite corners of a gold hairline. */
  botanicalCorners,
  /** A deep panel down the left edge filled with large half mandalas in gold. */
  mandalaPanel,
  /** Large mandalas cropped by two opposite corners of the paper, with pale ones behind them. */
  croppedMandalas,
  /** Overlapping Art Deco lotus fans in deep colour and gold line, across the head and foot. */
  decoFans,
  /** Large soft lotuses in overlapping tints that rise from the foot of the page, under a pale wash at the head. */
  lotusBloom,
  /** Slim: deep bars with a fine gold lattice across the head and foot, and open sides. */
  edgeBars,
  /** Slim: a solid deep mount to the paper's edge, with notched corners and a gold keyline. */
  solidMount,
  /** Slim: a border of deep and gold tiles, with a four-petalled flower and a lotus in turn. */
  petalTiles,
  /** Slim: Art Deco rules in deep colour and gold that step and interlock at the corners. */
  decoSteps,
  /** Slim: a gold foil mount to the paper's edge, engraved with a lattice, round a soft-cornered page. */
  foilMount,
  /** Tapering ribbons in deep colour and gold that sweep round two opposite corners. */
  ribbonCorners,
  /** Strings of pearls with lotuses and buds that hang down both sides from a deep, petal-edged border. */
  lotusPendants,
  /** A whole 24-spoke wheel between gold scrolls on the bowed head of a deep mount. */
  wheelCrest,
  /** A border of overlapping ripples, with lotuses afloat at the foot. */
  lotusRipples,
  /** A necklace of deep stones and pearls in gold settings, on a pale band inside a deep edge. */
  jewelBand,
  /** A night sky with gold stars and the full moon, round an arched opening. */
  starlitArch,
  /** A toran of petals in the five Panchsheel colours, hanging from a deep pearl border. */
  panchsheelToran,
} satisfies Record<string, Frame>;

export type FrameId = keyof typeof FRAMES;
