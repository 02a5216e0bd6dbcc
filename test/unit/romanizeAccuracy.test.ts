import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { romanize } from '../../src/romanize';

/** Model-labelled. Each line has a word, its kind, and its usual spellings separated by `/`. */
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/romanize');
const MIN_ACCURACY = 0.85;

function hasUsualSpelling(line: string): boolean {
  const [word = '', , spellings = ''] = line.split('\t');
  return spellings.split('/').includes(romanize(word));
}

test.each(readdirSync(FIXTURE_DIRECTORY))(
  'at least 85%% of the words in %s get a usual spelling',
  (fileName) => {
    const lines = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8').trim().split(/\r?\n/);
    expect(lines.filter(hasUsualSpelling).length / lines.length).toBeGreaterThanOrEqual(MIN_ACCURACY);
  },
);
