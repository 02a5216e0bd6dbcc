// Converts both Word formats with LibreOffice and reads the PDFs with poppler.
import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { DocumentSection } from '../../src/biodata/document';
import { PALETTES } from '../../src/designs/palettes';
import { createDocx } from '../../src/export/word/docx';
import { createHtmlDoc } from '../../src/export/word/htmlDoc';
import type { SheetContent } from '../../src/sheet/content';
import { createSampleBiodata, SAMPLE_NAME, updateField } from '../support/sampleBiodata';
import { createSampleContent, toSampleContent } from '../support/sampleContent';

const FORMATS = ['docx', 'doc'] as const;
type Format = (typeof FORMATS)[number];

const MARKUP = `<b>A & B</b> "x" </script>`;
/** The most rows of the sample that fit one page. */
const MAX_ROW_COUNTS = { docx: 38, doc: 36 };
const LONG_WORD_LENGTH = 120;
/** With these row counts in the first section, the second heading passes the foot of page 1. */
const FIRST_SECTION_ROW_COUNTS = [27, 28, 29, 30];

let outputDirectory: string;

function createSection(heading: string, rowCount: number): DocumentSection {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    fieldId: `${index}`,
    label: 'Label',
    value: 'Value',
  }));
  return { id: 'family', heading, rows };
}

async function createSamples(format: Format): Promise<Record<string, SheetContent>> {
  const english = await toSampleContent(
    updateField(createSampleBiodata({ language: 'en' }), 'hobbies', { value: MARKUP }),
  );
  const longValue = { value: 'सुशिक्षित, निर्व्यसनी आणि समजूतदार '.repeat(8) };
  const samples: Record<string, SheetContent> = {
    nameOnly: await createSampleContent({ rowCount: 1 }),
    typical: await createSampleContent(),
    longWord: await toSampleContent(
      updateField(createSampleBiodata({ hasPhoto: false }), 'hobbies', {
        value: 'W'.repeat(LONG_WORD_LENGTH),
      }),
    ),
    fullPage: await createSampleContent({ rowCount: MAX_ROW_COUNTS[format], headerImageId: 'pair' }),
    wrapped: await toSampleContent(
      updateField(updateField(createSampleBiodata(), 'birthPlace', longValue), 'father', longValue),
    ),
    twoPages: await createSampleContent({ rowCount: 45, language: 'en' }),
    english,
  };
  for (const rowCount of FIRST_SECTION_ROW_COUNTS) {
    samples[`break${rowCount}`] = {
      ...english,
      sections: [createSection('First', rowCount), createSection('Second', 20)],
    };
  }
  return samples;
}

function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, { cwd: outputDirectory, encoding: 'utf8', stdio: 'pipe' });
}

function readPages(sampleName: string, format: Format): string[] {
  const text = runCommand('pdftotext', ['-layout', `${sampleName}-${format}.pdf`, '-']);
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' ').trim());
}

// One worker, so that LibreOffice starts once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'word-'));
  const fileNames: string[] = [];
  for (const format of FORMATS) {
    const createFile = format === 'docx' ? createDocx : createHtmlDoc;
    for (const [sampleName, content] of Object.entries(await createSamples(format))) {
      const fileName = `${sampleName}-${format}.${format}`;
      writeFileSync(path.join(outputDirectory, fileName), await createFile(content, PALETTES.blueGold));
      fileNames.push(fileName);
    }
  }
  const profileUrl = pathToFileURL(path.join(outputDirectory, 'profile'));
  runCommand('soffice', [
    `-env:UserInstallation=${profileUrl}`,
    '--headless',
    '--convert-to',
    'pdf',
    ...fileNames,
  ]);
});

test.afterAll(() => {
  rmSync(outputDirectory, { recursive: true });
});

for (const format of FORMATS) {
  test.describe(`.${format}`, () => {
    for (const sampleName of ['nameOnly', 'typical', 'longWord', 'fullPage', 'wrapped', 'english']) {
      test(`the ${sampleName} sample has one page`, () => {
        expect(readPages(sampleName, format)).toHaveLength(1);
      });
    }

    test('the page is A4', () => {
      expect(runCommand('pdfinfo', [`typical-${format}.pdf`])).toContain('(A4)');
    });

    test('the Marathi name is text', () => {
      expect(readPages('typical', format)[0]).toContain(SAMPLE_NAME);
    });

    test('markup prints as typed', () => {
      expect(readPages('english', format)[0]).toContain(MARKUP);
    });

    test('a word wider than the page wraps without loss', () => {
      expect(readPages('longWord', format)[0]?.match(/W/g)).toHaveLength(LONG_WORD_LENGTH);
    });

    test('two emblems and the photo are printed', () => {
      expect(runCommand('pdfimages', ['-list', `fullPage-${format}.pdf`]).match(/ image /g)).toHaveLength(3);
    });

    test('the colons are aligned', () => {
      const wordBoxes = runCommand('pdftotext', ['-bbox', `english-${format}.pdf`, '-']);
      const offsets = Array.from(wordBoxes.matchAll(/xMin="([\d.]+)".*>:</g), ([, offset]) => offset);
      expect(offsets).toEqual(Array(24).fill(offsets[0]));
    });

    test('45 rows continue on a second page without loss', () => {
      const pages = readPages('twoPages', format);
      expect(pages).toHaveLength(2);
      // The name is the 45th value, and has no colon.
      expect(pages.join(' ').match(/ : /g)).toHaveLength(44);
    });

    test('a heading moves to the next page with its first row', () => {
      const firstPages = FIRST_SECTION_ROW_COUNTS.map(
        (rowCount) => readPages(`break${rowCount}`, format)[0] ?? '',
      );
      expect(new Set(firstPages.map((page) => page.includes('Second')))).toEqual(new Set([true, false]));
      expect(firstPages.filter((page) => page.endsWith('Second'))).toEqual([]);
    });
  });
}
