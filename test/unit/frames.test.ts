import sharp from 'sharp';

import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM, type Frame, type Palette } from '../../src/designs/frame';
import { FRAMES } from '../../src/designs/frames';
import { renderMarkup } from '../../src/designs/motifs/context';
import { getPolarPoint } from '../../src/designs/motifs/geometry';
import { mapRange, type Box } from '../../src/designs/motifs/svg';
import { drawWheel } from '../../src/designs/motifs/wheel';
import { ORNAMENTS } from '../../src/designs/ornaments';

const PIXELS_PER_MM = 2;
const MAX_MARKUP_LENGTH = 25_000;
const PALETTE: Palette = {
  paper: '#fffcf3',
  ink: '#1d1f2b',
  primary: '#16296b',
  accent: '#c99a35',
  secondary: '#5f86d1',
  tint: '#f5ecd3',
};
const PDF_SAFE_TAGS = ['defs', 'g', 'use', 'path', 'rect', 'circle', 'clipPath', 'linearGradient', 'stop'];

/** Returns one alpha byte for each pixel of `markup` inside `box`, row by row. */
function rasterizeAlpha(markup: string, { x, y, width, height }: Box): Promise<Buffer> {
  const size = `width="${width * PIXELS_PER_MM}" height="${height * PIXELS_PER_MM}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${x} ${y} ${width} ${height}">${markup}</svg>`;
  return sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
}

async function countPaintedPixels(markup: string, box: Box): Promise<number> {
  const alphaValues = await rasterizeAlpha(markup, box);
  return alphaValues.filter((alpha) => alpha > 0).length;
}

function getTextArea({ insets: { top, right, bottom, left } }: Frame): Box {
  return { x: left, y: top, width: PAGE_WIDTH_MM - left - right, height: PAGE_HEIGHT_MM - top - bottom };
}

function findUnsupportedTags(markup: string): string[] {
  const tagNames = markup.match(/(?<=<)\w+/g) ?? [];
  return tagNames.filter((tagName) => !PDF_SAFE_TAGS.includes(tagName));
}

describe.each(Object.entries(FRAMES))('frame %s', (_id, frame) => {
  const markup = frame.draw(PALETTE);

  test('paints the top margin', async () => {
    const topMargin = { x: 0, y: 0, width: PAGE_WIDTH_MM, height: frame.insets.top };
    expect(await countPaintedPixels(markup, topMargin)).toBeGreaterThan(0);
  });

  test('paints nothing in the text area', async () => {
    expect(await countPaintedPixels(markup, getTextArea(frame))).toBe(0);
  });

  test('has insets of at least 10 mm', () => {
    expect(Math.min(...Object.values(frame.insets))).toBeGreaterThanOrEqual(10);
  });

  test('has a text area of at least 160 x 238 mm', () => {
    const { width, height } = getTextArea(frame);
    expect(width).toBeGreaterThanOrEqual(160);
    expect(height).toBeGreaterThanOrEqual(238);
  });

  test('uses only elements that the PDF converter supports', () => {
    expect(findUnsupportedTags(markup)).toEqual([]);
  });

  test('has less than 25 KB of markup', () => {
    expect(markup.length).toBeLessThan(MAX_MARKUP_LENGTH);
  });
});

test('the text area check detects a border that is wider than its insets', async () => {
  const frame = { ...FRAMES.lotusBand, insets: { top: 10, right: 10, bottom: 10, left: 10 } };
  expect(await countPaintedPixels(frame.draw(PALETTE), getTextArea(frame))).toBeGreaterThan(0);
});

describe.each(Object.entries(ORNAMENTS))('ornament %s', (_id, { width, height, draw }) => {
  const markup = draw(PALETTE);

  test('paints inside its viewBox only', async () => {
    const insideCount = await countPaintedPixels(markup, { x: 0, y: 0, width, height });
    const totalCount = await countPaintedPixels(markup, {
      x: -5,
      y: -5,
      width: width + 10,
      height: height + 10,
    });
    expect(insideCount).toBeGreaterThan(0);
    expect(totalCount).toBe(insideCount);
  });

  test('uses only elements that the PDF converter supports', () => {
    expect(findUnsupportedTags(markup)).toEqual([]);
  });
});

test('the wheel has 24 spokes', async () => {
  const radius = 100;
  const markup = renderMarkup(PALETTE, (context) => drawWheel(context, { radius, color: PALETTE.primary }));
  const alphaValues = await rasterizeAlpha(markup, {
    x: -radius,
    y: -radius,
    width: 2 * radius,
    height: 2 * radius,
  });
  const centre = radius * PIXELS_PER_MM;
  function isPaintedAt(angle: number): boolean {
    const { x, y } = getPolarPoint(centre / 2, angle);
    return alphaValues.readUInt8(Math.round(centre + y) * 2 * centre + Math.round(centre + x)) > 127;
  }

  const spokeEdges = mapRange(360, (angle) => isPaintedAt(angle) && !isPaintedAt(angle - 1)).filter(Boolean);

  expect(spokeEdges).toHaveLength(24);
});
