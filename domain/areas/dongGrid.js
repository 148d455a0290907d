import encodedRows from '../../data/generated/dongGrid.json' with { type: 'json' };

const NO_CANDIDATES = [];
const decodedRows = new Array(encodedRows.length).fill(null);

/** `encodedRow` is a JSON array that repeats areaIndex, firstColumn and columnCount. */
function decodeRow(encodedRow) {
  const spans = JSON.parse(encodedRow);
  const candidatesByColumn = new Map();
  for (let offset = 0; offset < spans.length; offset += 3) {
    const endColumn = spans[offset + 1] + spans[offset + 2];
    for (let column = spans[offset + 1]; column < endColumn; column += 1) {
      const candidates = candidatesByColumn.get(column) ?? [];
      candidates.push(spans[offset]);
      candidatesByColumn.set(column, candidates);
    }
  }
  return candidatesByColumn;
}

/** Returns the area indexes of the dongs that may overlap a grid cell, smallest dong first. */
export function getCellCandidates(row, column) {
  if (row < 0 || row >= encodedRows.length) {
    return NO_CANDIDATES;
  }
  decodedRows[row] ??= decodeRow(encodedRows[row]);
  return decodedRows[row].get(column) ?? NO_CANDIDATES;
}
