import { josa } from 'es-hangul';

// es-hangul reads only Hangul, so a romanized ending is replaced by a syllable that ends alike.
function toHangulEnding(word) {
  return word
    .replace(/[^가-힣a-z\d]+$/i, '')
    .replace(/[l178]$/i, '을')
    .replace(/([mnkp036]|ng)$/i, '은')
    .replace(/[a-z\d]$/i, '으');
}

/** Appends the particle of `pair`, such as `이/가`, that suits the last sound of `word`. */
export function appendParticle(word, pair) {
  return word + josa.pick(toHangulEnding(word), pair);
}
