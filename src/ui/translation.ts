import { createContext, useCallback, useContext } from 'react';
import { DEFAULT_LANGUAGE, type Language, type Localized } from '../i18n/language';
import { translateText, type TextParameters } from '../i18n/translate';

export const LanguageContext = createContext<Language>(DEFAULT_LANGUAGE);

export type Translate = (text: Localized, parameters?: TextParameters) => string;

/** The interface's language, which is independent of any biodata's. */
export function useAppLanguage(): Language {
  return useContext(LanguageContext);
}

export function useTranslate(): Translate {
  const language = useAppLanguage();
  return useCallback((text, parameters) => translateText(text, language, parameters), [language]);
}
