import { readFileSync } from 'node:fs';

import {
  applyTransform,
  createDocument,
  drawMirrored,
  fillCircle,
  fillRectangle,
  fillShape,
  strokeTapered,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { createMedallion, IVORY_GROUND } from '../medallion';
import { drawBodhiLeaf } from '../motifs/bodhiLeaf';

export function drawStudy(name: string, size: number): Markup {
  const study = readFileSync(`art/studies/${name}.svg`, 'utf8');
  return createMedallion(
    IVORY_GROUND,
    study.replace('<svg ', `<svg x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" `),
  );
}

export function drawMark(scale: number, background = 'none'): Markup {
  const bounds = { x: -512, y: -512, width: 1024, height: 1024 };
  return createDocument(
    bounds,
    fillRectangle(bounds, background),
    applyTransform(`scale(${scale}) translate(0 90)`, drawBodhiLeaf('#f2c75c', '#00594f')),
  );
}

export function drawSamplePortrait(): Markup {
  const bounds = { x: -450, y: -480, width: 900, height: 1200 };
  return createDocument(
    bounds,
    fillRectangle(bounds, '#e6d5bd'),
    fillShape('0,-270 190,-150 190,130 0,200 -190,130 -190,-150', '#1d1414'),
    fillShape('-75,150! 75,150! 95,420! -95,420!', '#b57d55'),
    fillShape('0,390 110,300! 330,390 400,730! -400,730! -330,390 -110,300!', '#1c5a8a'),
    fillShape('0,-190 140,-110 155,40 105,175 0,230 -105,175 -155,40 -140,-110', '#d29b70'),
    drawMirrored(
      fillShape('35,5! 68,-14 102,0! 68,14', '#eee'),
      fillCircle(67, 0, 14, '#21130d'),
      strokeTapered('28,-42 75,-56 120,-38', '#21130d', 12),
      strokeTapered('34,80 20,96 0,100', '#7a4528', 8),
    ),
    fillShape('-54,142! 0,132 54,142! 0,168', '#a4504a'),
  );
}
