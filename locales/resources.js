import * as en from './en/index.js';
import * as ko from './ko/index.js';

/** Maps each language to its i18next namespaces, one per feature. */
export const RESOURCES = { en, ko };
