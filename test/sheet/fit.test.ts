import { test as base, expect, type Page } from '@playwright/test';
import { build } from 'esbuild';
import type { DocumentRow } from '../../src/biodata/document';
import { DESIGNS, getDesign } from '../../src/designs/catalogue';
import type { Design } from '../../src/designs/design';
import { LANGUAGES } from '../../src/i18n/language';
import type { Picture, SheetContent } from '../../src/sheet/content';
import { TYPICAL_ROW_COUNT } from '../support/sampleBiodata';
import { createSampleContent } from '../support/sampleContent';
import type { FitReport, FitRequest } from './fit/browserEntry';

const SHORT_ROW_COUNT = 8;
const COMMON_ROW_COUNT = 14;
const LONG_ROW_COUNT = 70;
/** In the default design. */
const TWO_PAGE_ROW_COUNT = 45;
const THREE_PAGE_ROW_COUNT = 100;
/** One step under the intended 11 pt, since line breaks differ a little between Chromium versions. */
const MIN_TYPICAL_BODY_SIZE_PT = 10.5;
const DEFAULT_DESIGN = getDesign('nila-lotus');
const ONE_DESIGN_PER_LAYOUT = DESIGNS.filter(
  (design) => design === DESIGNS.find(({ layout }) => layout === design.layout),
);

/** `sheet` is one page for each worker, with the stylesheet and every font loaded. */
const test = base.extend<object, { sheet: Page }>({
  sheet: [
    async ({ browser }, provide) => {
      const bundle = await build({
        entryPoints: ['test/sheet/fit/browserEntry.ts'],
        bundle: true,
        write: false,
      });
      const page = await browser.newPage();
      await page.setContent('<!doctype html><body style="visibility: hidden"></body>');
      await page.addScriptTag({ content: bundle.outputFiles[0]?.text });
      await page.evaluate(() => window.fitHarness.installSheet());
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
});

/** Layout does not depend on a picture's pixels, which are most of the cost of a request. */
function removePixels(picture: Picture): Picture {
  return { ...picture, dataUri: 'data:,' };
}

function fitPages(sheet: Page, { content, ...options }: FitRequest): Promise<FitReport> {
  const pictures = {
    emblems: content.emblems.map(removePixels),
    photo: content.photo && removePixels(content.photo),
  };
  const request = { ...options, content: { ...content, ...pictures } };
  return sheet.evaluate((argument) => window.fitHarness.fitAndInspect(argument), request);
}

function measureTop(sheet: Page, selector: string): Promise<number> {
  return sheet.locator(selector).evaluate((element) => element.getBoundingClientRect().top);
}

/** A value that continues on the next page loses the whitespace at the break. */
function joinWithoutWhitespace(texts: string[]): string {
  return texts.join('').replace(/\s/g, '');
}

async function expectFaultlessFit(sheet: Page, content: SheetContent, design: Design): Promise<FitReport> {
  const report = await fitPages(sheet, { content, design });
  const expectedValues = content.sections.map(({ rows }) => rows.map((row) => row.value));
  const message = `${design.id}, ${content.language}, ${expectedValues.flat().length} rows`;
  expect(report.faults, message).toEqual([]);
  expect(report.printedValues.map(joinWithoutWhitespace), message).toEqual(
    expectedValues.map(joinWithoutWhitespace),
  );
  return report;
}

async function expectSinglePage(sheet: Page, content: SheetContent, design: Design): Promise<void> {
  const { pageCount, bodySizePt } = await expectFaultlessFit(sheet, content, design);
  expect(pageCount, content.language).toBe(1);
  expect(bodySizePt, content.language).toBeGreaterThanOrEqual(MIN_TYPICAL_BODY_SIZE_PT);
}

/** Returns the typical content with `changes` applied to the first row of the section at `sectionIndex`. */
async function createContentWithRow(changes: Partial<DocumentRow>, sectionIndex = 0): Promise<SheetContent> {
  const content = await createSampleContent();
  Object.assign(content.sections[sectionIndex]?.rows[0] as DocumentRow, changes);
  return content;
}

test.describe('every design', () => {
  for (const design of DESIGNS) {
    test(`${design.id} fits short, typical and long biodatas in every language`, async ({ sheet }) => {
      for (const language of LANGUAGES) {
        const createContent = (rowCount?: number) => createSampleContent({ language, rowCount });
        await expectSinglePage(sheet, await createContent(SHORT_ROW_COUNT), design);
        await expectSinglePage(sheet, await createContent(), design);
        await expectFaultlessFit(sheet, await createContent(LONG_ROW_COUNT), design);
      }
    });
  }
});

const EDGE_CASES: Record<string, () => Promise<SheetContent>> = {
  'a name alone': () => createSampleContent({ rowCount: 1, hasPhoto: false }),
  'a name, a photo and one row': () => createSampleContent({ rowCount: 2 }),
  'a single section': () => createSampleContent({ rowCount: 4 }),
  'no photo': () => createSampleContent({ hasPhoto: false }),
  'no header': async () => ({ ...(await createSampleContent()), emblems: [], headerLine: '', title: '' }),
  'two emblems': () => createSampleContent({ headerImageId: 'pair' }),
  'a 300-character name, a 40-character title and a 60-character header line': async () => ({
    ...(await createSampleContent({ headerImageId: 'pair' })),
    name: 'Siddharth '.repeat(30).trim(),
    title: 'Marriages '.repeat(4).trim(),
    headerLine: 'Buddhaya, '.repeat(6).trim(),
  }),
  'an unbroken 300-character name': async () => ({ ...(await createSampleContent()), name: 'W'.repeat(300) }),
  'an unbroken 40-character label': () => createContentWithRow({ label: 'W'.repeat(40) }),
  'a label taller than a page': () => createContentWithRow({ label: 'नातेसंबंध '.repeat(300).trim() }, 2),
  'an unbroken 300-character value': () => createContentWithRow({ value: 'W'.repeat(300) }),
  'an unbroken 150-character address': () => createContentWithRow({ value: 'W'.repeat(150) }, 3),
  'a 5,000-character value': () => createContentWithRow({ value: 'Nagpur 14 '.repeat(500).trim() }),
  'a 150-line value': () =>
    createContentWithRow({ value: Array.from({ length: 150 }, (_, index) => `भाऊ ${index}`).join('\n') }),
};

test.describe('every layout', () => {
  for (const [description, createContent] of Object.entries(EDGE_CASES)) {
    test(`fits ${description}`, async ({ sheet }) => {
      const content = await createContent();
      for (const design of ONE_DESIGN_PER_LAYOUT) await expectFaultlessFit(sheet, content, design);
    });
  }

  for (const aspectRatio of [0.2, 0.75, 8]) {
    test(`keeps the proportions of a custom emblem with aspect ratio ${aspectRatio}`, async ({ sheet }) => {
      const content = await createSampleContent();
      const emblem = { ...(content.photo as Picture), aspectRatio };
      for (const design of ONE_DESIGN_PER_LAYOUT) {
        await expectFaultlessFit(sheet, { ...content, emblems: [emblem] }, design);
        const { width, height } = await sheet
          .locator('.emblem')
          .evaluate((image) => image.getBoundingClientRect());
        expect(width / height / aspectRatio).toBeCloseTo(1, 2);
      }
    });
  }

  for (const rowCount of [SHORT_ROW_COUNT, COMMON_ROW_COUNT, TYPICAL_ROW_COUNT, LONG_ROW_COUNT]) {
    test(`sets the photo lower than the emblem with ${rowCount} rows`, async ({ sheet }) => {
      const content = await createSampleContent({ rowCount });
      for (const design of ONE_DESIGN_PER_LAYOUT) {
        await fitPages(sheet, { content, design });
        expect(await measureTop(sheet, '.photo'), design.id).toBeGreaterThan(
          await measureTop(sheet, '.emblem'),
        );
      }
    });
  }

  test('prints every row when the name alone is longer than a page', async ({ sheet }) => {
    const content = { ...(await createSampleContent()), name: 'Siddharth '.repeat(2000) };
    for (const design of ONE_DESIGN_PER_LAYOUT) {
      const { printedValues } = await fitPages(sheet, { content, design });
      expect(printedValues.flat(), design.id).toHaveLength(TYPICAL_ROW_COUNT - 1);
    }
  });
});

test.describe('fitting', () => {
  test('sets short content larger than typical content', async ({ sheet }) => {
    const short = await expectFaultlessFit(
      sheet,
      await createSampleContent({ rowCount: SHORT_ROW_COUNT }),
      DEFAULT_DESIGN,
    );
    const typical = await expectFaultlessFit(sheet, await createSampleContent(), DEFAULT_DESIGN);
    expect(short.bodySizePt).toBeGreaterThan(typical.bodySizePt);
  });

  for (const designId of ['maitri', 'neelam']) {
    test(`sets ${COMMON_ROW_COUNT} rows at 15 pt or more in ${designId}`, async ({ sheet }) => {
      const content = await createSampleContent({ rowCount: COMMON_ROW_COUNT });
      const { bodySizePt } = await expectFaultlessFit(sheet, content, getDesign(designId));
      expect(bodySizePt).toBeGreaterThanOrEqual(15);
    });
  }

  test('keeps a one-line row of a short column under three lines tall', async ({ sheet }) => {
    const content = await createSampleContent();
    const sections = content.sections
      .slice(0, 2)
      .map((section, index) => (index === 0 ? section : { ...section, rows: section.rows.slice(0, 1) }));
    await fitPages(sheet, { content: { ...content, sections }, design: getDesign('paithani') });
    const heightInLines = await sheet
      .locator('.half + .half .row')
      .evaluate((row) => row.clientHeight / parseFloat(getComputedStyle(row).lineHeight));
    expect(heightInLines).toBeLessThan(3);
  });

  test('shrinks to 9 pt before it adds a page', async ({ sheet }) => {
    const reports: FitReport[] = [];
    for (let rowCount = TYPICAL_ROW_COUNT; rowCount <= TWO_PAGE_ROW_COUNT; rowCount++) {
      reports.push(await expectFaultlessFit(sheet, await createSampleContent({ rowCount }), DEFAULT_DESIGN));
      if (reports.at(-1)?.pageCount !== 1) break;
    }
    expect(reports.slice(-2)).toMatchObject([{ pageCount: 1, bodySizePt: 9 }, { pageCount: 2 }]);
  });

  test('shrinks two pages through every half point from 12 to 9 pt before it adds a third', async ({
    sheet,
  }) => {
    const twoPageSizesPt = new Set<number>();
    for (let rowCount = TWO_PAGE_ROW_COUNT; rowCount <= THREE_PAGE_ROW_COUNT; rowCount++) {
      const content = await createSampleContent({ rowCount });
      const { pageCount, bodySizePt } = await expectFaultlessFit(sheet, content, DEFAULT_DESIGN);
      if (pageCount > 2) break;
      twoPageSizesPt.add(bodySizePt);
    }
    expect([...twoPageSizesPt]).toEqual([12, 11.5, 11, 10.5, 10, 9.5, 9]);
  });

  test('keeps three pages at 9 pt', async ({ sheet }) => {
    const content = await createSampleContent({ rowCount: THREE_PAGE_ROW_COUNT });
    const report = await expectFaultlessFit(sheet, content, DEFAULT_DESIGN);
    expect(report).toMatchObject({ pageCount: 3, bodySizePt: 9 });
  });

  test('prints 500 rows on framed pages', async ({ sheet }) => {
    const { pageCount } = await expectFaultlessFit(
      sheet,
      await createSampleContent({ rowCount: 500 }),
      DEFAULT_DESIGN,
    );
    expect(pageCount).toBeGreaterThan(8);
    await expect(sheet.locator('.page > .frame[src^="data:image/svg"]')).toHaveCount(pageCount);
  });

  test('breaks an unbroken word between pages without dividing a conjunct', async ({ sheet }) => {
    const content = await createContentWithRow({ value: 'द्धि'.repeat(2000) });
    const { printedValues } = await expectFaultlessFit(sheet, content, DEFAULT_DESIGN);
    const parts = printedValues.flat().filter((value) => value.includes('द्धिद्धि'));
    expect(parts.length).toBeGreaterThan(1);
    expect(parts.map((part) => part.replaceAll('द्धि', '')).join('')).toBe('');
  });

  test('builds the same first page, and no other, with firstPageOnly', async ({ sheet }) => {
    const request = {
      content: await createSampleContent({ rowCount: LONG_ROW_COUNT }),
      design: DEFAULT_DESIGN,
    };
    await fitPages(sheet, request);
    const [expectedText] = await sheet.locator('.page').allTextContents();
    await fitPages(sheet, { ...request, firstPageOnly: true });
    expect(await sheet.locator('.page').allTextContents()).toEqual([expectedText]);
  });

  test('prints markup characters as typed', async ({ sheet }) => {
    const text = `<b>"A" & 'B'</b></script>`;
    const content = {
      ...(await createContentWithRow({ label: text, value: text })),
      name: text,
      title: text,
      headerLine: text,
    };
    await fitPages(sheet, { content, design: DEFAULT_DESIGN });
    await expect(sheet.getByText(text, { exact: true })).toHaveCount(5);
  });
});

test.describe('a deliberately broken design', () => {
  test('is reported for pale text', async ({ sheet }) => {
    const design = { ...DEFAULT_DESIGN, palette: { ...DEFAULT_DESIGN.palette, ink: '#999999' } };
    const { faults } = await fitPages(sheet, { content: await createSampleContent(), design });
    expect(faults.map((fault) => fault.kind)).toContain('low-contrast');
  });

  const BROKEN_STYLES = [
    {
      description: 'text outside the text area',
      css: '.value { margin-left: 150mm }',
      kind: 'outside-text-area',
    },
    { description: 'text on the frame', css: '.page { padding-left: 5mm }', kind: 'low-contrast' },
    { description: 'a photo over the text', css: '.photo { left: -90mm }', kind: 'overlap' },
    { description: 'text under 9 pt', css: '.label { font-size: 8pt }', kind: 'small-text' },
  ];
  for (const { description, css, kind } of BROKEN_STYLES) {
    test(`is reported for ${description}`, async ({ sheet }) => {
      const style = await sheet.addStyleTag({ content: css });
      const { faults } = await fitPages(sheet, {
        content: await createSampleContent(),
        design: DEFAULT_DESIGN,
      });
      await style.evaluate((element: Element) => element.remove());
      expect(faults.map((fault) => fault.kind)).toContain(kind);
    });
  }
});
