import { mixColors } from '../../motifs/context';
import { traceDiamond } from '../../motifs/geometry';
import { drawBodhiTree, drawDeekshabhoomi, drawStupa } from '../../motifs/monuments';
import { drawFlourish } from '../../motifs/scroll';
import { getLineColors } from '../../motifs/style';
import {
  drawBeads,
  drawCircle,
  drawRect,
  fillPath,
  mirrorDiagonal,
  placeAt,
  strokePath,
} from '../../motifs/svg';
import { CENTRE_X, createFrame, createInsets, drawRule, mirrorLeftToRight } from '../page';

/** Low ink: Deekshabhoomi and Bodhi trees drawn in line at the foot of a fine double rule. */
export const deekshabhoomiLine = createFrame(createInsets({ sides: 17, top: 16, bottom: 38 }), (context) => {
  const { primary, accent, accentLight } = context;
  const groundY = 288.4;
  const tree = drawBodhiTree(context, { size: 17, fill: accent, detail: primary, outline: context.paper });
  return [
    drawRule({ inset: 7.4, color: primary, width: 0.5 }),
    drawRule({ inset: 8.6, color: primary, width: 0.2 }),
    mirrorLeftToRight(context, [
      placeAt({ x: 11, y: 11 }, [
        mirrorDiagonal([
          strokePath('M2.6 0H18', accent, 0.25),
          drawCircle({ x: 19.4, radius: 0.45, fill: accent }),
        ]),
        fillPath(traceDiamond(1.3), primary),
      ]),
      [
        { x: 61, scale: 1 },
        { x: 44, scale: 0.72 },
      ].map((placement) => placeAt({ ...placement, y: groundY }, tree)),
    ]),
    placeAt(
      { x: CENTRE_X, y: groundY },
      drawDeekshabhoomi(context, {
        size: 25.8,
        ...getLineColors(context),
        detail: mixColors(accentLight, context.paper, 0.4),
      }),
    ),
  ];
});

/** Low ink: the Sanchi stupa drawn in line between two scrolls, at the foot of a round-cornered rule. */
export const stupaLine = createFrame(createInsets({ sides: 17, top: 16, bottom: 37 }), (context) => {
  const { primary, accent, tint } = context;
  return [
    drawRect({ x: 7.5, y: 7.5, width: 195, height: 282, radius: 9, stroke: primary, strokeWidth: 0.45 }),
    mirrorLeftToRight(context, [
      drawBeads('M105 9.4H16.5A7.1 7.1 0 0 0 9.4 16.5V280.5A7.1 7.1 0 0 0 16.5 287.6H36', {
        color: accent,
        diameter: 0.65,
        spacing: 1.8,
      }),
      placeAt({ x: 80, y: 283, scaleX: -1 }, drawFlourish(context, accent)),
    ]),
    placeAt(
      { x: CENTRE_X, y: 289.5 },
      drawStupa(context, { size: 26, ...getLineColors(context), detail: tint }),
    ),
  ];
});
