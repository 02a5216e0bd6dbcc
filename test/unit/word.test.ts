import { strFromU8, unzipSync } from 'fflate';
import { PALETTES } from '../../src/designs/palettes';
import { createDocx } from '../../src/export/word/docx';
import { createHtmlDoc } from '../../src/export/word/htmlDoc';
import type { SheetContent } from '../../src/sheet/content';
import { createSampleBiodata, updateField, type SampleOptions } from '../support/sampleBiodata';
import { createSampleContent, toSampleContent } from '../support/sampleContent';

const PALETTE = PALETTES.blueGold;
const MARKUP = `<b>A & B</b> "x" 'y' </script> &amp; $&`;
const ENTITIES: Record<string, string> = {
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
  '&#39;': "'",
  '&amp;': '&',
};

interface WordFile {
  paragraphs: string[];
  dataUris: string[];
  aspectRatios: number[];
}

function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, group = '']) => group);
}

function listParagraphs(markup: string, paragraphPattern: RegExp): string[] {
  return listMatches(markup, paragraphPattern)
    .map((paragraph) =>
      paragraph
        .replace(/<br>|<w:br\/>/g, '\n')
        .replace(/<[^>]*>/g, '')
        .replace(/&[#\w]+;/g, (entity) => ENTITIES[entity] ?? entity)
        .trim(),
    )
    .filter((text) => text !== '');
}

function listAspectRatios(markup: string, sizePattern: RegExp): number[] {
  return Array.from(markup.matchAll(sizePattern), ([, width, height]) => Number(width) / Number(height));
}

async function exportDocx(content: SheetContent): Promise<WordFile> {
  const parts = unzipSync(await createDocx(content, PALETTE));
  const xml = strFromU8(parts['word/document.xml']!);
  return {
    paragraphs: listParagraphs(xml, /<w:p>(.*?)<\/w:p>/g),
    dataUris: Object.entries(parts)
      .filter(([name]) => name.endsWith('.jpg'))
      .map(([, bytes]) => `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`),
    aspectRatios: listAspectRatios(xml, /<wp:extent cx="(\d+)" cy="(\d+)"/g),
  };
}

async function exportHtmlDoc(content: SheetContent): Promise<WordFile> {
  const html = strFromU8(createHtmlDoc(content, PALETTE));
  return {
    paragraphs: listParagraphs(html, /<p [^>]*>(.*?)<\/p>/g),
    dataUris: listMatches(html, /<img src="([^"]*)"/g),
    aspectRatios: listAspectRatios(html, /width="(\d+)" height="(\d+)"/g),
  };
}

async function readDocxPart(partName: string, options?: SampleOptions): Promise<string> {
  const parts = unzipSync(await createDocx(await createSampleContent(options), PALETTE));
  return strFromU8(parts[partName]!);
}

function listExpectedParagraphs({ headerLine, title, name, sections }: SheetContent): string[] {
  const body = sections.flatMap(({ heading, rows }) => [
    heading,
    ...rows.flatMap(({ label, value }) => [label, ':', value]),
  ]);
  return [headerLine, title, name, ...body];
}

describe.each([
  ['.docx', exportDocx],
  ['.doc', exportHtmlDoc],
])('%s', (_, exportFile) => {
  test.each([1, 25, 45])('has all the text of %i rows, in order', async (rowCount) => {
    const content = await createSampleContent({ rowCount });
    expect((await exportFile(content)).paragraphs).toEqual(listExpectedParagraphs(content));
  });

  test('prints markup as typed', async () => {
    const content: SheetContent = {
      ...(await createSampleContent()),
      headerLine: MARKUP,
      title: MARKUP,
      name: MARKUP,
      sections: [
        { id: 'personal', heading: MARKUP, rows: [{ fieldId: 'custom', label: MARKUP, value: MARKUP }] },
      ],
    };
    expect((await exportFile(content)).paragraphs).toEqual(listExpectedParagraphs(content));
  });

  test('omits a hidden field', async () => {
    const biodata = updateField(createSampleBiodata(), 'phone', { hidden: true });
    const { paragraphs } = await exportFile(await toSampleContent(biodata));
    expect(paragraphs.filter((text) => text.startsWith('90000'))).toEqual(['90000 00102']);
  });

  test('embeds two emblems and the photo unchanged', async () => {
    const content = await createSampleContent({ headerImageId: 'pair' });
    const expected = [...content.emblems, content.photo].map((picture) => picture?.dataUri);
    expect((await exportFile(content)).dataUris).toEqual(expected);
  });

  test('keeps the photo of a biodata without rows', async () => {
    const content = await createSampleContent({ rowCount: 1, headerImageId: 'none' });
    expect((await exportFile(content)).dataUris).toEqual([content.photo?.dataUri]);
  });

  test('has no picture without an emblem and a photo', async () => {
    const content = await createSampleContent({ headerImageId: 'none', hasPhoto: false });
    expect((await exportFile(content)).dataUris).toEqual([]);
  });

  test.each([0.5, 3, 12])('keeps the aspect ratio %d of a custom emblem', async (aspectRatio) => {
    const content = await createSampleContent({
      headerImageId: 'custom',
      customHeaderImage: { uri: 'sample_header.jpg', aspectRatio },
    });
    const [emblemRatio = 0] = (await exportFile(content)).aspectRatios;
    expect(emblemRatio / aspectRatio).toBeCloseTo(1, 1);
  });
});

describe('.docx parts', () => {
  test('the page is A4', async () => {
    expect(await readDocxPart('word/document.xml')).toContain('<w:pgSz w:w="11906" w:h="16838"');
  });

  test('the page has four borders in the primary colour', async () => {
    const [borders = ''] = listMatches(
      await readDocxPart('word/document.xml'),
      /<w:pgBorders(.*?)<\/w:pgBorders>/g,
    );
    expect(listMatches(borders, /w:color="(\w+)"/g)).toEqual(Array(4).fill(PALETTE.primary.slice(1)));
  });

  test('each picture has a unique drawing id', async () => {
    const xml = await readDocxPart('word/document.xml', { headerImageId: 'pair' });
    expect(new Set(listMatches(xml, /<wp:docPr id="(\d+)"/g)).size).toBe(3);
  });

  test('the complex-script font is Nirmala UI', async () => {
    expect(await readDocxPart('word/styles.xml')).toContain('w:cs="Nirmala UI"');
  });

  test('labels have the complex-script weight and size', async () => {
    const [style] = listMatches(
      await readDocxPart('word/styles.xml'),
      /w:styleId="BiodataLabel"(.*?)<\/w:style>/g,
    );
    expect(style).toMatch(/<w:bCs\/>.*<w:sz w:val="(\d+)"\/><w:szCs w:val="\1"\/>/);
  });

  test.each([
    ['mr', 'mr-IN'],
    ['hi', 'hi-IN'],
    ['en', 'mr-IN'],
  ] as const)('the complex-script language of a page in %s is %s', async (language, tag) => {
    expect(await readDocxPart('word/styles.xml', { language })).toContain(`w:bidi="${tag}"`);
  });

  test('the core properties are empty', async () => {
    expect(listMatches(await readDocxPart('docProps/core.xml'), /<([\w:]+)/g)).toEqual(['cp:coreProperties']);
  });
});
