import { findDropIndex, limitDistance } from '../../src/ui/sortable/dropIndex';

const HEIGHTS = [100, 200, 60, 100];

test.each([
  [0, 1],
  [30, 1],
  [31, 2],
  [111, 3],
  [999, 3],
  [-51, 0],
])('the second row, dragged by %i, lands at index %i', (distance, expectedIndex) => {
  expect(findDropIndex(HEIGHTS, 1, distance)).toBe(expectedIndex);
});

test('a dragged row stops at both ends of its list', () => {
  expect([limitDistance(HEIGHTS, 1, -999), limitDistance(HEIGHTS, 1, 999)]).toEqual([-100, 160]);
});
