import type { SceneItem } from '../scene';
import { paintSvg } from './drawing/paintSvg';

export function paintItem(context: CanvasRenderingContext2D, item: SceneItem<HTMLImageElement>): void {
  if (item.kind === 'word') {
    context.font = item.font;
    context.fillStyle = item.color;
    context.fillText(item.text, item.x, item.baselineY);
    return;
  }

  context.save();
  if (item.clipPath) context.clip(new Path2D(item.clipPath));
  if (item.kind === 'shape') {
    context.fillStyle = item.color;
    context.fill(new Path2D(item.path), 'evenodd');
  } else if (item.source.dataset.svgUri) {
    paintSvg(context, item.source.dataset.svgUri, item.rect);
  } else {
    const { x, y, width, height } = item.rect;
    context.drawImage(item.source, x, y, width, height);
  }
  context.restore();
}
