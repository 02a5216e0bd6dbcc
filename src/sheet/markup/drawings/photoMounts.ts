import type { PhotoShape } from '../../../designs/design';
import type { Ornament } from '../../../designs/frame';
import type { DrawContext } from '../../../designs/motifs/context';
import { drawFlower } from '../../../designs/motifs/flower';
import { drawFlourish } from '../../../designs/motifs/scroll';
import {
  drawBeads,
  drawCircle,
  drawRect,
  mirrorDiagonal,
  mirrorX,
  mirrorY,
  placeAt,
  strokePath,
  type Box,
  type Markup,
} from '../../../designs/motifs/svg';
import { createDrawing } from './createDrawing';

/** A drawing that lies under the photo and shows around it. */
export interface PhotoMount {
  /** 100 units wide for a portrait shape; the circle is wider, to show the face at the same size. */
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

/** No mount has a halo, a garland, a finial or a pedestal, which mark the portrait of a deity or of the dead. */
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
  notched: {
    photoBox: { x: 6.5, y: 6.5, width: 87, height: 116 },
    borderRadius: '0',
    drawing: createDrawing(100, 129, ({ primary, accent }) => [
      strokePath(
        'M6 .8H94A5.2 5.2 0 0 0 99.2 6V123A5.2 5.2 0 0 0 94 128.2H6A5.2 5.2 0 0 0 .8 123V6A5.2 5.2 0 0 0 6 .8Z',
        primary,
        1.3,
      ),
      drawRect({ x: 5.2, y: 5.2, width: 89.6, height: 118.6, fill: accent }),
      mirrorY(mirrorX(drawCircle({ x: 1.6, y: 1.6, radius: 1.5, fill: accent }), 50), 64.5),
    ]),
  },
  scrolled: {
    photoBox: { x: 8, y: 8, width: 84, height: 112 },
    borderRadius: '0',
    drawing: createDrawing(100, 128, (context) => {
      const { primary, accent } = context;
      const corner = context.defineSymbol(
        placeAt({ x: 3.6, y: 3.6 }, [
          mirrorDiagonal(placeAt({ x: 3.6, scale: 0.75 }, drawFlourish(context, accent))),
          drawFlower(context, { radius: 3.6, color: primary }),
        ]),
      );
      return [
        drawRect({ x: 7.2, y: 7.2, width: 85.6, height: 113.6, fill: primary }),
        corner,
        placeAt({ x: 100, y: 128, rotation: 180 }, corner),
      ];
    }),
  },
  cushion: {
    photoBox: { x: 4.5, y: 4.5, width: 91, height: 107 },
    borderRadius: '13.2% / 11.2%',
    drawing: createDrawing(100, 116, ({ primary, accent }) => [
      drawRect({ x: 0.5, y: 0.5, width: 99, height: 115, radius: 16, stroke: accent, strokeWidth: 0.9 }),
      drawRect({ x: 2.8, y: 2.8, width: 94.4, height: 110.4, radius: 13.7, fill: primary }),
    ]),
  },
  circle: {
    photoBox: { x: 4, y: 4, width: 104, height: 104 },
    borderRadius: '50%',
    drawing: createDrawing(112, 112, ({ accent }) =>
      drawCircle({ x: 56, y: 56, radius: 55, stroke: accent, strokeWidth: 1.6 }),
    ),
  },
};
