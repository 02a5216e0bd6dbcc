import type { Language } from '../../src/i18n/language';
import { listWords, type Scene } from '../../src/sheet/scene';
import { loadShapingFont } from './shaping';

const MAX_TASK_MS = 30;

/** Fills the shaping cache, the slowest step of a first PDF, in tasks that are short enough not to block input. */
export async function shapeAhead(scene: Scene, language: Language): Promise<void> {
  let taskStartTime = performance.now();
  for (const { faceId, text } of listWords(scene)) {
    const font = await loadShapingFont(faceId, language);
    font.layout(text);
    if (performance.now() - taskStartTime > MAX_TASK_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      taskStartTime = performance.now();
    }
  }
}
