import { defineFoil, mixColors } from '../../motifs/context';
import { traceCopies } from '../../motifs/geometry';
import { drawBodhiTree, drawDeekshabhoomi } from '../../motifs/monuments';
import { getGoldColors } from '../../motifs/style';
import { drawBeads, fillPath, mapRange, placeAt, strokePath } from '../../motifs/svg';
import { drawWheel } from '../../motifs/wheel';
import {
  CENTRE_X,
  createFrame,
  createInsets,
  drawBar,
  drawRule,
  mirrorLeftToRight,
  tracePageRect,
} from '../page';

const GROUND_Y = 289;
/** The anticlockwise opening in the deep mount, with shoulders that curve down to the night sky. */
const OPENING =
  'M18 11A7 7 0 0 1 11 18V246C11 258 18 262 32 262C60 262 76 256.6 105 256.6C134 256.6 150 262 178 262C192 262 199 258 199 246V18A7 7 0 0 1 192 11Z';

/** Deekshabhoomi in ivory and gold among Bodhi trees against a rayed sky, at the foot of a deep pearl border. */
export const deekshabhoomi = createFrame(
  createInsets({ sides: 20.5, top: 15.5, bottom: 43.5 }),
  (context) => {
    const { primary, accent, accentLight, paper } = context;
    const gold = getGoldColors(context);
    const tree = drawBodhiTree(context, { size: 24, ...gold });
    const rays = fillPath(
      traceCopies(
        'M-.25-14L0-50L.25-14Z',
        mapRange(30, (index) => ({ rotation: (index - 14.5) * 7 })),
      ),
      mixColors(primary, accent, 0.5),
    );
    return [
      fillPath(tracePageRect(5) + OPENING, primary),
      context.clipToPath(tracePageRect(5) + OPENING, placeAt({ x: CENTRE_X, y: 280 }, rays)),
      strokePath(OPENING, accent, 0.8),
      drawRule({ inset: 5.9, color: accent, width: 0.25 }),
      mirrorLeftToRight(context, [
        drawBeads('M105 8.3H17M8.3 18V258', { color: accentLight, diameter: 1.3, spacing: 2.5 }),
        placeAt({ x: 11.3, y: 11.3 }, drawWheel(context, { radius: 4.6, color: accentLight })),
        [
          { x: 20, scale: 1 },
          { x: 42.5, scale: 0.8 },
          { x: 59.5, scale: 0.58 },
        ].map((placement) => placeAt({ ...placement, y: GROUND_Y }, tree)),
      ]),
      placeAt(
        { x: CENTRE_X, y: GROUND_Y },
        drawDeekshabhoomi(context, { size: 29.8, fill: paper, detail: accent, outline: primary }),
      ),
      drawBar({ inset: 5.9, top: GROUND_Y, bottom: 291.1, fill: defineFoil(context) }),
    ];
  },
);
