import {
  applyTransform,
  clipToShape,
  createRadialGradient,
  fillShape,
  stackLayers,
  strokeLine,
  strokeOutline,
  strokeTapered,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { drawWashes } from '../drawing/washes';
import type { Washes } from '../drawing/washes';
import { createMedallion, GILDED_STYLE } from '../medallion';
import { drawEyes, drawSpectacles } from './eyes';
import * as shapes from './shapes';

const NAVY = '#14275e';
const MIDTONE = '#aebde0';
const PAPER = '#fffdf7';
const GROUND = createRadialGradient([
  [0.4, '#f1f5fd'],
  [1, '#d5e0f5'],
]);

const MIDTONES: Washes = {
  farSideAndJaw: {
    outline:
      '296,58! 340,80 360,260 330,400 205,460 90,395! 90,300! 108,284! 126,318 158,352 200,376 232,390 266,392 292,380 303,360 298,352! 282,351 264,343! 300,334 314,322 323,300 326,272 320,250 311,230 307,200 312,176 327,156 321,112',
  },
  nearSocket: {
    outline:
      '200,200! 218,186 232,171 256,169 276,176 280,196 272,214! 261,206! 250,217 232,220 218,213! 232,211! 216,202',
  },
  noseUnderside: {
    outline: '259,270! 270,268 282,264 298,270 310,266 315,248! 321,270 312,284 297,286 284,279 266,277',
  },
  sideburn: { outline: '136,186! 127,224! 113,227! 102,198!' },
  upperLip: { outline: shapes.UPPER_LIP },
  cheekFold: { line: '256,254 241,271 230,294', width: 4 },
  lowerLip: { line: '246,324 266,334 288,337 310,327', width: 7 },
};
const FEATURES: Washes = {
  chin: { line: shapes.CHIN_LINE, width: 8 },
  upperLip: { outline: shapes.UPPER_LIP, opacity: 0.55 },
  lipLine: { line: shapes.LIP_LINE, width: 4 },
  underLip: { line: '264,340 286,342 305,337', width: 4.5 },
  nostril: { outline: shapes.NOSTRIL },
  noseWing: { line: shapes.NOSE_WING, width: 3.2 },
  noseProfile: { line: shapes.NOSE_PROFILE, width: 3.8 },
  nearBrow: { outline: shapes.NEAR_BROW },
  farBrow: { outline: shapes.FAR_BROW },
};
const EAR_CANAL = '95,232 95,246 101,254 96,263';

function drawCoat(): Markup {
  return stackLayers(
    fillShape(shapes.COAT, NAVY),
    clipToShape(
      shapes.COAT,
      strokeOutline(shapes.NEAR_LAPEL, MIDTONE, 3),
      strokeOutline(shapes.FAR_LAPEL, MIDTONE, 3),
    ),
  );
}

function drawShirtAndTie(): Markup {
  return stackLayers(
    fillShape(shapes.SHIRT, PAPER),
    strokeOutline(shapes.NEAR_COLLAR, NAVY, 3),
    strokeOutline(shapes.FAR_COLLAR, NAVY, 3),
    fillShape(shapes.TIE, NAVY),
    clipToShape(shapes.TIE, ...shapes.TIE_STRIPES.map((stripe) => strokeTapered(stripe, MIDTONE, 3.5))),
    fillShape(shapes.TIE_KNOT, NAVY),
  );
}

function drawFace(): Markup {
  return stackLayers(
    fillShape(shapes.HEAD, PAPER),
    clipToShape(shapes.HEAD, drawWashes(MIDTONES, MIDTONE)),
    strokeOutline(shapes.HEAD, NAVY, 3.4),
    drawWashes(FEATURES, NAVY),
    drawEyes({ line: NAVY, sclera: PAPER, iris: NAVY }),
  );
}

function drawHair(): Markup {
  return stackLayers(
    fillShape(shapes.HAIR, NAVY),
    ...shapes.HAIR_STRANDS.map((strand) => strokeTapered(strand, MIDTONE, 2.2, { opacity: 0.8 })),
  );
}

function drawEar(): Markup {
  return stackLayers(
    fillShape(shapes.EAR, PAPER),
    fillShape(shapes.EAR_BOWL, MIDTONE),
    strokeLine(shapes.EAR_EDGE, NAVY, 3.4),
    strokeTapered(shapes.EAR_RIM_SHADOW, NAVY, 4),
    strokeTapered(EAR_CANAL, NAVY, 5),
  );
}

export function drawAmbedkarStencil(): Markup {
  return createMedallion(
    { ...GILDED_STYLE, ground: GROUND },
    applyTransform(
      shapes.MEDALLION_TRANSFORM,
      drawCoat(),
      drawFace(),
      drawShirtAndTie(),
      drawHair(),
      drawEar(),
      drawSpectacles(NAVY),
    ),
  );
}
