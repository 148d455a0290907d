import { DONG_CODE_LENGTH } from '../../constants/areas.js';
import { getGridColumn, getGridRow } from '../../domain/areas/gridCoordinates.js';
import { decodePolygons, encodePolygons } from '../../domain/areas/polygonEncoding.js';
import { computeBounds } from '../../utils/geometry.js';
import { computeRingArea, listEdges } from './rings.js';

/** Returns a Map of grid row to the `{ firstColumn, lastColumn }` that `ring` reaches in it. */
function computeRowSpans(ring) {
  const spansByRow = new Map();
  for (const edge of listEdges(ring)) {
    const { south, west, north, east } = computeBounds(edge);
    for (let row = getGridRow(south); row <= getGridRow(north); row += 1) {
      const span = spansByRow.get(row) ?? { firstColumn: Infinity, lastColumn: -Infinity };
      spansByRow.set(row, {
        firstColumn: Math.min(span.firstColumn, getGridColumn(west)),
        lastColumn: Math.max(span.lastColumn, getGridColumn(east)),
      });
    }
  }
  return spansByRow;
}

/** Returns the encoded rows that domain/areas/dongGrid.js reads. */
export function buildDongGrid(areas) {
  // Smallest first, so that a small dong takes precedence where it overlaps a neighbour.
  const dongs = areas
    .map((area, areaIndex) => ({ ...area, areaIndex, size: computeRingArea(area.polygons[0][0]) }))
    .filter(({ code }) => code.length === DONG_CODE_LENGTH)
    .sort((first, second) => first.size - second.size);

  const rows = [];
  for (const { areaIndex, polygons } of dongs) {
    // Encoding rounds vertices, and the grid must cover the rounded rings that the app tests.
    for (const [outerRing] of decodePolygons(encodePolygons(polygons))) {
      for (const [row, { firstColumn, lastColumn }] of computeRowSpans(outerRing)) {
        rows[row] ??= [];
        rows[row].push(areaIndex, firstColumn, lastColumn - firstColumn + 1);
      }
    }
  }
  return Array.from(rows, (spans = []) => JSON.stringify(spans));
}
