import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../../../designs/frame';
import type { DrawContext } from '../../../designs/motifs/context';
import { drawLotus } from '../../../designs/motifs/lotus';
import { drawMandala } from '../../../designs/motifs/mandala';
import { tileAlong } from '../../../designs/motifs/repeat';
import { drawFlourish, drawSlimVine } from '../../../designs/motifs/scroll';
import { getGoldColors } from '../../../designs/motifs/style';
import { drawRect, mirrorX, placeAt, type Markup } from '../../../designs/motifs/svg';
import { createDrawing } from './createDrawing';
import { drawLotusPetal } from './petal';

export const PETAL_EDGE_MM = 4;
export const BANNER_VINE_MM = 12;
export const COLUMN_MANDALA_RADIUS_MM = 29;

/** A gold line along the x axis with petals hanging from it. */
function drawPetalEdge(context: DrawContext, length: number): Markup {
  const { accent, primary } = context;
  const petal = drawLotusPetal(context, {
    size: 3,
    lineWidth: 0.01,
    fill: accent,
    detail: primary,
    outline: accent,
  });
  return [
    tileAlong(context, { end: length, spacing: 3 }, placeAt({ y: 0.8, scaleY: -1 }, petal)),
    drawRect({ x: 0, y: 0, width: length, height: 1, fill: accent }),
  ];
}

function drawSpray(context: DrawContext): Markup {
  return placeAt({ x: 1, y: 6 }, drawFlourish(context, context.accent));
}

/** Ornaments that belong to a layout, whatever the design. */
export const LAYOUT_ORNAMENTS = {
  'bottom-edge': createDrawing(PAGE_WIDTH_MM, PETAL_EDGE_MM, (context) =>
    drawPetalEdge(context, PAGE_WIDTH_MM),
  ),
  'right-edge': createDrawing(PETAL_EDGE_MM, PAGE_HEIGHT_MM, (context) =>
    placeAt({ y: PAGE_HEIGHT_MM, rotation: -90 }, drawPetalEdge(context, PAGE_HEIGHT_MM)),
  ),
  'banner-vine': createDrawing(PAGE_WIDTH_MM, BANNER_VINE_MM, (context) => [
    placeAt({ y: 6.4 }, drawSlimVine(context, { end: PAGE_WIDTH_MM, flowerColor: context.accentLight })),
    drawRect({ x: 0, y: 11.3, width: PAGE_WIDTH_MM, height: 0.4, fill: context.accent }),
  ]),
  'column-mandala': createDrawing(2 * COLUMN_MANDALA_RADIUS_MM, COLUMN_MANDALA_RADIUS_MM, (context) =>
    placeAt(
      { x: COLUMN_MANDALA_RADIUS_MM },
      drawMandala(context, { size: COLUMN_MANDALA_RADIUS_MM, ...getGoldColors(context) }),
    ),
  ),
  'left-spray': createDrawing(46, 12, (context) => placeAt({ x: 46, scaleX: -1 }, drawSpray(context))),
  'right-spray': createDrawing(46, 12, drawSpray),
  'panel-lotus': createDrawing(50, 16, (context) =>
    placeAt({ x: 25, y: 13 }, [
      mirrorX(placeAt({ x: 5, y: 0.6, scale: 0.44 }, drawFlourish(context, context.accent))),
      drawLotus(context, { size: 11, ...getGoldColors(context) }),
    ]),
  ),
};
