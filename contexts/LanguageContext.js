import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { createTranslator, resolveLanguage } from '../services/translator.js';
import { usePreference } from './PreferencesContext.js';

export function LanguageProvider({ children }) {
  const [preference] = usePreference('language');
  const deviceLanguages = useLocales().map(({ languageCode }) => languageCode);
  const language = resolveLanguage([preference, ...deviceLanguages]);
  const translator = useMemo(() => createTranslator(language), [language]);

  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}

/** Returns `en` or `ko`. */
export function useLanguage() {
  return useTranslation().i18n.language;
}
