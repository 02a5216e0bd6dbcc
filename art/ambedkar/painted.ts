import {
  applyTransform,
  clipToShape,
  createLinearGradient,
  fillShape,
  stackLayers,
  strokeTapered,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { drawWashes } from '../drawing/washes';
import type { Washes } from '../drawing/washes';
import { createMedallion, GILDED_STYLE } from '../medallion';
import { drawBodhiBranches } from '../motifs/bodhiBranches';
import { drawEyes, drawSpectacles } from './eyes';
import * as shapes from './shapes';

const SKIN = '#e8b688';
const SKIN_SHADOW = '#824523';
const SKIN_DEEP_SHADOW = '#4a2212';
const SKIN_HIGHLIGHT = '#fbdcba';
const SKIN_BLUSH = '#d4795a';
const LINE_COLOR = '#22130e';

const SHADOWS: Washes = {
  farSide: {
    outline:
      '300,62 326,86 356,150 356,260 342,340 310,402 280,410 300,372 304,346 319,328 326,290 324,254 314,232 309,200 314,176 328,155 320,110',
    opacity: 0.52,
    blur: 8,
  },
  jaw: {
    outline: '106,262 126,292 152,330 190,360 218,390 262,401 300,388 325,365 310,420 205,460 90,395 92,305',
    opacity: 0.52,
    blur: 13,
  },
  underChin: {
    outline: '112,312 140,356 185,384 225,398 268,403 304,390 312,400 270,440 200,450 165,415 130,370',
    opacity: 0.5,
    blur: 7,
  },
  nearSocket: {
    outline: '214,188 230,171 256,169 276,176 280,198 272,214 262,208 250,219 231,222 214,215 200,203',
    opacity: 0.44,
    blur: 5,
  },
  nearInnerCorner: { outline: '252,176 272,175 279,190 276,204 262,197', opacity: 0.6, blur: 4 },
  farSocket: { outline: '309,184 330,172 349,174 348,232 332,238 316,234 309,214', opacity: 0.42, blur: 4 },
  noseUnderside: {
    outline:
      '259,269 268,271 282,264 298,270 311,265 315,246 319,256 320,272 310,282 296,283 284,277 264,277',
    opacity: 0.62,
    blur: 2.4,
  },
  noseSide: { outline: '274,212 281,214 279,244 264,254 262,240', opacity: 0.2, blur: 5 },
  philtrum: { outline: '290,283 306,283 306,304 296,302 290,304', opacity: 0.18, blur: 3 },
  underLip: { outline: '258,345 282,340 304,337 314,330 312,350 298,354 284,350', opacity: 0.6, blur: 4 },
  nearSide: {
    outline: '112,200 138,180 160,140 172,150 152,205 150,260 182,318 215,345 205,375 150,340 112,290',
    opacity: 0.24,
    blur: 12,
  },
  betweenBrows: { outline: '276,170 296,176 314,172 312,187 295,182 280,186', opacity: 0.3, blur: 4 },
  noseWing: { line: shapes.NOSE_WING, width: 4.5, opacity: 0.7, blur: 1.6 },
  cheekFold: { line: '256,250 241,268 228,290 221,310', width: 8, opacity: 0.26, blur: 4 },
  mouthCorner: { line: '233,312 228,319 228,328', width: 5, opacity: 0.4, blur: 2.4 },
  nearEyeBag: { line: '216,216 232,222 248,218 257,208', width: 4, opacity: 0.4, blur: 2 },
  farEyeBag: { line: '314,220 328,226 341,221', width: 4, opacity: 0.5, blur: 2 },
  outerEyeCrease: { line: '190,202 203,197 217,191', width: 5, opacity: 0.45, blur: 2 },
  belowEar: { line: '105,268 108,296 116,320 134,348', width: 6, opacity: 0.55, blur: 2.5 },
};
const DEEP_SHADOWS: Washes = {
  chin: { line: shapes.CHIN_LINE, width: 13, opacity: 0.58, blur: 4 },
  noseProfile: { line: shapes.NOSE_PROFILE, width: 3.6, opacity: 0.6, blur: 1 },
  hairline: { outline: shapes.HAIR, opacity: 1, blur: 7 },
  farJaw: { line: '348,235 341,312 318,380 268,428', width: 18, opacity: 0.4, blur: 6 },
  nearLowerLid: { line: '214,208 234,215 258,207', width: 10, opacity: 0.25, blur: 3 },
  nostril: { outline: shapes.NOSTRIL, opacity: 1, blur: 1 },
};
const BLUSHES: Washes = {
  cheek: { outline: '160,236 220,246 236,266 204,310 166,296', opacity: 0.22, blur: 16 },
  nose: { outline: '266,250 312,240 316,270 270,272', opacity: 0.25, blur: 6 },
};
const HIGHLIGHTS: Washes = {
  forehead: { outline: '195,95 245,72 285,88 300,135 280,155 235,146 190,150', opacity: 0.7, blur: 14 },
  cheekbone: { outline: '182,220 215,238 246,245 226,268 198,272 178,250', opacity: 0.55, blur: 11 },
  noseRidge: { outline: '288,190 299,190 302,228 308,254 298,261 289,252 287,222', opacity: 0.8, blur: 3.5 },
  noseWing: { outline: '264,258 274,252 278,260 266,266', opacity: 0.5, blur: 2 },
  chin: { outline: '234,368 255,357 286,360 286,374 257,381 236,382', opacity: 0.55, blur: 7 },
  aboveLip: { outline: '240,294 258,284 282,295 262,304 238,312', opacity: 0.45, blur: 4 },
  farCheek: { line: '334,250 333,284 324,326', width: 9, opacity: 0.25, blur: 4 },
};
const EAR_SHADOWS: Washes = {
  rim: { line: shapes.EAR_RIM_SHADOW, width: 6, opacity: 0.85, blur: 1.5 },
  bowl: { outline: shapes.EAR_BOWL, opacity: 0.75, blur: 2.2 },
  canal: { outline: '92,248 98,246 103,254 101,262 94,259', opacity: 1, blur: 1.5 },
  backEdge: { line: '56,215 62,258 82,300 108,302', width: 10, opacity: 0.55, blur: 3 },
};
const SOFT_HAIR: Washes = {
  sideburn: { outline: '104,195 134,190 127,224 113,227', opacity: 0.5, blur: 3 },
  nearBrow: { outline: shapes.NEAR_BROW, opacity: 0.85, blur: 1.5 },
  farBrow: { outline: shapes.FAR_BROW, opacity: 0.9, blur: 1.3 },
};
const HAIRLINE_WISPS = [
  '171,130 157,146 140,168',
  '169,114 156,128 142,146',
  '164,104 152,114 140,130',
  '168,86 152,98 138,114',
  '194,69 172,77 152,92',
  '226,58 200,61 176,72',
  '258,54 236,52 210,57',
];
const HAIR_SHEEN = '130,70 200,32 262,30 280,48 215,48 160,76 135,130 110,130';
const EAR_JUNCTION = '101,210 109,242 110,284';
const LIP_HIGHLIGHT = '260,325 280,328 298,327';
const KNOT_SHADOW = '182,481 198,485 214,481';
const COAT_PAINT = createLinearGradient(
  [
    [0.1, '#3558ad'],
    [0.5, '#1f3d8a'],
    [0.9, '#172e6e'],
  ],
  { x: 1, y: 0 },
);
const TIE_PAINT = createLinearGradient(
  [
    [0, '#9c1823'],
    [0.35, '#c42b33'],
    [1, '#7d111b'],
  ],
  { x: 1, y: 0 },
);

function drawCoat(): Markup {
  const lapelShadows = [shapes.NEAR_LAPEL, shapes.FAR_LAPEL].map((lapel) =>
    fillShape(lapel, '#081238', { blur: 4 }),
  );
  return stackLayers(
    fillShape(shapes.COAT, COAT_PAINT),
    clipToShape(
      shapes.COAT,
      applyTransform('translate(0 4)', ...lapelShadows),
      fillShape(shapes.NEAR_LAPEL, '#2f52a6'),
      fillShape(shapes.FAR_LAPEL, '#234291'),
      applyTransform('translate(10 22)', fillShape(shapes.HEAD, '#081238', { opacity: 0.6, blur: 10 })),
    ),
  );
}

function drawShirtAndTie(): Markup {
  const collarShadows = [shapes.NEAR_COLLAR, shapes.FAR_COLLAR, shapes.TIE].map((outline) =>
    fillShape(outline, '#6b7492', { opacity: 0.8, blur: 4 }),
  );
  return stackLayers(
    fillShape(shapes.SHIRT, '#e6e9f1'),
    clipToShape(shapes.SHIRT, applyTransform('translate(1 6)', ...collarShadows)),
    fillShape(shapes.TIE, TIE_PAINT),
    clipToShape(
      shapes.TIE,
      ...shapes.TIE_STRIPES.map((stripe) => strokeTapered(stripe, '#e98a88', 3.5, { opacity: 0.5 })),
    ),
    fillShape(shapes.NEAR_COLLAR, '#fdfdfb'),
    fillShape(
      shapes.FAR_COLLAR,
      createLinearGradient([
        [0, '#c9cddb'],
        [0.5, '#f3f4f8'],
      ]),
    ),
    fillShape(shapes.TIE_KNOT, TIE_PAINT),
    strokeTapered(KNOT_SHADOW, '#4a080e', 5, { opacity: 0.8, blur: 1 }),
  );
}

function drawFace(): Markup {
  return stackLayers(
    fillShape(shapes.HEAD, SKIN),
    clipToShape(
      shapes.HEAD,
      drawWashes(BLUSHES, SKIN_BLUSH),
      drawWashes(SHADOWS, SKIN_SHADOW),
      drawWashes(HIGHLIGHTS, SKIN_HIGHLIGHT),
      drawWashes(DEEP_SHADOWS, SKIN_DEEP_SHADOW),
    ),
    fillShape(shapes.LOWER_LIP, '#bf7d63', { blur: 1.2 }),
    fillShape(shapes.UPPER_LIP, '#975743', { blur: 1.1 }),
    strokeTapered(LIP_HIGHLIGHT, '#e9b59d', 6, { opacity: 0.7, blur: 2 }),
    strokeTapered(shapes.LIP_LINE, '#482015', 3.2, { blur: 0.5 }),
  );
}

function drawHair(): Markup {
  const strands = shapes.HAIR_STRANDS.map((strand) =>
    strokeTapered(strand, '#8b8890', 1.8, { opacity: 0.3 }),
  );
  return stackLayers(
    fillShape(shapes.HAIR, '#191517', { blur: 1 }),
    clipToShape(
      shapes.HAIR,
      fillShape(HAIR_SHEEN, '#6b6a75', { opacity: 0.4, blur: 8 }),
      ...strands,
      applyTransform('translate(-5 -4)', ...strands),
    ),
    ...HAIRLINE_WISPS.map((wisp) => strokeTapered(wisp, LINE_COLOR, 4, { opacity: 0.4, blur: 1 })),
    drawWashes(SOFT_HAIR, LINE_COLOR),
  );
}

function drawEar(): Markup {
  const ear = clipToShape(
    shapes.EAR,
    fillShape(shapes.EAR, '#dca578'),
    drawWashes(EAR_SHADOWS, SKIN_SHADOW),
    strokeTapered(shapes.EAR_INNER_RIDGE, SKIN_HIGHLIGHT, 7, { opacity: 0.55, blur: 2 }),
  );
  return stackLayers(ear, strokeTapered(EAR_JUNCTION, '#d59e71', 13, { blur: 3 }));
}

export function drawPaintedAmbedkar(): Markup {
  return createMedallion(
    GILDED_STYLE,
    drawBodhiBranches(),
    applyTransform(
      shapes.MEDALLION_TRANSFORM,
      drawCoat(),
      drawFace(),
      drawShirtAndTie(),
      drawHair(),
      drawEar(),
      drawEyes({ line: LINE_COLOR, sclera: '#d3bba4', iris: '#33190f' }),
      drawSpectacles('#24160c'),
    ),
  );
}
