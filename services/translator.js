// i18next selects plural and ordinal forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { RESOURCES } from '../locales/resources.js';
import { appendParticle } from '../utils/koreanParticle.js';

/** Returns the first of `candidates` that the app is translated into, or `en`. */
export function resolveLanguage(candidates) {
  return candidates.find((language) => language in RESOURCES) ?? 'en';
}

/** Returns an i18next instance. `{{name, josa(pair: 이/가)}}` appends the correct Korean particle. */
export function createTranslator(language) {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders plain text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
  translator.services.formatter.add('josa', (word, _language, { pair }) =>
    appendParticle(word, pair),
  );
  return translator;
}
