export const LANGUAGES = ['mr', 'hi', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language. A missing translation is a type error. */
export type Localized = Readonly<Record<Language, string>>;

export const DEFAULT_LANGUAGE: Language = 'mr';

/** Each language's name in its own script. */
export const LANGUAGE_NAMES: Localized = { mr: 'मराठी', hi: 'हिंदी', en: 'English' };

/** Returns the supported language for an ISO 639-1 code, or Marathi. */
export function resolveLanguage(languageCode: string | undefined): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? DEFAULT_LANGUAGE;
}
