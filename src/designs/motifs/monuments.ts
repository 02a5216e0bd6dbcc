import { mixColors, type DrawContext } from './context';
import { formatPath } from './geometry';
import { defineMotif, type MotifStyle } from './style';
import {
  drawBeads,
  drawCircle,
  drawPath,
  drawRect,
  fillPath,
  mapRange,
  mirrorX,
  placeAt,
  strokePath,
  type Markup,
} from './svg';

/** A stone railing in motif units, centred on x = 0. */
function drawRailing({
  halfWidth,
  top,
  height,
  postCount,
  fill,
}: {
  halfWidth: number;
  top: number;
  height: number;
  postCount: number;
  fill: string;
}): Markup {
  const step = (2 * halfWidth) / (postCount - 0.6);
  const posts = mapRange(
    postCount,
    (index) => formatPath`M${index * step - halfWidth} ${top}v${height}h${step * 0.4}v${-height}Z`,
  );
  return [
    drawRect({ x: -halfWidth, y: top, width: 2 * halfWidth, height, fill }),
    strokePath(formatPath`M${-halfWidth} ${top + height / 3}H${halfWidth}m0 ${height / 3}H${-halfWidth}`),
    drawPath(posts.join('')),
  ];
}

/** A gateway with three bowed beams, 40 motif units high. */
function drawGateway(fill: string): Markup {
  return [
    drawPath('M-11 0V-38H11V0Z'),
    drawPath('M-6 0V-11Q-6-17 0-20Q6-17 6-11V0Z', { fill }),
    mirrorX(drawPath('M10 0V-41H14V0Z', { fill })),
    [-26, -32, -38].map((y) =>
      placeAt({ y }, [
        drawPath('M-20 0Q0-3 20 0V3.4Q0 .4-20 3.4Z', { fill }),
        mirrorX(drawCircle({ x: 20.5, y: 1.6, radius: 2.2 })),
      ]),
    ),
  ];
}

/** The Deekshabhoomi stupa at Nagpur, 2.4 times as wide as high, standing on the origin. */
export function drawDeekshabhoomi(context: DrawContext, style: MotifStyle): string {
  const { detail } = style;
  const wing = context.defineSymbol([
    drawPath('M81-33A12 12 0 0 1 105-33ZM93-48V-50M88.5-50Q93-54.5 97.5-50Z'),
    drawPath('M79-29V-33H107V-29ZM90-45V-48H96V-45Z', { fill: detail }),
    drawPath('M0-3V-24H109V-3Z'),
    drawPath(mapRange(6, (index) => `M${27 + index * 13.5}-6v-8q0-4 4-6.5q4 2.5 4 6.5v8Z`).join(''), {
      fill: detail,
    }),
  ]);
  return defineMotif(context, style, [
    drawPath('M-1.3-90V-93H1.3V-90ZM-10-93Q0-100 10-93ZM-6.5-97Q0-103.5 6.5-97Z', {
      fill: detail,
    }),
    drawPath('M-52-39C-52-66-29-85 0-85C29-85 52-66 52-39Z'),
    fillPath('M16-81C37-75 50-59 51-40H41C41-57 32-73 16-81Z', mixColors(style.fill, detail, 0.45)),
    strokePath('M-50-50Q0-55 50-50M-45-62Q0-67 45-62M-35-73Q0-77 35-73', undefined, 0.3),
    drawRailing({ halfWidth: 10, top: -90, height: 6, postCount: 4, fill: detail }),
    drawRailing({ halfWidth: 58, top: -40, height: 11, postCount: 18, fill: detail }),
    mirrorX(wing),
    drawPath('M-113-24V-29H113V-24ZM-119 0V-3H119V0Z', { fill: detail }),
    drawGateway(detail),
  ]);
}

/** The Great Stupa at Sanchi, 1.7 times as wide as high, standing on the origin. */
export function drawStupa(context: DrawContext, style: MotifStyle): string {
  const { detail } = style;
  return defineMotif(context, style, [
    strokePath('M0-78V-101'),
    drawPath('M-13-84Q0-90 13-84ZM-9-90Q0-95 9-90ZM-5.5-95.5Q0-99.5 5.5-95.5Z', { fill: detail }),
    drawPath('M-60-26C-58-52-38-68-16-71H16C38-68 58-52 60-26Z'),
    strokePath('M22-64C36-60 47-50 52-38M24-59C33-56 40-50 44-44', undefined, 0.4),
    drawRailing({ halfWidth: 15, top: -79, height: 8, postCount: 5, fill: detail }),
    drawPath('M-68 0V-23H68V0Z'),
    drawRailing({ halfWidth: 68, top: -31, height: 8, postCount: 20, fill: detail }),
    drawRailing({ halfWidth: 84, top: -14, height: 14, postCount: 18, fill: detail }),
    drawRect({ x: -86, y: -17, width: 172, height: 3.4, radius: 1.7 }),
    placeAt({ scale: 1.15 }, drawGateway(detail)),
  ]);
}

/** The horseshoe window of a rock-cut chaitya hall, 1.4 times as wide as high, standing on the origin. */
export function drawChaityaWindow(context: DrawContext, style: MotifStyle): string {
  const { detail, outline } = style;
  return defineMotif(context, style, [
    drawPath(
      'M-46 0C-60 0-68-6-69-16C-62-10-55-10-49-15C-62-44-46-75-17-84C-8-87-3-92 0-100C3-92 8-87 17-84C46-75 62-44 49-15C55-10 62-10 69-16C68-6 60 0 46 0Z',
    ),
    drawBeads('M-40-8C-58-40-38-77 0-77C38-77 58-40 40-8', { color: outline, diameter: 4, spacing: 7.6 }),
    drawPath('M-29 0C-50-30-36-69 0-69C36-69 50-30 29 0Z', {
      fill: outline,
      stroke: detail,
      strokeWidth: 2.5,
    }),
    strokePath('M-24 0C-43-28-30-62 0-62C30-62 43-28 24 0', style.fill, 2),
  ]);
}

/** A Bodhi tree with a round crown of single leaves, standing on the origin. */
export function drawBodhiTree(context: DrawContext, style: MotifStyle): string {
  const leaf = 'M0 0C5 2 8-3 5-8C3-11 1-11 0-17C-1-11-3-11-5-8C-8-3-5 2 0 0Z';
  const rows = [
    { radius: 36, leafCount: 13, fill: style.fill },
    { radius: 23, leafCount: 8, fill: style.detail },
    { radius: 10, leafCount: 5, fill: style.fill },
  ];
  const crown = rows.map(({ radius, leafCount, fill }) => {
    const symbol = context.defineSymbol(placeAt({ y: -radius }, drawPath(leaf, { fill })));
    return mapRange(leafCount, (index) =>
      placeAt({ rotation: -115 + (230 * index) / (leafCount - 1) }, symbol),
    );
  });
  return defineMotif(context, style, [
    fillPath(
      'M-13 0Q-2-6-4-26Q-10-34-22-37Q-8-38-2-33L0-56L2-33Q8-38 22-37Q10-34 4-26Q2-6 13 0Z',
      style.fill,
    ),
    placeAt({ y: -47 }, crown),
  ]);
}
