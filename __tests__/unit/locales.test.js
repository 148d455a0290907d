import { flattenObject } from 'es-toolkit';
import { RESOURCES } from '../../locales/resources.js';
import { createTranslator } from '../../services/translator.js';

const PLURAL_SUFFIX_PATTERN = /(_ordinal)?_(zero|one|two|few|other)$/;

function listKeys(language, namespace) {
  const keys = Object.keys(flattenObject(RESOURCES[language][namespace]));
  return [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')))].sort();
}

test.each(Object.keys(RESOURCES.en))('%s has the same keys in both languages', (namespace) => {
  expect(listKeys('ko', namespace)).toEqual(listKeys('en', namespace));
});

test.each([
  ['지우', '지우가'],
  ['민준', '민준이'],
  ['Jiwoo', 'Jiwoo가'],
  ['Minjun', 'Minjun이'],
  ['민준♥', '민준♥이'],
])('the josa formatter turns %s into %s', (name, expectedText) => {
  const { t } = createTranslator('ko');

  expect(t('unlisted', '{{name, josa(pair: 이/가)}}', { name })).toBe(expectedText);
});
