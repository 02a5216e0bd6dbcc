import { completeOutline, reflectPoints } from '../drawing/spline';
import {
  clipToShape,
  createRadialGradient,
  drawMirrored,
  fillCircle,
  fillShape,
  stackLayers,
  strokeTapered,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { drawWashes } from '../drawing/washes';
import type { Washes } from '../drawing/washes';
import { createDome, createFold, createPlateau, createRidge, mirrorForms } from '../relief/forms';
import { renderRelief } from '../relief/renderRelief';
import { HAIR_COLOR, SKIN, SKIN_SHADOW } from './materials';

// The origin lies between the eyes. Paired features are given for the viewer's right side only.
const FACE = completeOutline('0,-205 90,-180 134,-110 144,-30 142,30 129,88 102,141 64,182 30,202 0,206');
const EYE_OPENING = '35,6! 46,-5 64,-11 83,-7.5 98,1! 84,7.5 66,9.5 48,8';
const IRIS_X = 64;
const NOSE_WING = '6,58 22,64 31,75 29,85 19,87 6,86';
const UPPER_LIP = completeOutline('0,119 12,115.5 31,120 55,121! 34,129 14,131 0,133');
const LOWER_LIP = completeOutline('0,132 14,130 34,128 54,122! 39,141 19,151 0,152');
const LIP_LINE = '-58,118 -51,123 -33,129 -14,131 0,133 14,131 33,129 51,123 58,118';
const LIP_HIGHLIGHT = '-22,138 -4,141 16,139';
const IRIS_PAINT = createRadialGradient([
  [0.38, '#0d0706'],
  [0.46, '#4a2816'],
  [0.8, '#381d10'],
  [1, '#170c08'],
]);

const FORMS = {
  skull: createDome(0, 10, 110, 190, 68),
  forehead: createDome(0, -86, 76, 50, 10),
  noseBridge: createDome(0, 16, 11, 28, 8),
  noseRidge: createDome(0, 52, 13, 22, 15),
  noseTip: createDome(0, 74, 13, 10, 11),
  muzzle: createDome(0, 126, 40, 24, 10),
  philtrum: createRidge('0,94 0,106 0,120', -1.4, 4),
  lowerLip: createDome(0, 142, 24, 8, 6),
  chin: createDome(0, 180, 26, 17, 8),
};
const PAIRED_FORMS = {
  eyeSocket: createFold('16,2 34,-16 64,-24 96,-20 126,-2', -7, 13, 20),
  eyeball: createDome(66, -1, 24, 15, 7),
  cheek: createDome(78, 62, 32, 32, 13),
  smileFold: createFold('30,68 52,90 68,118 70,140', 1.2, 16, 7),
  noseWing: createPlateau(NOSE_WING, 6, 3.4),
  mouthCorner: createDome(58, 119, 6, 7, -2),
};
const SHADOWS: Washes = {
  lid: { outline: '26,4 38,-18 68,-26 98,-16 108,2 84,15 52,15', opacity: 0.32, blur: 6 },
  lidCrease: { line: '33,-1 46,-15 66,-20 87,-15 102,-4', width: 2.4, opacity: 0.7, blur: 0.8 },
  lowerLid: { line: '42,16 66,22 96,13', width: 3, opacity: 0.25, blur: 2 },
  noseWing: { line: '24,64 31,75 29,85 22,88', width: 3, opacity: 0.25, blur: 1.6 },
  nostril: { line: '8,88 16,85 25,86', width: 6, blur: 1 },
};
const BROW_AND_LASHES: Washes = {
  brow: {
    outline: '26,-35 32,-44 60,-51 88,-51 106,-42 119,-29! 101,-38 85,-43 58,-41',
    opacity: 0.88,
    blur: 1.6,
  },
  upperLashes: { line: '33,7 46,-5 64,-11 83,-7.5 97,0 107,-1', width: 5.4, blur: 0.5 },
  lowerLashes: { line: '37,7 50,10 66,12 84,9.5 100,0', width: 2, opacity: 0.7, blur: 0.5 },
};
const BLUSH = '56,56 92,36 124,52 106,94 72,88';

function drawEyes(): Markup {
  const eyeball = clipToShape(
    EYE_OPENING,
    fillShape(
      EYE_OPENING,
      createRadialGradient([
        [0.5, '#f1e6dc'],
        [1, '#c4a291'],
      ]),
    ),
    fillCircle(IRIS_X, -2.5, 14.5, IRIS_PAINT),
  );
  return stackLayers(
    drawMirrored(eyeball, drawWashes(BROW_AND_LASHES, HAIR_COLOR)),
    ...[-IRIS_X, IRIS_X].map((x) => fillCircle(x - 4.5, -5, 2.4, '#ffffff')),
  );
}

/** `hairShadow` is painted on the skin, clipped to the face. */
export function renderFace(hairShadow: Markup): Promise<Markup> {
  const forms = [...Object.values(FORMS), mirrorForms(...Object.values(PAIRED_FORMS))];
  return renderRelief(
    { outline: FACE, edgeRadius: 20, forms, material: SKIN },
    ...[BLUSH, reflectPoints(BLUSH)].map((outline) =>
      fillShape(outline, '#d5665a', { opacity: 0.2, blur: 14 }),
    ),
    drawMirrored(drawWashes(SHADOWS, SKIN_SHADOW)),
    drawEyes(),
    fillShape(LOWER_LIP, '#b8514f', { opacity: 0.7, blur: 1.1 }),
    fillShape(UPPER_LIP, '#96393c', { opacity: 0.78, blur: 0.9 }),
    strokeTapered(LIP_HIGHLIGHT, '#f0b4a4', 5, { opacity: 0.5, blur: 2 }),
    strokeTapered(LIP_LINE, '#54201c', 2.8, { blur: 0.6 }),
    hairShadow,
  );
}
