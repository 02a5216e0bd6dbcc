import { drawRect, type Box, type Markup } from './svg';

/** Blue, yellow, red, white and orange. The order is fixed, so never mirror a drawing that uses them. */
export const PANCHSHEEL_COLORS = ['#1c3f9e', '#f6c915', '#d0242b', '#ffffff', '#ee7d1a'] as const;

/** Five vertical stripes that fill `box`. The `outline` keeps the white one visible. */
export function drawPanchsheelStripes(box: Box, outline: string): Markup {
  const width = box.width / PANCHSHEEL_COLORS.length;
  return [
    PANCHSHEEL_COLORS.map((fill, index) => drawRect({ ...box, x: box.x + index * width, width, fill })),
    drawRect({ ...box, stroke: outline, strokeWidth: 0.18 }),
  ];
}

/** The flag: the five stripes, then a sixth that stacks all five colours. */
export function drawPanchsheelFlag(box: Box, outline: string): Markup {
  const colorCount = PANCHSHEEL_COLORS.length;
  const width = box.width / (colorCount + 1);
  const height = box.height / colorCount;
  const x = box.x + colorCount * width;
  return [
    PANCHSHEEL_COLORS.map((fill, index) => drawRect({ x, y: box.y + index * height, width, height, fill })),
    drawPanchsheelStripes({ ...box, width: colorCount * width }, 'none'),
    drawRect({ ...box, stroke: outline, strokeWidth: 0.18 }),
  ];
}
