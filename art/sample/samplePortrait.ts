import { completeOutline, sampleSpline } from '../drawing/spline';
import {
  applyTransform,
  createDocument,
  createRadialGradient,
  drawMirrored,
  fillCircle,
  fillRectangle,
  fillShape,
  strokeLine,
  strokeTapered,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { createDome, createFold, createPlateau, createRidge, mirrorForms } from '../relief/forms';
import { renderRelief } from '../relief/renderRelief';
import { renderFace } from './face';
import { drawBackHair, drawFrontHair, drawHairShadow } from './hair';
import { GREEN_SILK, MAROON_SILK, SKIN, SKIN_SHADOW } from './materials';

const BOUNDS = { x: -450, y: -430, width: 900, height: 1200 };
const WALL = createRadialGradient(
  [
    [0, '#f1e4d0'],
    [1, '#d6c0a2'],
  ],
  { x: 0.3, y: 0.3 },
  0.9,
);
const GOLD_BEAD = createRadialGradient(
  [
    [0, '#fff0b8'],
    [0.5, '#dfae45'],
    [1, '#96661a'],
  ],
  { x: 0.38, y: 0.35 },
  0.65,
);
const PEARL = createRadialGradient(
  [
    [0, '#ffffff'],
    [1, '#cdbda6'],
  ],
  { x: 0.38, y: 0.35 },
  0.65,
);

/** Makes the detected face box about 35% of the image's width. */
const FIGURE_SCALE = 1.07;
const HEAD_TILT = 'translate(0 12) rotate(-2.5 0 190)';
const EAR = '136,0 150,-16 162,-4 161,32 151,62 143,82 130,76';
const EAR_HOLLOW = '150,-6 152,20 142,52';

// The body is modeled at half size, which quarters the cost of its reliefs.
const BODY_SCALE = 2;
const NECK_AND_CHEST = completeOutline('0,50 42,50! 40,100 44,130 66,149 110,166! 100,260! 0,270');
const NECK = completeOutline('0,40 36,50 36,120 22,160 0,170');
const COLLARBONE = '6,174 40,168 96,166';
const CHIN_SHADOW = '-50,50 50,50 48,104 26,121 2,122 -28,104';
const BLOUSE = completeOutline('0,222 44,210 66,180 71,149! 108,164 144,181 165,216 177,290 184,410! 0,390');
const ARM_CREASE = '124,244 126,300 120,420';
const SARI = '62,141! 98,154 144,176 168,212 182,290 190,410! -132,410! -116,334 -62,272 0,226 42,182';
const SARI_BORDER = '77,134 53,189 9,236 -53,282 -104,342 -124,412';
const SARI_FOLDS = [
  '-90,390 -24,300 50,232 100,146',
  '-50,400 14,312 78,240 118,154',
  '0,400 54,324 104,246 136,160',
  '56,400 98,330 132,254 152,174',
  '120,410 142,330 158,260 166,196',
];
const NECKLACE = '-44,132 -38,166 -20,192 0,199 20,192 38,166 44,132';

function drawEars(): Markup {
  return drawMirrored(
    fillShape(EAR, '#b97c54'),
    strokeTapered(EAR_HOLLOW, SKIN_SHADOW, 10, { opacity: 0.75, blur: 2.5 }),
    fillCircle(143, 74, 8, GOLD_BEAD),
    fillCircle(143, 90, 7.5, PEARL),
  );
}

function renderNeck(): Promise<Markup> {
  const forms = [createPlateau(NECK, 12, 11), mirrorForms(createRidge(COLLARBONE, 1.4, 4))];
  return renderRelief(
    { outline: NECK_AND_CHEST, edgeRadius: 8, forms, material: SKIN },
    fillShape(CHIN_SHADOW, SKIN_SHADOW, { opacity: 0.65, blur: 6 }),
    ...sampleSpline(NECKLACE, 'open', 2.8).map(({ x, y }) => fillCircle(x, y, 1.6, GOLD_BEAD)),
    fillShape(SARI, SKIN_SHADOW, { blur: 3 }),
  );
}

function renderBlouse(): Promise<Markup> {
  return renderRelief(
    {
      outline: BLOUSE,
      edgeRadius: 10,
      forms: [mirrorForms(createRidge(ARM_CREASE, -10, 5))],
      material: MAROON_SILK,
    },
    fillShape(SARI, '#24050f', { blur: 4 }),
  );
}

function renderSari(): Promise<Markup> {
  const forms = [createDome(20, 340, 110, 110, 50), ...SARI_FOLDS.map((line) => createFold(line, 4, 9, 2.6))];
  return renderRelief(
    { outline: SARI, edgeRadius: 5, forms, material: GREEN_SILK },
    strokeLine(SARI_BORDER, '#cf9f3f', 30),
    strokeLine(SARI_BORDER, '#7c1a39', 15),
    ...sampleSpline(SARI_BORDER, 'open', 11).map(({ x, y }) => fillCircle(x, y, 3.2, GOLD_BEAD)),
  );
}

/** Renders an invented woman in a sari against a plain wall, at 900 x 1200. */
export async function renderSamplePortrait(): Promise<Markup> {
  const body = applyTransform(
    `scale(${BODY_SCALE})`,
    await renderNeck(),
    await renderBlouse(),
    await renderSari(),
  );
  const head = applyTransform(HEAD_TILT, drawEars(), await renderFace(drawHairShadow()), drawFrontHair());
  const figure = applyTransform(
    `scale(${FIGURE_SCALE})`,
    applyTransform(HEAD_TILT, drawBackHair()),
    body,
    head,
  );
  return createDocument(BOUNDS, fillRectangle(BOUNDS, WALL), figure);
}
