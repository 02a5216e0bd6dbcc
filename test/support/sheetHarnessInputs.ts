import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { PHOTO_HEIGHT_PX, PHOTO_WIDTH_PX } from '../../src/biodata/limits';
import { DESIGNS } from '../../src/designs/catalogue';
import type { SheetContent } from '../../src/sheet/content';
import type { SheetInput } from '../../src/sheet/sheet';
import { createSampleBiodata, updateField, type SampleOptions } from './sampleBiodata';
import { createSampleContent, toSampleContent } from './sampleContent';

const DEFAULT_DESIGN_ID = DESIGNS[0]!.id;

export async function createSampleInput(options?: SampleOptions): Promise<SheetInput> {
  return { content: await createSampleContent(options), designId: DEFAULT_DESIGN_ID };
}

/** The typical biodata, with `value` in its hobbies row. */
export async function createInputWithValue(value: string, options?: SampleOptions): Promise<SheetInput> {
  const biodata = updateField(createSampleBiodata(options), 'hobbies', { value });
  return { content: await toSampleContent(biodata), designId: DEFAULT_DESIGN_ID };
}

/** The typical biodata with two emblems and a photo of pure noise, which compresses worse than any real one. */
export async function createNoisyContent(): Promise<SheetContent> {
  const raw = { width: PHOTO_WIDTH_PX, height: PHOTO_HEIGHT_PX, channels: 3 as const };
  const noise = createHash('shake128', { outputLength: raw.width * raw.height * raw.channels }).digest();
  const jpeg = await sharp(noise, { raw }).jpeg({ quality: 85 }).toBuffer();
  const content = await createSampleContent({ headerImageId: 'pair' });
  return {
    ...content,
    photo: { ...content.photo!, id: 'noise', dataUri: `data:image/jpeg;base64,${jpeg.toString('base64')}` },
  };
}

export const MARKUP_TEXT = `<b>bold</b> &amp; "double" 'single' </script> </title> $&`;

/** Returns the name and the row values, with line breaks as spaces. */
export function listValues({ content }: SheetInput): string[] {
  const rows = content.sections.flatMap((section) => section.rows);
  return [content.name, ...rows.map(({ value }) => value.replace(/\s+/g, ' '))];
}
