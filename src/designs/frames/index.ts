import type { Frame } from '../frame';
import { botanicalCorners } from './modern/botanicalCorners';
import { croppedMandalas, mandalaPanel } from './modern/cropped';
import { decoFans } from './modern/decoFans';
import { jewelBand } from './modern/jewelBand';
import { lotusBloom } from './modern/lotusBloom';
import { lotusPendants } from './modern/lotusPendants';
import { lotusRipples } from './modern/lotusRipples';
import { panchsheelToran } from './modern/panchsheelToran';
import { ribbonCorners } from './modern/ribbonCorners';
import { decoSteps, edgeBars, foilMount, petalTiles, solidMount } from './modern/slim';
import { starlitArch } from './modern/starlitArch';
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
  ajantaGeese,
  ajantaCeiling,
  chaityaArch,
  cuspedArch,
  bodhiCanopy,
  bodhiVine,
  cornerMandalas,
  deekshabhoomi,
  dhamekhFret,
  garlandToran,
  goldFiligree,
  lotusBand,
  lotusPond,
  paithani,
  panchsheelFlags,
  sanchiTorana,
  wheelBand,

  // Simple
  leafCorners,
  lotusCorners,
  wheelCorners,
  knotCorners,
  scrollCorners,
  lotusStems,
  deekshabhoomiLine,
  stupaLine,
  beadedRule,
  petalLace,
  archLine,
  panchsheelRule,
  buttiBand,
  vineRule,

  // Modern
  botanicalCorners,
  mandalaPanel,
  croppedMandalas,
  decoFans,
  lotusBloom,
  edgeBars,
  solidMount,
  petalTiles,
  decoSteps,
  foilMount,
  ribbonCorners,
  lotusPendants,
  wheelCrest,
  lotusRipples,
  jewelBand,
  starlitArch,
  panchsheelToran,
} satisfies Record<string, Frame>;

export type FrameId = keyof typeof FRAMES;
