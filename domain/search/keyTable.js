// A key table holds the search keys of many rows in one string, because on Hermes a native
// `indexOf` over that string is several times faster than a JavaScript loop over the rows.

/** Precedes and follows every key, so that a needle can anchor itself to either end of one. */
export const KEY_BOUNDARY = '\t';
const ROW_TERMINATOR = '\n';

/**
 * Returns `{ text, rowEndOffsets }`. Each of `rowTexts` is one name, or several joined by
 * KEY_BOUNDARY; `convertText` is toKeystrokes or toInitials.
 */
export function buildKeyTable(rowTexts, convertText) {
  const lines = rowTexts.map(
    (rowText) =>
      KEY_BOUNDARY + rowText.replaceAll(ROW_TERMINATOR, '') + KEY_BOUNDARY + ROW_TERMINATOR,
  );
  const text = convertText(lines.join(''));
  let offset = -1;
  const rowEndOffsets = lines.map(() => {
    offset = text.indexOf(ROW_TERMINATOR, offset + 1);
    return offset;
  });
  return { text, rowEndOffsets };
}

export function getRowText({ text, rowEndOffsets }, rowIndex) {
  return text.slice(rowEndOffsets[rowIndex - 1] ?? 0, rowEndOffsets[rowIndex]);
}

/** Returns the index of the row at `offset` in the text, which is not before `startRowIndex`. */
export function findRowIndex({ rowEndOffsets }, offset, startRowIndex) {
  let rowIndex = startRowIndex;
  while (rowEndOffsets[rowIndex] < offset) {
    rowIndex += 1;
  }
  return rowIndex;
}

/** Returns the indexes of the first `limit` rows that contain `needle` and pass `acceptRow`. */
export function findRowIndexes(table, needle, { limit, acceptRow }) {
  const { text, rowEndOffsets } = table;
  const rowIndexes = [];
  let rowIndex = 0;
  let startOffset = 0;
  while (rowIndexes.length < limit) {
    const matchOffset = text.indexOf(needle, startOffset);
    if (matchOffset === -1) {
      break;
    }
    rowIndex = findRowIndex(table, matchOffset, rowIndex);
    if (acceptRow(rowIndex)) {
      rowIndexes.push(rowIndex);
    }
    startOffset = rowEndOffsets[rowIndex];
  }
  return rowIndexes;
}
