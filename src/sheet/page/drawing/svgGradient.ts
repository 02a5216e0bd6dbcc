import type { Gradient } from './drawing';
import { measureShape, readNumber } from './svgGeometry';

/** Converts a gradient element to the coordinates of `shape`. A radial gradient stays circular. */
export function readGradient(definition: Element, shape: Element): Gradient {
  const read = (name: string, defaultValue: number): number => readNumber(definition, name, defaultValue);
  const isInUserSpace = definition.getAttribute('gradientUnits') === 'userSpaceOnUse';
  const { x, y, width, height } = isInUserSpace ? new DOMRect(0, 0, 1, 1) : measureShape(shape);
  const toUserSpace = (unitX: number, unitY: number): [number, number] => [
    x + unitX * width,
    y + unitY * height,
  ];
  const stops = Array.from(definition.children, (stop) => {
    if (stop.hasAttribute('stop-opacity')) throw new Error('SVG attribute stop-opacity is not supported');
    return { offset: readNumber(stop, 'offset'), color: stop.getAttribute('stop-color') ?? '#000000' };
  });

  if (definition.tagName === 'radialGradient') {
    const center = toUserSpace(read('cx', 0.5), read('cy', 0.5));
    return { kind: 'radial', stops, circles: [...center, 0, ...center, read('r', 0.5) * width] };
  }

  // Stretching the unit square tilts the lines of equal colour, and the new axis must be their normal.
  const [startX, startY] = toUserSpace(read('x1', 0), read('y1', 0));
  const deltaX = read('x2', 1) - read('x1', 0);
  const deltaY = read('y2', 0) - read('y1', 0);
  const [normalX, normalY] = [deltaX / width, deltaY / height];
  const scale = (deltaX ** 2 + deltaY ** 2) / (normalX ** 2 + normalY ** 2);
  return {
    kind: 'linear',
    stops,
    points: [startX, startY, startX + normalX * scale, startY + normalY * scale],
  };
}
