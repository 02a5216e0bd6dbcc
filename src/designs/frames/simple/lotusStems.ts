import { parsePoints, traceSpline } from '../../motifs/geometry';
import { drawLotus, drawLotusBud, drawLotusPad } from '../../motifs/lotus';
import { drawFlourish } from '../../motifs/scroll';
import { getLineColors } from '../../motifs/style';
import { mirrorDiagonal, placeAt, strokePath } from '../../motifs/svg';
import { createFrame } from '../page';

/** Low ink: line-drawn lotuses, buds and leaves on long stems in the lower right corner of a single rule. */
export const lotusStems = createFrame({ top: 18, right: 26, bottom: 27, left: 18 }, (context) => {
  const { primary, accent, tint, paper } = context;
  const line = { lineWidth: 0.25, ...getLineColors(context), detail: tint };
  const lotus = drawLotus(context, { size: 10, ...line });
  const bud = drawLotusBud(context, { size: 9, ...line });
  const pad = drawLotusPad(context, {
    size: 10,
    lineWidth: 0.25,
    fill: paper,
    detail: accent,
    outline: primary,
  });
  const stems = [
    '194,289 198,262 195.4,240 196,226',
    '197,289 201,256 201,216 197,194',
    '192,289 193,270 195,252',
    '186,289 186.6,286 185,283',
    '160,289 156,286 150,284.4',
    '168,289 168,284 167,280',
  ];
  return [
    strokePath('M200 178V9H42M9 42V289H203', primary, 0.35),
    strokePath('M128 291H168M174 291H198', accent, 0.3),
    stems.map((points) => strokePath(traceSpline(parsePoints(points)), primary, 0.35)),
    [
      { x: 195.5, y: 251, rotation: -18, scale: 0.85 },
      { x: 167, y: 280, rotation: -8 },
    ].map((placement) => placeAt(placement, pad)),
    [
      { x: 196, y: 226 },
      { x: 185.4, y: 284, rotation: -6, scale: 1.1 },
    ].map((placement) => placeAt(placement, lotus)),
    [
      { x: 197, y: 194.4, rotation: -12 },
      { x: 150.4, y: 284.5, rotation: -70 },
    ].map((placement) => placeAt(placement, bud)),
    placeAt({ x: 9, y: 9 }, [
      mirrorDiagonal(placeAt({ x: 7, scale: 0.58 }, drawFlourish(context, primary))),
      placeAt({ x: 3.6, y: 3.6, rotation: -45, scale: 0.7 }, lotus),
    ]),
  ];
});
