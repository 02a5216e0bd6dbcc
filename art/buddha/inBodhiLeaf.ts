import { completeOutline } from '../drawing/spline';
import {
  applyTransform,
  clipToShape,
  createRadialGradient,
  drawMirrored,
  fillCircle,
  fillShape,
  stackLayers,
  strokeCircle,
  strokeOutline,
  strokeTapered,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { drawWashes } from '../drawing/washes';
import type { Washes } from '../drawing/washes';
import { createMedallion, LOW_INK_STYLE } from '../medallion';
import * as bust from './bustShapes';
import * as face from './faceShapes';
import { CURL_CENTERS, HAIR } from './hair';

const INK = '#553012';
const PAPER = '#fffefa';
const SKIN_TINT = '#f7e6c0';
const GOLD_TINT = '#e6bf6a';
const ROBE_TINT = '#fae0b0';
const LEAF_GREEN = '#3d7046';
const VEIN_GREEN = '#86ab7c';
const LEAF_PAINT = createRadialGradient(
  [
    [0.5, '#f6faec'],
    [1, '#dfeccb'],
  ],
  { x: 0.5, y: 0.58 },
  0.55,
);

const LEAF = completeOutline(
  '0,-376! 14,-332 56,-284 146,-226 244,-134 302,-20 304,96 258,206 174,288 80,326 0,318!',
);
const STEM = '-6,316! 6,316! 7,346 16,374! 5,377! -5,348';
const MIDRIB = '0,-60 0,-200 0,-350';
const SIDE_VEINS = [
  '0,-228 28,-252 44,-290',
  '20,-160 88,-198 116,-244',
  '60,-100 156,-140 190,-190',
  '80,-34 208,-72 248,-126',
  '90,40 232,6 286,-56',
  '90,104 236,84 304,26',
  '90,160 224,152 296,108',
];

const PAIRED_FEATURES: Washes = {
  brow: { line: face.BROW, width: 6.5 },
  upperLid: { line: '24,8 40,13 60,16 82,12 105,-2', width: 8 },
  noseWing: { line: '20,56 28,68 26,77 17,80', width: 4 },
};
const CENTRAL_FEATURES: Washes = {
  noseSide: { line: '17,-24 11,0 12,30 17,54', width: 3.4 },
  noseTip: { line: '-19,77 -9,79 0,84 9,79 19,77', width: 4.6 },
  lipLine: { line: face.LIP_LINE, width: 5 },
  lowerLip: { line: '-22,128 0,134 22,128', width: 3.8 },
};

function drawLeafInterior(): Markup {
  return stackLayers(
    fillShape(LEAF, LEAF_PAINT),
    strokeTapered(MIDRIB, VEIN_GREEN, 7),
    drawMirrored(...SIDE_VEINS.map((vein) => strokeTapered(vein, VEIN_GREEN, 5))),
  );
}

function drawPlainHalo(): Markup {
  return stackLayers(fillCircle(0, -62, 240, PAPER), strokeCircle(0, -62, 240, '#c99a35', 5));
}

function drawShoulders(): Markup {
  return stackLayers(
    fillShape(bust.TORSO, PAPER),
    clipToShape(
      bust.TORSO,
      fillShape(bust.CHIN_SHADOW, SKIN_TINT),
      ...bust.NECK_LINES.map((line) => strokeTapered(line, GOLD_TINT, 4)),
    ),
    strokeOutline(bust.TORSO, INK, 6),
    fillShape(bust.ROBE, ROBE_TINT),
    clipToShape(bust.ROBE, ...bust.ROBE_FOLDS.map((fold) => strokeTapered(fold, INK, 4))),
    strokeOutline(bust.ROBE, INK, 6),
  );
}

function drawHead(): Markup {
  return stackLayers(
    drawMirrored(
      fillShape(face.EAR, PAPER),
      strokeOutline(face.EAR, INK, 5.4),
      strokeTapered(face.EAR_HOLLOW, INK, 4),
      strokeTapered(face.EARLOBE_SLIT, INK, 4.4),
    ),
    fillShape(face.FACE, PAPER),
    strokeOutline(face.FACE, INK, 6),
    fillShape(face.UPPER_LIP, GOLD_TINT),
    fillShape(face.LOWER_LIP, SKIN_TINT),
    drawMirrored(
      fillShape(face.SOCKET_SHADOW, SKIN_TINT, { blur: 4 }),
      strokeTapered(face.LID_CREASE, GOLD_TINT, 3),
      drawWashes(PAIRED_FEATURES, INK),
    ),
    drawWashes(CENTRAL_FEATURES, INK),
    strokeCircle(0, -56, 5, GOLD_TINT, 3),
    fillShape(HAIR, INK),
    ...CURL_CENTERS.flatMap(({ x, y }) => [fillCircle(x, y, 11, INK), fillCircle(x, y, 5.4, GOLD_TINT)]),
  );
}

/** Draws the low-ink portrait: a line drawing of the bust within a Bodhi leaf. */
export function drawBuddhaInBodhiLeaf(): Markup {
  const figure = applyTransform('translate(0 4) scale(0.84)', drawPlainHalo(), drawShoulders(), drawHead());
  return createMedallion(
    LOW_INK_STYLE,
    clipToShape(LEAF, drawLeafInterior(), figure),
    strokeOutline(LEAF, LEAF_GREEN, 7),
    fillShape(STEM, LEAF_GREEN),
  );
}
