import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { toSearchKey, toSearchKeys } from '../../../../domain/search/searchKey.js';

test.each([
  ['case', 'YEONNAM', 'yeonnam'],
  ['spacing', ' 연 남\t동\n', '연남동'],
  ['punctuation', 'Mr. Ahn’s (Craft)', 'mr ahns craft'],
  ['diacritics', 'Soigné', 'soigne'],
  ['width', 'ＭＡＰＯ　３', 'mapo 3'],
  ['normalization form', '연남동'.normalize('NFD'), '연남동'],
  ['a Cheonjiin vowel dot', '연ㄴㆍ', '연ㄴ'],
  ['merged initials', 'ㅄㄷ', 'ㅂㅅㄷ'],
])('ignores %s', (_difference, text, equivalentText) => {
  expect(toSearchKey(text)).toBe(toSearchKey(equivalentText));
});

test('keeps the letters of other scripts', () => {
  expect(toSearchKey('一蘭 すし')).toBe('一蘭すし');
});

test('toSearchKeys returns one key per text, even for a text with line breaks', () => {
  expect(toSearchKeys(['A\nB', '', 'C d'])).toEqual(['ab', '', 'cd']);
});

test('each stage of composing a Hangul word is a prefix of its key', () => {
  const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map(String.fromCharCode);
  const word = fc.string({ unit: syllable, minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(word, fc.integer({ min: 1, max: 12 }), (text, keystrokeCount) => {
      const typedText = assemble([...disassemble(text)].slice(0, keystrokeCount));

      expect(toSearchKey(text).startsWith(toSearchKey(typedText))).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
