import { readFile } from 'node:fs/promises';
import type { Biodata } from '../../src/biodata/model';
import { toDocument } from '../../src/biodata/toDocument';
import { loadPictures, toSheetContent } from '../../src/export/sheetContent';
import type { SheetContent } from '../../src/sheet/content';
import { createSampleBiodata, SAMPLE_PORTRAIT_PATH, SAMPLE_TODAY, type SampleOptions } from './sampleBiodata';

/** Every stored picture of `biodata` resolves to the sample portrait. */
export async function toSampleContent(biodata: Biodata): Promise<SheetContent> {
  const biodataDocument = toDocument(biodata, SAMPLE_TODAY);
  const pictures = await loadPictures(biodataDocument, { read: () => readFile(SAMPLE_PORTRAIT_PATH) });
  return toSheetContent(biodataDocument, pictures);
}

export function createSampleContent(options?: SampleOptions): Promise<SheetContent> {
  return toSampleContent(createSampleBiodata(options));
}
