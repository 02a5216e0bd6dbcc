// Bundled by fit.test.ts and run in the browser.
import type { Design } from '../../../src/designs/design';
import { FACES } from '../../../src/designs/fonts';
import { FRAMES } from '../../../src/designs/frames';
import type { FitResult, SheetContent } from '../../../src/sheet/content';
import { loadFace } from '../../../src/sheet/loadFace';
import { SHEET_CSS } from '../../../src/sheet/markup';
import { layOutPages } from '../../../src/sheet/page/layout';
import { createFrameSampler, type FrameSampler } from './framePixels';
import { findPageFaults, type Fault } from './pageFaults';

export interface FitRequest {
  content: SheetContent;
  design: Design;
  firstPageOnly?: boolean;
}

export interface FitReport extends FitResult {
  faults: Fault[];
  /** For each section of the content, the text of its value cells across all pages. */
  printedValues: string[][];
}

const frameSamplers = new Map<string, FrameSampler>();

async function installSheet(): Promise<void> {
  document.head.appendChild(document.createElement('style')).textContent = SHEET_CSS;
  for (const { id, family, weight } of FACES) {
    document.fonts.add(
      await new FontFace(family, `url(${await loadFace(id)})`, { weight: String(weight) }).load(),
    );
  }
}

async function fitAndInspect({ content, design, firstPageOnly }: FitRequest): Promise<FitReport> {
  const fit = layOutPages(document.body, content, design, { firstPageOnly });
  const pages = Array.from(document.querySelectorAll<HTMLElement>('.page'));
  const samplerKey = JSON.stringify([design.frame, design.palette]);
  const sampleFrame = frameSamplers.get(samplerKey) ?? (await createFrameSampler(pages[0] as HTMLElement));
  frameSamplers.set(samplerKey, sampleFrame);
  return {
    ...fit,
    faults: pages.flatMap((page) => findPageFaults(page, FRAMES[design.frame].insets, sampleFrame)),
    printedValues: content.sections.map(({ id }) =>
      Array.from(
        document.querySelectorAll(`[data-section="${id}"] .value`),
        (value) => value.textContent ?? '',
      ),
    ),
  };
}

const fitHarness = { installSheet, fitAndInspect };

declare global {
  interface Window {
    fitHarness: typeof fitHarness;
  }
}

window.fitHarness = fitHarness;
