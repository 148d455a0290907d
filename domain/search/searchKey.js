// A search key spells Hangul as its keystrokes, so that every stage of composing a name (연, 연ㄴ,
// 연나, or 섬 on the way to 서면) is a prefix of the name's key.

const FIRST_FINAL_CONSONANT_CODE = 0x11a8;
// In Unicode order from FIRST_FINAL_CONSONANT_CODE.
const FINAL_CONSONANT_KEYSTROKES =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';
const COMPOUND_JAMO_KEYSTROKES = {
  ㅘ: 'ㅗㅏ',
  ㅙ: 'ㅗㅐ',
  ㅚ: 'ㅗㅣ',
  ㅝ: 'ㅜㅓ',
  ㅞ: 'ㅜㅔ',
  ㅟ: 'ㅜㅣ',
  ㅢ: 'ㅡㅣ',
  // NFKD turns every other standalone consonant cluster into a final consonant.
  ㅀ: 'ㄹㅎ',
  ㅄ: 'ㅂㅅ',
};

const KEYSTROKES_BY_JAMO = new Map(
  [
    ...FINAL_CONSONANT_KEYSTROKES.split(' ').map((keystrokes, index) => [
      String.fromCharCode(FIRST_FINAL_CONSONANT_CODE + index),
      keystrokes,
    ]),
    ...Object.entries(COMPOUND_JAMO_KEYSTROKES),
  ].map((pair) => pair.map((jamo) => jamo.normalize('NFKD'))),
);
const RESPELLED_JAMO_PATTERN = new RegExp(`[${[...KEYSTROKES_BY_JAMO.keys()].join('')}]`, 'g');

// Spaces, punctuation, diacritics, and the vowel dots that a Cheonjiin keypad shows mid-syllable.
const IGNORED_CHARACTERS_PATTERN =
  /[ -/:-@[-`{-\u00bf\u0300-\u036f\u119e\u11a2\u2000-\u206f\u3000-\u303f]+/g;
const VOWELS_AND_FINALS_PATTERN = /[\u1161-\u11c2]+/g;
const INITIALS_ONLY_PATTERN = /^[\u1100-\u1112][\u1100-\u1112\d]*$/;
const JAMO_PATTERN = /[\u1100-\u11c2]/;

function decomposeText(text) {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS_PATTERN, '');
}

/** Converts many names in one call: the tabs and line feeds that separate them are kept. */
export function toKeystrokes(text) {
  return decomposeText(text).replace(RESPELLED_JAMO_PATTERN, (jamo) =>
    KEYSTROKES_BY_JAMO.get(jamo),
  );
}

/** Like toKeystrokes, but reduces each Hangul syllable to its initial consonant. */
export function toInitials(text) {
  return decomposeText(text).replace(VOWELS_AND_FINALS_PATTERN, '');
}

/**
 * Returns the form in which texts are compared: `toSearchKey(text).includes(toSearchKey(query))`
 * ignores case, width, spacing, punctuation, diacritics and unfinished Hangul composition.
 */
export function toSearchKey(text) {
  return toKeystrokes(text).replace(/\s+/g, '');
}

/** Returns `initials`, `korean` or `english`: the kind of name that `searchKey` can match. */
export function detectKeyType(searchKey) {
  if (INITIALS_ONLY_PATTERN.test(searchKey)) {
    return 'initials';
  }
  return JAMO_PATTERN.test(searchKey) ? 'korean' : 'english';
}
