import type { Ornament } from './frame';
import { renderMarkup, type DrawContext } from './motifs/context';
import { drawFlower } from './motifs/flower';
import { formatPath, traceDiamond } from './motifs/geometry';
import { drawBodhiLeaf } from './motifs/leaf';
import { drawLotus, drawLotusRosette } from './motifs/lotus';
import { drawPanchsheelStripes } from './motifs/panchsheel';
import { drawFlourish, drawLeaflets } from './motifs/scroll';
import { getLineColors, getSolidColors } from './motifs/style';
import {
  drawCircle,
  fillPath,
  mapRange,
  mirrorX,
  mirrorY,
  placeAt,
  strokePath,
  type Markup,
} from './motifs/svg';
import { drawWheel } from './motifs/wheel';

/** `draw` receives coordinates whose origin is the centre of the ornament. */
function createOrnament(width: number, height: number, draw: (context: DrawContext) => Markup): Ornament {
  return {
    width,
    height,
    draw: (palette) =>
      renderMarkup(palette, (context) => placeAt({ x: width / 2, y: height / 2 }, draw(context))),
  };
}

function createDivider(draw: (context: DrawContext) => Markup): Ornament {
  return createOrnament(60, 6, draw);
}

function createBullet(draw: (context: DrawContext) => Markup): Ornament {
  return createOrnament(5, 5, draw);
}

/** A rule that narrows from `startX` to a point at the divider's right end. */
function drawTaperedRule(startX: number, color: string): string {
  return fillPath(formatPath`M${startX} 0l1.5-.3L29.8-.04V.04L${startX + 1.5} .3Z`, color);
}

export const ORNAMENTS = {
  /** A lotus between two leafy gold scrolls. */
  lotusDivider: createDivider((context) => [
    mirrorX(placeAt({ x: 4.8, y: 0.4, scale: 0.56 }, drawFlourish(context, context.accent))),
    placeAt({ y: 2.2 }, drawLotus(context, { size: 5, lineWidth: 0.14, ...getSolidColors(context) })),
  ]),
  /** The 24-spoke wheel between beads and tapered rules. */
  wheelDivider: createDivider((context) => [
    drawWheel(context, { radius: 2.9, color: context.primary }),
    mirrorX([
      drawCircle({ x: 4.6, radius: 0.65, fill: context.accent }),
      drawCircle({ x: 6.4, radius: 0.45, fill: context.accent }),
      drawTaperedRule(7.6, context.accent),
    ]),
  ]),
  /** Two Bodhi leaves pointing outwards along tapered rules. */
  leafDivider: createDivider((context) => [
    mirrorX([
      drawTaperedRule(10, context.accent),
      placeAt(
        { x: 1.5, rotation: 90 },
        drawBodhiLeaf(context, { size: 8, lineWidth: 0.16, ...getSolidColors(context) }),
      ),
    ]),
    drawCircle({ radius: 0.8, fill: context.accent }),
  ]),
  /** Filigree scrolls on both sides of a diamond. */
  scrollDivider: createDivider((context) => [
    mirrorX(placeAt({ x: 1.6, scale: 0.64 }, drawFlourish(context, context.primary))),
    fillPath(traceDiamond(1.4, 2.2), context.accent),
  ]),
  /** A string of pearls that shrink towards the ends. */
  beadDivider: createDivider(({ primary, accent }) => [
    drawCircle({ radius: 1.7, stroke: primary, strokeWidth: 0.25 }),
    drawCircle({ radius: 1, fill: primary }),
    mirrorX(
      mapRange(11, (index) =>
        drawCircle({ x: 3.8 + index * 2.5, radius: 0.8 - index * 0.055, fill: accent }),
      ),
    ),
  ]),
  /** Three diamonds between tapered rules. */
  diamondDivider: createDivider(({ primary, accent }) => [
    strokePath(traceDiamond(2.6), primary, 0.25),
    fillPath(traceDiamond(1.5), primary),
    mirrorX([placeAt({ x: 4.6 }, fillPath(traceDiamond(1.1), accent)), drawTaperedRule(6.6, accent)]),
  ]),
  /** The five Panchsheel colours between tapered rules. */
  panchsheelDivider: createDivider(({ accent }) => [
    drawPanchsheelStripes({ x: -10, y: -0.9, width: 20, height: 1.8 }, accent),
    mirrorX(drawTaperedRule(11.2, accent)),
  ]),
  /** Two sprays of paired leaves on both sides of a lotus rosette. */
  garlandDivider: createDivider((context) => {
    const leaves = drawLeaflets(
      context.accent,
      mapRange(8, (index) => ({ x: 4 + index * 3, rotation: -22, scale: 0.9 - index * 0.05 })),
    );
    return [
      mirrorX(context.defineSymbol([strokePath('M3.4 0H29', context.accent, 0.2), mirrorY(leaves)])),
      drawLotusRosette(context, { size: 2.9, lineWidth: 0.1, ...getSolidColors(context) }),
    ];
  }),
  /** Low ink: a line-drawn lotus between hairlines. */
  lineLotusDivider: createDivider((context) => [
    placeAt({ y: 2.1 }, drawLotus(context, { size: 4.9, lineWidth: 0.18, ...getLineColors(context) })),
    mirrorX([
      strokePath('M6.5 1H28', context.primary, 0.2),
      drawCircle({ x: 29.2, y: 1, radius: 0.4, fill: context.primary }),
    ]),
  ]),

  /** A three-petalled lotus. */
  lotusBullet: createBullet(({ primary, accent }) => [
    mirrorX([
      fillPath('M.3 1.9C1 1.2 1.8 1 2.5 1.2C2 2 1.1 2.2 .3 1.9Z', primary),
      fillPath('M.35 1.6C1.1 .9 1.3 0 1.2-.6Q1.6-1 2.2-1.1C2.4 .3 1.6 1.3 .35 1.6Z', accent),
    ]),
    fillPath('M0 1.6C-1.4 .4-1.1-1 0-2.2C1.1-1 1.4 .4 0 1.6Z', primary),
  ]),
  /** The 24-spoke wheel. */
  wheelBullet: createBullet((context) => drawWheel(context, { radius: 2.4, color: context.primary })),
  /** A Bodhi leaf. */
  leafBullet: createBullet((context) =>
    placeAt(
      { x: -1.3, y: 1.3, rotation: 45 },
      drawBodhiLeaf(context, { size: 5.2, lineWidth: 0.12, ...getSolidColors(context) }),
    ),
  ),
  /** A diamond inside a gold outline. */
  diamondBullet: createBullet(({ primary, accent }) => [
    strokePath(traceDiamond(2.1), accent, 0.3),
    fillPath(traceDiamond(1.2), primary),
  ]),
  /** An eight-petalled flower. */
  flowerBullet: createBullet((context) => drawFlower(context, { radius: 2.4, color: context.primary })),
} satisfies Record<string, Ornament>;

export type OrnamentId = keyof typeof ORNAMENTS;
