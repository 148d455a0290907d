import Papa from 'papaparse';

// Without this mark Excel reads the file in the system's code page, which corrupts Hangul.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses multi-line cells and full-width operators.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/** Returns `rows` as CSV for a spreadsheet. Text that would run as a formula gets a leading `'`. */
export function formatCsv(rows) {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
