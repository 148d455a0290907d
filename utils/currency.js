import { normalizeText } from './text.js';

// Only full-width forms are folded: NFKC of the whole text would also turn `3²` into `32`.
const FULL_WIDTH_PATTERN = /[！-～￦]/g;
// The won key of a Korean keyboard can produce a backslash.
const AMOUNT_PATTERN = /^(?:[₩\\]|krw)?\s*(\d+|\d{1,3}(?:[,\s]\d{3})+)\s*(?:원|won|krw)?$/i;
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;
const DIGITS_AND_COMMAS_PATTERN = /^[\d,]+$/;

/** From this fraction of a unit on, an amount rounds to the unit: `1M` instead of `1,000k`. */
const ROUNDING_THRESHOLD = 0.9995;

/** Ordered from largest to smallest. Korean groups digits by ten thousand. */
const COMPACT_UNITS = {
  en: [
    { size: 1_000_000, suffix: 'M' },
    { size: 1000, suffix: 'k' },
  ],
  ko: [
    { size: 100_000_000, suffix: '억' },
    { size: 10_000, suffix: '만' },
  ],
};

/** Inserts thousands separators into a non-negative integer or a string of digits. */
export function groupDigits(digits) {
  return String(digits).replace(THOUSANDS_BOUNDARY_PATTERN, ',');
}

/** Formats a non-negative integer of won: `₩12,500`. */
export function formatKrw(amountKrw) {
  return `₩${groupDigits(amountKrw)}`;
}

/** Formats a rounded amount for a chart label: `119k` or `12만`. */
export function formatCompactKrw(amountKrw, language) {
  const unit = COMPACT_UNITS[language].find(({ size }) => amountKrw >= size * ROUNDING_THRESHOLD);
  if (!unit) {
    return groupDigits(amountKrw);
  }
  const unitCount = amountKrw / unit.size;
  const digits = unitCount < 10 ? Number(unitCount.toFixed(1)) : groupDigits(Math.round(unitCount));
  return `${digits}${unit.suffix}`;
}

/** Returns the integer of won in `text`, or null for a decimal, a negative or any other text. */
export function parseAmountKrw(text) {
  const foldedText = text.replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'));
  const match = AMOUNT_PATTERN.exec(normalizeText(foldedText));
  const amountKrw = match && Number(match[1].replace(/\D/g, ''));
  return Number.isSafeInteger(amountKrw) ? amountKrw : null;
}

/** Moves the separators of an amount that is being typed. Returns any other `text` unchanged. */
export function regroupAmountText(text) {
  return DIGITS_AND_COMMAS_PATTERN.test(text) ? groupDigits(text.replaceAll(',', '')) : text;
}
