import * as fc from 'fast-check';
import { findRowRange } from '../../src/ui/sortable/rowRange';

test('a span above the list selects no rows', () => {
  expect(findRowRange([100, 100], { top: -500, bottom: -10 })).toEqual({ start: 0, end: 0 });
});

test('the range has exactly the rows that overlap the span', () => {
  const heightsArbitrary = fc.array(fc.integer({ min: 1, max: 300 }), { maxLength: 30 });
  const topArbitrary = fc.integer({ min: -2_000, max: 5_000 });
  fc.assert(
    fc.property(heightsArbitrary, topArbitrary, (heights, top) => {
      const bottom = top + 640;
      const getRowTop = (index) => heights.slice(0, index).reduce((sum, height) => sum + height, 0);
      const indexes = [...heights.keys()];

      const { start, end } = findRowRange(heights, { top, bottom });

      expect(indexes.slice(start, end)).toEqual(
        indexes.filter((index) => getRowTop(index) < bottom && getRowTop(index + 1) > top),
      );
    }),
    { seed: 1 },
  );
});
