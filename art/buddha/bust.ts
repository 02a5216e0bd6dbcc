import { applyTransform, fillShape } from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { createMedallion, GILDED_STYLE } from '../medallion';
import { drawBodhiBranches } from '../motifs/bodhiBranches';
import { createDome, createFold, createPlateau, createRidge, mirrorForms } from '../relief/forms';
import { renderRelief } from '../relief/renderRelief';
import { CHIN_SHADOW, COLLARBONE, NECK, NECK_LINES, ROBE, ROBE_FOLDS, ROBE_HEM, TORSO } from './bustShapes';
import { drawHalo } from './halo';
import { GILDED_SKIN, OCHRE_ROBE, SKIN_SHADOW } from './materials';

function renderTorso(): Promise<Markup> {
  const forms = [
    createPlateau(NECK, 22, 18),
    createDome(0, 330, 170, 90, 20),
    createDome(-236, 320, 34, 44, 10),
    mirrorForms(createRidge(COLLARBONE, 3.6, 9)),
    ...NECK_LINES.map((line) => createFold(line, -1.2, 2.2, 6)),
  ];
  return renderRelief(
    { outline: TORSO, edgeRadius: 18, forms, material: GILDED_SKIN },
    fillShape(CHIN_SHADOW, SKIN_SHADOW, { opacity: 0.7, blur: 9 }),
    fillShape(ROBE, SKIN_SHADOW, { opacity: 0.9, blur: 6 }),
  );
}

function renderRobe(): Promise<Markup> {
  const forms = [createPlateau(ROBE_HEM, 7, 2), ...ROBE_FOLDS.map((line) => createFold(line, 7, 10, 3.5))];
  return renderRelief({ outline: ROBE, edgeRadius: 6, forms, material: OCHRE_ROBE });
}

/** Renders the head and shoulders, with the robe over his left shoulder. `head` comes from `renderHead`. */
export async function renderBuddhaBust(head: Markup): Promise<Markup> {
  return createMedallion(
    GILDED_STYLE,
    drawBodhiBranches(),
    drawHalo(-110, 244),
    applyTransform('translate(0 -52)', await renderTorso(), await renderRobe(), head),
  );
}
