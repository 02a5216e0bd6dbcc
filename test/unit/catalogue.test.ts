import { describe, expect, test } from '@jest/globals';
import { DESIGNS, getDesign } from '../../src/designs/catalogue';
import { DESIGN_CATEGORIES, type Design } from '../../src/designs/design';
import { LANGUAGES } from '../../src/i18n/language';
import { createSampleBiodata } from '../support/sampleBiodata';

const LOW_INK_DESIGNS = DESIGNS.filter((design) => design.isLowInk);

function countDistinct(getValue: (design: Design) => string): number {
  return new Set(DESIGNS.map(getValue)).size;
}

describe('the catalogue', () => {
  test.each([...DESIGN_CATEGORIES])('has at least 16 %s designs', (category) => {
    expect(DESIGNS.filter((design) => design.category === category).length).toBeGreaterThanOrEqual(16);
  });

  test('gives every design its own id', () => {
    expect(countDistinct((design) => design.id)).toBe(DESIGNS.length);
  });

  test.each([...LANGUAGES])('gives every design its own name in %s', (language) => {
    expect(countDistinct((design) => design.name[language])).toBe(DESIGNS.length);
  });

  test('uses at least 8 layouts', () => {
    expect(countDistinct((design) => design.layout)).toBeGreaterThanOrEqual(8);
  });

  test('uses at least 20 frames', () => {
    expect(countDistinct((design) => design.frame)).toBeGreaterThanOrEqual(20);
  });

  test('has no two designs with the same layout and frame', () => {
    expect(countDistinct((design) => `${design.layout} ${design.frame}`)).toBe(DESIGNS.length);
  });

  test('starts with the design of a new biodata', () => {
    expect(DESIGNS[0]?.id).toBe(createSampleBiodata().designId);
  });

  test('starts with one design of each category', () => {
    expect(new Set(DESIGNS.slice(0, 3).map((design) => design.category))).toEqual(new Set(DESIGN_CATEGORIES));
  });

  test('starts with two different layouts', () => {
    expect(DESIGNS[0]?.layout).not.toBe(DESIGNS[1]?.layout);
  });

  test('has at least 6 low-ink designs', () => {
    expect(LOW_INK_DESIGNS.length).toBeGreaterThanOrEqual(6);
  });

  test('prints every low-ink design on white paper', () => {
    expect(new Set(LOW_INK_DESIGNS.map((design) => design.palette.paper))).toEqual(new Set(['#ffffff']));
  });
});

describe('getDesign', () => {
  test('returns the design with the given id', () => {
    expect(getDesign('paithani').name.en).toBe('Paithani');
  });

  test('returns the default design for an unknown id', () => {
    expect(getDesign('unknown').id).toBe('nila-lotus');
  });
});
