// Conversions from points to the integer units of Office Open XML.

export function toTwips(points: number): number {
  return Math.round(points * 20);
}

export function toHalfPoints(points: number): number {
  return Math.round(points * 2);
}

export function toEighthPoints(points: number): number {
  return Math.round(points * 8);
}
