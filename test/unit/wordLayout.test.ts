import { fitLayout } from '../../src/export/word/fit';
import { TEXT_WIDTH } from '../../src/export/word/page';
import type { SheetContent } from '../../src/sheet/content';
import { createSampleBiodata, updateField } from '../support/sampleBiodata';
import { createSampleContent, toSampleContent } from '../support/sampleContent';

function getBodySize(content: SheetContent): number {
  return fitLayout(content, 'docx').styles.value.fontSize;
}

test('the typical biodata is set at 11 pt or more', async () => {
  expect(getBodySize(await createSampleContent())).toBeGreaterThanOrEqual(11);
});

test('text shrinks to 9 pt and no further', async () => {
  const rowCounts = Array.from({ length: 20 }, (_, index) => 30 + index);
  const contents = await Promise.all(rowCounts.map((rowCount) => createSampleContent({ rowCount })));
  expect(Math.min(...contents.map(getBodySize))).toBe(9);
});

test('a value that wraps reduces the body size', async () => {
  const biodata = updateField(createSampleBiodata(), 'expectations', { value: 'सुशिक्षित '.repeat(30) });
  expect(getBodySize(await toSampleContent(biodata))).toBeLessThan(getBodySize(await createSampleContent()));
});

test('the name is the largest text', async () => {
  const { name, ...otherStyles } = fitLayout(await createSampleContent(), 'docx').styles;
  const otherSizes = Object.values(otherStyles).map(({ fontSize }) => fontSize);
  expect(name.fontSize).toBeGreaterThan(Math.max(...otherSizes));
});

test('a very wide emblem stays inside the margins', async () => {
  const content = await createSampleContent({
    headerImageId: 'custom',
    customHeaderImage: { uri: 'sample_header.jpg', aspectRatio: 40 },
  });
  expect(fitLayout(content, 'docx').emblems[0]?.width).toBeLessThanOrEqual(TEXT_WIDTH);
});
