import sharp from 'sharp';

import { getBounds, sampleSpline } from '../drawing/spline';
import type { PointList } from '../drawing/spline';
import { clipToShape, strokeOutline } from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { createPlateau } from './forms';
import type { Form } from './forms';
import { blurMap, createHeightMap, getValue, rasterizeMask } from './heightMap';
import type { HeightMap } from './heightMap';

export interface Material {
  /** `#rrggbb` colors, evenly spaced from the deepest shadow to the brightest highlight. */
  colorRamp: string[];
  /** Brightness added at the center of a specular highlight, from 0 to 1. */
  gloss: number;
  /** Color of a fine line along the outline, for a material pale enough to vanish in a photocopy. */
  outlineColor?: string;
}

export interface Relief {
  outline: PointList;
  /** Width of the band along `outline` in which the surface curves away from the viewer. */
  edgeRadius: number;
  forms: Form[];
  material: Material;
}

type Vector = [x: number, y: number, z: number];

/** Unit vectors. The key light is at the viewer's upper left; the fill light is at the lower right. */
const KEY_LIGHT: Vector = [-0.4, -0.52, 0.755];
const KEY_LIGHT_HALFWAY: Vector = [-0.213, -0.278, 0.937];
const FILL_LIGHT: Vector = [0.85, 0.5, -0.16];
const AMBIENT_STRENGTH = 0.1;
const KEY_STRENGTH = 0.72;
const FILL_STRENGTH = 0.2;
const OCCLUSION_BLUR = 7;
const OCCLUSION_STRENGTH = 0.045;
/** Darkening along the outline keeps the lit side distinct from a pale ground. */
const CONTOUR_STRENGTH = 0.66;
const CONTOUR_BLUR = 4;
const OUTLINE_WIDTH = 4.4;
const MAP_MARGIN = 16;

function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

function getNormal(map: HeightMap, x: number, y: number): Vector {
  const slopeX = (getValue(map, x + 1, y) - getValue(map, x - 1, y)) / 2;
  const slopeY = (getValue(map, x, y + 1) - getValue(map, x, y - 1)) / 2;
  const length = Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
  return [-slopeX / length, -slopeY / length, 1 / length];
}

/** Returns a value from 0 to 1. `cavityDepth` is how far the surface lies below its surroundings. */
function getBrightness(normal: Vector, cavityDepth: number, gloss: number): number {
  const key = ((1 + getDotProduct(normal, KEY_LIGHT)) / 2) ** 2;
  const fill = Math.max(0, getDotProduct(normal, FILL_LIGHT));
  const specular = Math.max(0, getDotProduct(normal, KEY_LIGHT_HALFWAY)) ** 22;
  const diffuse = AMBIENT_STRENGTH + KEY_STRENGTH * key + FILL_STRENGTH * fill * fill;
  return Math.min(1, (diffuse + gloss * specular) / (1 + OCCLUSION_STRENGTH * Math.max(0, cavityDepth)));
}

/** Expands `colorRamp` to 256 RGB triples. */
function buildPalette(colorRamp: string[]): number[][] {
  const colors = colorRamp.map((color) => Buffer.from(color.slice(1), 'hex'));
  return Array.from({ length: 256 }, (_, level) => {
    const position = (level / 255) * (colors.length - 1);
    return [0, 1, 2].map((channel) => {
      const darker = colors[Math.floor(position)]?.[channel] ?? 0;
      const lighter = colors[Math.ceil(position)]?.[channel] ?? 0;
      return Math.round(darker + (lighter - darker) * (position % 1));
    });
  });
}

function shadeMap(map: HeightMap, { outline, material }: Relief): Buffer {
  const interior = blurMap(rasterizeMask(outline, MAP_MARGIN), CONTOUR_BLUR);
  const palette = buildPalette(material.colorRamp);
  const surroundings = blurMap(map, OCCLUSION_BLUR);
  const pixels = Buffer.alloc(map.values.length * 3);
  map.values.forEach((height, index) => {
    const x = map.x + (index % map.width);
    const y = map.y + Math.floor(index / map.width);
    const brightness = getBrightness(
      getNormal(map, x, y),
      getValue(surroundings, x, y) - height,
      material.gloss,
    );
    const contour = 1 - CONTOUR_STRENGTH * (1 - getValue(interior, x, y));
    pixels.set(palette[Math.round(brightness * contour * 255)] ?? [], index * 3);
  });
  return pixels;
}

/** Models `relief` as a height map and lights it. `overlays` are painted on top, clipped to its outline. */
export async function renderRelief(relief: Relief, ...overlays: Markup[]): Promise<Markup> {
  const { outline, edgeRadius, forms, material } = relief;
  const map = createHeightMap(getBounds(sampleSpline(outline, 'closed', 8), MAP_MARGIN));
  const roundedEdge = [
    createPlateau(outline, 2.2 * edgeRadius, edgeRadius),
    createPlateau(outline, 0.7 * edgeRadius, edgeRadius / 3),
  ];
  [...roundedEdge, ...forms].forEach((applyForm) => applyForm(map));

  const { x, y, width, height } = map;
  const png = await sharp(shadeMap(map, relief), { raw: { width, height, channels: 3 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
  const image = `<image x="${x}" y="${y}" width="${width}" height="${height}" href="data:image/png;base64,${png.toString('base64')}"/>`;
  const outlineStroke = material.outlineColor
    ? strokeOutline(outline, material.outlineColor, OUTLINE_WIDTH)
    : '';
  return clipToShape(outline, image, outlineStroke, ...overlays);
}
