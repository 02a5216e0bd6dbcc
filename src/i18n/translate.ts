import { localizeDigits } from './digits';
import type { Language, Localized } from './language';

export type TextParameters = Readonly<Record<string, string | number>>;

/** Fills `{placeholder}`s. Numbers get the language's digits; strings are inserted unchanged. */
export function translateText(text: Localized, language: Language, parameters: TextParameters = {}): string {
  return text[language].replace(/\{(\w+)\}/g, (placeholder, name: string) => {
    const value = parameters[name] ?? placeholder;
    return typeof value === 'number' ? localizeDigits(value, language) : value;
  });
}
