// The cases are model-written, about invented people.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { scoreCase, type PasteCase } from './scoreCase';

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures/paste');
const NO_FAULTS = { wrong: [], lost: [], unexpected: [] };

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (fileName) => {
  const cases: PasteCase[] = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8'));

  test.each(cases)('reads $name', (pasteCase) => {
    expect(scoreCase(pasteCase)).toEqual(NO_FAULTS);
  });
});
