import { reflectPoints } from '../drawing/spline';
import type { PointList } from '../drawing/spline';
import {
  applyTransform,
  clipToShape,
  drawMirrored,
  fillShape,
  stackLayers,
  strokeTapered,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { createDome, createFold, createPlateau, createRidge, mirrorForms } from '../relief/forms';
import { renderRelief } from '../relief/renderRelief';
import * as shapes from './faceShapes';
import { drawHair, HAIR } from './hair';
import { GILDED_SKIN, SKIN_SHADOW } from './materials';

const LINE_COLOR = '#35190a';

const FACE_FORMS = {
  skull: createDome(0, 10, 95, 170, 62),
  forehead: createDome(0, -72, 70, 42, 10),
  urna: createDome(0, -52, 3.6, 3.6, 4),
  noseBridge: createDome(0, 10, 9.5, 28, 10),
  noseRidge: createDome(0, 46, 12, 21, 17),
  noseTip: createPlateau('0,48 11,56 14,70 7,80 0,83 -7,80 -14,70 -11,56', 7, 4.5),
  noseBall: createDome(0, 67, 12, 10, 7),
  muzzle: createDome(0, 110, 32, 22, 10),
  philtrum: createRidge('0,84 0,94 0,104', -1.8, 3.4),
  upperLip: createFold('-42,108 -24,105 -10,101 0,104 10,101 24,105 42,108', 4.2, 6, 5),
  lowerLip: createFold('-34,114 -18,121 0,123.5 18,121 34,114', 7, 5.5, 5.5),
  lipLine: createRidge(shapes.LIP_LINE, -2, 1.6),
  chinHollow: createDome(0, 138, 19, 6, -2),
  chin: createDome(0, 158, 25, 16, 12),
};

const PAIRED_FACE_FORMS = {
  eyeSocket: createFold('14,2 31,-22 60,-31 90,-27 118,-8', -8.5, 9, 23),
  eyeball: createDome(63, 0, 23, 13, 10),
  lidCrease: createRidge(shapes.LID_CREASE, -1.2, 1.6),
  upperLid: createFold(shapes.UPPER_LID_EDGE, 2.6, 9, 1.5),
  lowerLid: createFold('28,12 44,18 62,21 84,16 102,2', 1.4, 1.6, 4),
  cheek: createDome(66, 60, 32, 38, 11),
  noseWing: createPlateau(shapes.NOSE_WING, 6, 3.4),
  mouthCorner: createDome(44, 107, 6, 6.5, -3),
};

function drawPairedFeatures(): Markup {
  return drawMirrored(
    fillShape(shapes.SOCKET_SHADOW, '#b5660c', { opacity: 0.3, blur: 5 }),
    strokeTapered(shapes.BROW, LINE_COLOR, 4.4, { opacity: 0.78, blur: 0.8 }),
    strokeTapered(shapes.LID_CREASE, SKIN_SHADOW, 1.8, { opacity: 0.4 }),
    fillShape(shapes.EYE_OPENING, '#7d5223', { blur: 0.7 }),
    clipToShape(shapes.EYE_OPENING, fillShape(shapes.IRIS, LINE_COLOR, { blur: 2 })),
    strokeTapered(shapes.UPPER_LID_EDGE, LINE_COLOR, 4.8),
    strokeTapered(shapes.NOSTRIL, LINE_COLOR, 3.4, { opacity: 0.6, blur: 0.8 }),
  );
}

function renderFace(): Promise<Markup> {
  const forms = [...Object.values(FACE_FORMS), mirrorForms(...Object.values(PAIRED_FACE_FORMS))];
  return renderRelief(
    { outline: shapes.FACE, edgeRadius: 20, forms, material: GILDED_SKIN },
    applyTransform('translate(0 9)', fillShape(HAIR, SKIN_SHADOW, { opacity: 0.6, blur: 4 })),
    fillShape(shapes.NOSE_SHADOW, SKIN_SHADOW, { opacity: 0.3, blur: 3 }),
    drawPairedFeatures(),
    fillShape(shapes.UPPER_LIP, '#b0532a', { opacity: 0.42, blur: 0.8 }),
    fillShape(shapes.LOWER_LIP, '#cc6a3c', { opacity: 0.3, blur: 1.2 }),
    strokeTapered(shapes.LIP_LINE, '#5a250c', 3.3, { opacity: 0.9, blur: 0.5 }),
  );
}

/** `orientPoints` maps the shapes of the viewer's right ear to the side being drawn. */
function renderEar(orientPoints: (points: PointList) => PointList): Promise<Markup> {
  const forms = [
    createRidge(orientPoints(shapes.EAR_RIM), 4, 3),
    createRidge(orientPoints(shapes.EAR_HOLLOW), -7, 4),
    createRidge(orientPoints(shapes.EARLOBE_SLIT), -6, 2.6),
  ];
  return renderRelief(
    { outline: orientPoints(shapes.EAR), edgeRadius: 5, forms, material: GILDED_SKIN },
    strokeTapered(orientPoints(shapes.EARLOBE_SLIT), SKIN_SHADOW, 3, { opacity: 0.6 }),
    fillShape(shapes.FACE, SKIN_SHADOW, { opacity: 0.9, blur: 6 }),
  );
}

/** The origin lies between the eyes. The ushnisha ends at y = -276 and the chin at y = 182. */
export async function renderHead(): Promise<Markup> {
  return stackLayers(
    await renderEar((points) => points),
    await renderEar(reflectPoints),
    await renderFace(),
    drawHair(),
  );
}
