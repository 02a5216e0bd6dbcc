// Writes one page on which a native speaker can review all of the Marathi and Hindi.
import escapeHtml from 'escape-html';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGE_NAMES, LANGUAGES } from '../src/i18n/language';
import { listTranslations, type Translation } from './listTranslations';

const OUTPUT_PATH = 'output/translations.html';

function renderRow({ source, text }: Translation): string {
  const cells = LANGUAGES.map((language) => `<td lang="${language}">${escapeHtml(text[language])}</td>`);
  return `<tr>${cells.join('')}<td><small>${escapeHtml(source)}</small></td></tr>`;
}

const rows = [{ source: 'Where to change it', text: LANGUAGE_NAMES }, ...listTranslations()].map(renderRow);
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(
  OUTPUT_PATH,
  `<!doctype html><meta charset="utf-8"><title>Translations</title>
<style>body { font: 18px/1.5 sans-serif } td { width: 25%; padding: 8px; border-top: 1px solid #ccc }</style>
<p>The Marathi and Hindi are model-written. The app fills in each {placeholder}.</p>
<table>${rows.join('\n')}</table>`,
);
console.log(`Wrote ${rows.length - 1} texts to ${OUTPUT_PATH}`);
