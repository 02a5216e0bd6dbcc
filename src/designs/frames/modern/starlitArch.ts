import { parsePoints, traceCopies } from '../../motifs/geometry';
import { drawBeadRing, repeatDown } from '../../motifs/repeat';
import { drawCircle, fillPath, placeAt, strokePath } from '../../motifs/svg';
import { CENTRE_X, createFrame, createInsets, mirrorLeftToRight, repeatAcross, tracePageRect } from '../page';

const OPENING = 'M105 21C60 21 11 24 11 50V280Q11 286 17 286H193Q199 286 199 280V50C199 24 150 21 105 21Z';
const KEYLINE = 'M105 23C61 23 13 26 13 50V279Q13 284 18 284H192Q197 284 197 279V50C197 26 149 23 105 23Z';
const STAR = 'M0-1Q.14-.14 1 0Q.14 .14 0 1Q-.14 .14-1 0Q-.14-.14 0-1Z';

/** A four-pointed star of `radius` at each of `points` (`"x,y x,y"`). */
function drawStars(points: string, radius: number, color: string): string {
  return fillPath(
    traceCopies(
      STAR,
      parsePoints(points).map((point) => ({ ...point, scale: radius })),
    ),
    color,
  );
}

/** A night sky with gold stars and the full moon, round an arched opening. */
export const starlitArch = createFrame(createInsets({ sides: 20, top: 37.5, bottom: 17 }), (context) => {
  const { primary, accent, accentLight, secondaryLight, paper } = context;
  const borderStar = drawStars('0,0', 2.2, accentLight);
  return [
    fillPath(tracePageRect(0) + OPENING, primary),
    strokePath(OPENING, accent, 1),
    strokePath(KEYLINE, accent, 0.25),
    mirrorLeftToRight(context, [
      drawStars('14,15 41,11 72,11', 3.8, accentLight),
      drawStars('27,20 27,8 8,29 55,15 60,7 87,13', 2, accent),
      drawStars('6,7 19,6 17,27 6,20 35,19 47,19 50,6 66,17 80,6 80,17 92,6 6,38 34,5', 0.9, secondaryLight),
      placeAt(
        { x: 6 },
        repeatDown(context, { start: 42, end: 284, spacing: 14 }, [
          borderStar,
          drawStars('0,7', 0.9, accent),
        ]),
      ),
    ]),
    repeatAcross(context, { inset: 7, y: 291, spacing: 14 }, [
      borderStar,
      drawStars('-7,0 7,0', 0.9, accent),
    ]),
    placeAt({ x: CENTRE_X, y: 11.2 }, [
      drawBeadRing({ radius: 7.4, count: 32, color: accent, diameter: 0.6 }),
      drawCircle({ radius: 5.8, fill: paper, stroke: accentLight, strokeWidth: 0.8 }),
    ]),
  ];
});
