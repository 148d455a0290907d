// A search key spells Hangul as its keystrokes, so that every stage of composing a name (연, 연ㄴ,
// 연나, or 섬 on the way to 서면) is a prefix of the name's key.

/** A shorter key is one typo away from too many names. */
export const MIN_TYPO_KEY_LENGTH = 5;

const VOWELS = 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ';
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

const FINAL_CONSONANT_REPLACEMENTS = FINAL_CONSONANT_KEYSTROKES.split(' ').map(
  (keystrokes, index) => [String.fromCharCode(FIRST_FINAL_CONSONANT_CODE + index), keystrokes],
);

/**
 * Returns a function that applies each `[jamo, replacement]` to decomposed text. On Hermes, a pass
 * per jamo is faster than one regular expression, which pays for every match.
 */
function createJamoReplacer(pairs) {
  const replacements = pairs.map(([jamo, replacement]) => ({
    jamo: jamo.normalize('NFKD'),
    replacement: replacement.normalize('NFKD'),
  }));
  const applyReplacement = (text, { jamo, replacement }) => text.replaceAll(jamo, replacement);
  return (text) => (JAMO_PATTERN.test(text) ? replacements.reduce(applyReplacement, text) : text);
}

const splitJamo = createJamoReplacer([
  ...FINAL_CONSONANT_REPLACEMENTS,
  ...Object.entries(COMPOUND_JAMO_KEYSTROKES),
]);
const removeVowelsAndFinals = createJamoReplacer(
  [...VOWELS, ...FINAL_CONSONANT_REPLACEMENTS.map(([jamo]) => jamo)].map((jamo) => [jamo, '']),
);

// Punctuation, diacritics, and the vowel dots that a Cheonjiin keypad shows mid-syllable.
const IGNORED_CHARACTERS_PATTERN =
  /[!-/:-@[-`{-\u00bf\u0300-\u036f\u119e\u11a2\u2000-\u206f\u3000-\u303f]+/g;
const INITIALS_ONLY_PATTERN = /^[\u1100-\u1112][\u1100-\u1112\d]*$/;
const NON_SPACE_WHITESPACE_PATTERN = /[^\S ]+/g;
const JAMO_PATTERN = /[\u1100-\u11c2]/;

function decomposeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(' ', '')
    .replace(IGNORED_CHARACTERS_PATTERN, '');
}

/** Converts many names in one call: the tabs and line feeds that separate them are kept. */
export function toKeystrokes(text) {
  return splitJamo(decomposeText(text));
}

/** Like toKeystrokes, but reduces each Hangul syllable to its initial consonant. */
export function toInitials(text) {
  return removeVowelsAndFinals(decomposeText(text));
}

/**
 * Returns the form in which texts are compared: `toSearchKey(text).includes(toSearchKey(query))`
 * ignores case, width, spacing, punctuation, diacritics and unfinished Hangul composition.
 */
export function toSearchKey(text) {
  return toSearchKeys([text])[0];
}

/** Returns the search key of each of `texts`, with one pass per jamo over all of them. */
export function toSearchKeys(texts) {
  const lines = texts.map((text) => text.replace(NON_SPACE_WHITESPACE_PATTERN, ''));
  return toKeystrokes(lines.join('\n')).split('\n', texts.length);
}

/** Returns the search key of each word of `query`. */
export function toWordKeys(query) {
  return query.split(/\s+/).map(toSearchKey).filter(Boolean);
}

/** Returns `initials`, `korean` or `english`: the kind of name that `searchKey` can match. */
export function detectKeyType(searchKey) {
  if (INITIALS_ONLY_PATTERN.test(searchKey)) {
    return 'initials';
  }
  return JAMO_PATTERN.test(searchKey) ? 'korean' : 'english';
}
