import { completeOutline } from '../drawing/spline';
import type { PointList } from '../drawing/spline';
import { applyTransform, fillShape, strokeTapered } from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { createMedallion, GILDED_STYLE } from '../medallion';
import { drawBodhiBranches } from '../motifs/bodhiBranches';
import { createDome, createFold, createPlateau, createRidge, mirrorForms } from '../relief/forms';
import { renderRelief } from '../relief/renderRelief';
import { drawHalo } from './halo';
import { drawThroneBack, drawThroneFront } from './lotusThrone';
import { GILDED_SKIN, OCHRE_ROBE, ROBE_SHADOW, SKIN_SHADOW } from './materials';

// "Right" and "left" are the figure's own: his bare right arm is on the viewer's left.
const NECK_AND_SHOULDER =
  '60,-114! 44,-126 41,-146 41,-170! -41,-170! -41,-146 -45,-126 -66,-112 -102,-101 -130,-90';
const RIGHT_ARM_OUTER_EDGE = '-149,-64 -155,-26 -164,16 -171,58 -171,86 -154,109 -116,131 -80,146';
const RIGHT_HAND =
  '-52,160 -14,166 22,164 44,159 52,152 46,146 20,143 -8,143 -26,140 -29,133 -18,128 -4,127 0,121 -4,115 -22,113 -44,116 -63,116';
const RIGHT_ARM_INNER_EDGE = '-90,95 -120,66! -111,30 -102,-14! -94,22! -40,6 30,-60';
const BARE_SKIN = [NECK_AND_SHOULDER, RIGHT_ARM_OUTER_EDGE, RIGHT_HAND, RIGHT_ARM_INNER_EDGE].join(' ');
const RIGHT_FINGER_GAPS = ['-18,149 14,150 50,150', '-20,157 12,158 46,156'];
const LEFT_HAND =
  '76,110! 60,116 44,116 22,113 4,115 0,121 4,127 18,128 29,133 26,142 0,150 -46,157 -55,166 -44,175 -10,181 26,179 56,168 92,144!';
const LEFT_FINGER_GAP = '-48,168 -12,173 26,171';
const CHIN_SHADOW = '-46,-170 46,-170 50,-130 30,-116 4,-113 -24,-124';

const UPPER_ROBE =
  '50,-124! 70,-115 106,-105 135,-93 155,-64 163,-22 172,20 180,62 178,94 158,122 116,146 60,170 -60,166 -110,120 -93,78 -94,30 -100,-10!';
const SLEEVE = '122,56 110,10 104,-50 124,-100 160,-70 186,60 182,98 158,124 90,154 70,110 98,88';
const CUFF = '66,108! 82,98! 96,122 100,154! 82,162! 79,132';
const HEM = '44,-120 52,-124 72,-116! 48,-68 6,-20 -44,16 -93,38! -99,10! -54,-8 -10,-42 26,-84';
const HEM_PLEAT = '-108,30 -48,4 -2,-31 37,-76 66,-130';
const CHEST_FOLDS = [
  '-100,66 -38,42 22,-4 66,-62 90,-116',
  '-96,90 -26,70 38,22 82,-44 108,-110',
  '-70,106 -4,94 56,52 92,-8 104,-50',
  '0,112 52,92 88,54 102,16',
];
const SLEEVE_FOLDS = [
  '106,-20 122,-58 128,-100',
  '110,14 138,-22 150,-74',
  '116,44 148,16 164,-28',
  '122,62 152,54 176,24',
  '120,68 150,86 180,80',
  '108,80 130,106 156,122',
  '94,90 110,116 122,144',
];

const LEGS = completeOutline('0,96 96,98 160,118 214,140 246,176 246,218 214,246 130,260 0,266');
const SHIN_FOLDS = [
  '100,172 150,156 196,128',
  '96,200 170,184 230,150',
  '80,228 170,214 246,182',
  '60,252 160,240 240,216',
];
const LAP_DRAPE = completeOutline('0,140 100,140! 88,196 52,240 0,256');
const LAP_FOLDS = ['-84,156 -46,190 0,199 46,190 84,156', '-84,176 -44,212 0,223 44,212 84,176'];

function drawCastShadow(outline: PointList, color: string): Markup {
  return applyTransform('translate(2 4)', fillShape(outline, color, { opacity: 0.75, blur: 5 }));
}

function drawFingerGap(line: PointList): Markup {
  return strokeTapered(line, SKIN_SHADOW, 2.2, { opacity: 0.75 });
}

function renderLegs(): Promise<Markup> {
  const knee = createDome(196, 190, 52, 36, 26);
  const forms = [
    mirrorForms(knee, ...SHIN_FOLDS.map((line) => createFold(line, 4.5, 8, 2.6))),
    createPlateau(LAP_DRAPE, 6, 2.5),
    ...LAP_FOLDS.map((line) => createFold(line, 5, 8, 2.6)),
  ];
  return renderRelief(
    { outline: LEGS, edgeRadius: 16, forms, material: OCHRE_ROBE },
    ...[UPPER_ROBE, BARE_SKIN, LEFT_HAND].map((outline) => drawCastShadow(outline, ROBE_SHADOW)),
  );
}

function renderUpperRobe(): Promise<Markup> {
  const chest = createDome(10, -20, 66, 90, 34);
  const armGap = createRidge('100,-56 104,6 112,58 84,96', -12, 6);
  const forms = [
    chest,
    armGap,
    createPlateau(SLEEVE, 18, 9),
    ...[...CHEST_FOLDS, ...SLEEVE_FOLDS].map((line) => createFold(line, 4.5, 8, 2.6)),
  ];
  return renderRelief(
    { outline: UPPER_ROBE, edgeRadius: 9, forms, material: OCHRE_ROBE },
    ...[HEM, BARE_SKIN, LEFT_HAND].map((outline) => drawCastShadow(outline, ROBE_SHADOW)),
  );
}

function renderBareSkin(): Promise<Markup> {
  const forms = {
    neck: createDome(0, -140, 28, 30, 12),
    neckLine: createFold('-44,-120 -24,-106 0,-101 24,-106 44,-120', -1.4, 1.5, 4),
    collarbone: createRidge('-108,-92 -60,-93 -8,-86', 2, 5),
    chest: createDome(-46, -42, 38, 32, 14),
    shoulder: createDome(-126, -62, 19, 28, 10),
    armpit: createRidge('-100,-58 -101,-24 -104,6', -6, 4),
    upperArm: createRidge('-126,-50 -136,14 -148,84', 12, 15),
    forearm: createRidge('-160,64 -122,102 -54,140', 12, 13),
    thumbBase: createDome(-44, 130, 13, 10, 4),
  };
  return renderRelief(
    { outline: BARE_SKIN, edgeRadius: 7, forms: Object.values(forms), material: GILDED_SKIN },
    fillShape(CHIN_SHADOW, SKIN_SHADOW, { opacity: 0.7, blur: 4.5 }),
    fillShape(HEM, SKIN_SHADOW, { blur: 4 }),
    ...RIGHT_FINGER_GAPS.map(drawFingerGap),
  );
}

function renderLeftHand(): Promise<Markup> {
  return renderRelief(
    { outline: LEFT_HAND, edgeRadius: 4, forms: [createDome(52, 138, 16, 16, 6)], material: GILDED_SKIN },
    fillShape(BARE_SKIN, SKIN_SHADOW, { blur: 2.5 }),
    drawFingerGap(LEFT_FINGER_GAP),
  );
}

/** Renders the Buddha meditating on a lotus, hands in dhyana mudra. `head` comes from `renderHead`. */
export async function renderSeatedBuddha(head: Markup): Promise<Markup> {
  return createMedallion(
    GILDED_STYLE,
    drawBodhiBranches(),
    drawHalo(-224, 149),
    drawThroneBack(),
    await renderLegs(),
    await renderUpperRobe(),
    await renderLeftHand(),
    await renderRelief({ outline: CUFF, edgeRadius: 4, forms: [], material: OCHRE_ROBE }),
    await renderBareSkin(),
    await renderRelief({
      outline: HEM,
      edgeRadius: 3,
      forms: [createRidge(HEM_PLEAT, -3, 2.4)],
      material: OCHRE_ROBE,
    }),
    applyTransform('translate(0 -219) scale(0.52)', head),
    drawThroneFront(),
  );
}
