import { readdirSync } from 'node:fs';
import path from 'node:path';
import { DESIGNS } from '../src/designs/catalogue';
import type { Localized } from '../src/i18n/language';

export interface Translation {
  /** The file and the property path. */
  source: string;
  text: Localized;
}

function collectTexts(value: unknown, source: string): Translation[] {
  if (typeof value !== 'object' || value === null) return [];
  if ('mr' in value) return [{ source, text: value as Localized }];
  return Object.entries(value).flatMap(([key, child]) => collectTexts(child, `${source} ${key}`));
}

/** Lists every text that the app shows or prints. */
export function listTranslations(): Translation[] {
  const filePaths = ['src/i18n/words', 'src/i18n/messages'].flatMap((directory) =>
    readdirSync(directory).map((name) => `${directory}/${name}`),
  );
  return [
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    ...filePaths.flatMap((filePath) => collectTexts(require(path.resolve(filePath)), filePath)),
    ...DESIGNS.map(({ id, category, name }) => ({
      source: `src/designs/catalogue/${category}.ts ${id}`,
      text: name,
    })),
  ];
}
