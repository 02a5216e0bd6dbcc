import type { PhotoShape } from '../../../designs/design';
import type { Ornament } from '../../../designs/frame';
import type { DrawContext } from '../../../designs/motifs/context';
import { drawLotus, drawLotusBud } from '../../../designs/motifs/lotus';
import { repeatAround } from '../../../designs/motifs/repeat';
import { drawFlourish } from '../../../designs/motifs/scroll';
import { getGoldColors } from '../../../designs/motifs/style';
import {
  drawBeads,
  drawCircle,
  drawPath,
  drawRect,
  fillPath,
  mirrorX,
  mirrorY,
  placeAt,
  strokePath,
  type Box,
  type Markup,
} from '../../../designs/motifs/svg';
import { createDrawing } from './createDrawing';
import { drawLotusPetal } from './petal';

/** A drawing that lies under the photo and shows around it. */
export interface PhotoMount {
  /** 100 units wide for a portrait shape; round shapes are wider, to show the face at the same size. */
  drawing: Ornament;
  /** The photo's box, in the drawing's units. */
  photoBox: Box;
  /** The photo's CSS `border-radius`. */
  borderRadius: string;
}

/** A semicircular top on a 3:4 box. */
const ARCH_RADIUS = '50% 50% 0 0 / 37.5% 37.5% 0 0';

/** A deep band along `pathData`, edged in gold and set with pearls. */
function drawPearlBand(
  { primary, accent, accentLight }: DrawContext,
  pathData: string,
  spacing: number,
): Markup {
  return [
    strokePath(pathData, accent, 5.4),
    strokePath(pathData, primary, 3.8),
    drawBeads(pathData, { color: accentLight, diameter: 1.4, spacing }),
  ];
}

export const PHOTO_MOUNTS: Record<PhotoShape, PhotoMount> = {
  rectangle: {
    photoBox: { x: 3.5, y: 3.5, width: 93, height: 124 },
    borderRadius: '0',
    drawing: createDrawing(100, 131, ({ accent }) =>
      drawRect({ x: 0.6, y: 0.6, width: 98.8, height: 129.8, stroke: accent, strokeWidth: 1 }),
    ),
  },
  ornate: {
    photoBox: { x: 6.5, y: 6.5, width: 87, height: 116 },
    borderRadius: '0',
    drawing: createDrawing(100, 129, (context) => {
      const { primary, accent, accentLight } = context;
      const flower = placeAt({ x: 4.2, y: 4.2 }, [
        drawRect({
          x: -3.8,
          y: -3.8,
          width: 7.6,
          height: 7.6,
          radius: 1,
          fill: accent,
          stroke: primary,
          strokeWidth: 0.5,
        }),
        drawCircle({ radius: 1.5, fill: primary, stroke: accentLight, strokeWidth: 0.6 }),
      ]);
      return [drawPearlBand(context, 'M4 4H96V125H4Z', 3.55), mirrorY(mirrorX(flower, 50), 64.5)];
    }),
  },
  rounded: {
    photoBox: { x: 3.5, y: 3.5, width: 93, height: 124 },
    borderRadius: '8% / 6%',
    drawing: createDrawing(100, 131, ({ accent }) =>
      drawRect({ x: 0.8, y: 0.8, width: 98.4, height: 129.4, radius: 10, stroke: accent, strokeWidth: 1.4 }),
    ),
  },
  offset: {
    photoBox: { x: 3.5, y: 3.5, width: 93, height: 124 },
    borderRadius: '0',
    drawing: createDrawing(100, 131, ({ accent, secondary }) => [
      fillPath('M0 0H45V60H0Z', secondary),
      fillPath('M100 131H40V55H100Z', accent),
    ]),
  },
  leaf: {
    photoBox: { x: 3.5, y: 3.5, width: 93, height: 124 },
    borderRadius: '32% 0 / 24% 0',
    drawing: createDrawing(100, 131, ({ accent }) =>
      strokePath(
        'M33.3 .8H99.2V97.7A32.5 32.5 0 0 1 66.7 130.2H.8V33.3A32.5 32.5 0 0 1 33.3 .8Z',
        accent,
        1.4,
      ),
    ),
  },
  arch: {
    photoBox: { x: 3.5, y: 3.5, width: 93, height: 124 },
    borderRadius: ARCH_RADIUS,
    drawing: createDrawing(100, 131, ({ accent }) =>
      strokePath('M.7 130.3V50A49.3 49.3 0 0 1 99.3 50V130.3Z', accent, 1.2),
    ),
  },
  chaitya: {
    photoBox: { x: 8, y: 20, width: 84, height: 112 },
    borderRadius: ARCH_RADIUS,
    drawing: createDrawing(100, 139, (context) => {
      const paint = { fill: context.primary, stroke: context.accent, strokeWidth: 0.8 };
      return [
        drawPath('M8 42C18 18 42 17 50 7C58 17 82 18 92 42Z', paint),
        placeAt(
          { x: 50, y: 9.5 },
          drawLotusBud(context, { size: 9, lineWidth: 0.35, ...getGoldColors(context) }),
        ),
        drawPearlBand(context, 'M5.5 132V62A44.5 44.5 0 0 1 94.5 62V132', 3.5),
        drawRect({ x: 0.5, y: 132, width: 99, height: 6.4, radius: 1, ...paint }),
        drawBeads('M4.5 135.2H96', { color: context.accentLight, diameter: 1.8, spacing: 3.5 }),
      ];
    }),
  },
  oval: {
    photoBox: { x: 5.5, y: 5.5, width: 93, height: 119 },
    borderRadius: '50%',
    drawing: createDrawing(104, 140, (context) => [
      drawPearlBand(context, 'M52 127A49 62 0 0 1 52 3A49 62 0 0 1 52 127', 3.5),
      placeAt({ x: 52, y: 137.5 }, [
        mirrorX(placeAt({ x: 8, y: -1.5, rotation: -17, scale: 0.9 }, drawFlourish(context, context.accent))),
        drawLotus(context, { size: 12.6, lineWidth: 0.35, ...getGoldColors(context) }),
      ]),
    ]),
  },
  circle: {
    photoBox: { x: 4, y: 4, width: 104, height: 104 },
    borderRadius: '50%',
    drawing: createDrawing(112, 112, ({ accent }) =>
      drawCircle({ x: 56, y: 56, radius: 55, stroke: accent, strokeWidth: 1.6 }),
    ),
  },
  lotus: {
    photoBox: { x: 11, y: 11, width: 96, height: 96 },
    borderRadius: '50%',
    drawing: createDrawing(118, 118, (context) => {
      const { primary, accent, accentLight, paper } = context;
      const drawPetalRing = (fill: string, detail: string): Markup =>
        repeatAround(
          context,
          32,
          placeAt(
            { y: -49.2 },
            drawLotusPetal(context, { size: 9.4, lineWidth: 0.35, fill, detail, outline: paper }),
          ),
        );
      return placeAt({ x: 59, y: 59 }, [
        placeAt({ rotation: 180 / 32 }, drawPetalRing(accent, accent)),
        drawPetalRing(primary, accentLight),
        drawCircle({ radius: 49, stroke: accent, strokeWidth: 2.4 }),
      ]);
    }),
  },
};
