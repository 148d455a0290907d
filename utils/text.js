/** Returns `text` in its stored form: trimmed, with Hangul composed (NFC). */
export function normalizeText(text) {
  return text.normalize('NFC').trim();
}

/** Replaces the spaces of `text` with no-break spaces. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00A0');
}

/**
 * Compares by UTF-16 code units. That is chronological for calendar dates, and alphabetical for
 * Hangul syllables and for Latin letters of one case.
 */
export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
