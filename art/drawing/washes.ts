import type { PointList } from './spline';
import { fillShape, stackLayers, strokeTapered } from './svg';
import type { Markup, PaintOptions } from './svg';

/** A shadow or highlight: either a filled outline or a tapered line. */
type Wash = PaintOptions & ({ outline: PointList } | { line: PointList; width: number });

/** Washes of one color, keyed by the feature that each one shades. */
export type Washes = Record<string, Wash>;

export function drawWashes(washes: Washes, color: string): Markup {
  return stackLayers(
    ...Object.values(washes).map((wash) =>
      'outline' in wash
        ? fillShape(wash.outline, color, wash)
        : strokeTapered(wash.line, color, wash.width, wash),
    ),
  );
}
