import type { Design } from '../design';
import { MODERN_DESIGNS } from './modern';
import { SIMPLE_DESIGNS } from './simple';
import { TRADITIONAL_DESIGNS } from './traditional';

/** Returns the first design of each list, then the second of each, and so on. */
function interleaveDesigns(lists: Design[][]): Design[] {
  const length = Math.max(...lists.map((list) => list.length));
  return Array.from({ length }, (_, index) => lists.flatMap((list) => list[index] ?? [])).flat();
}

/** In gallery order. The first is the default. */
export const DESIGNS: readonly Design[] = interleaveDesigns([
  TRADITIONAL_DESIGNS,
  MODERN_DESIGNS,
  SIMPLE_DESIGNS,
]);

/** Returns the design with `id`, or the default design if there is none. */
export function getDesign(id: string): Design {
  return DESIGNS.find((design) => design.id === id) ?? TRADITIONAL_DESIGNS[0];
}
