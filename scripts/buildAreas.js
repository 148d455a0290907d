// Converts the boundary package to the JSON files that the app bundles. Runs on postinstall.
import { mkdirSync, writeFileSync } from 'node:fs';
import { DONG_CODE_LENGTH } from '../constants/areas.js';
import { encodePolygons } from '../domain/areas/polygonEncoding.js';
import { computeBounds } from '../utils/geometry.js';
import { buildDongGrid } from './areas/buildDongGrid.js';
import { readSourceAreas } from './areas/readSourceAreas.js';
import { findInteriorPoint } from './areas/rings.js';

const OUTPUT_DIRECTORY = new URL('../data/generated/', import.meta.url);

/** Returns `nameKo|nameEn|lat|lng`, followed by `|south|west|north|east` above the dong level. */
function encodeDetails({ code, nameKo, nameEn, polygons }) {
  const { south, west, north, east } = computeBounds(polygons.flat(2));
  const bounds = code.length === DONG_CODE_LENGTH ? [] : [south, west, north, east];
  const degrees = [...findInteriorPoint(polygons[0]), ...bounds];
  return [nameKo, nameEn, ...degrees.map((value) => value.toFixed(5))].join('|');
}

function writeJsonFiles(contentsByFileName) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), JSON.stringify(contents));
  }
}

const areas = readSourceAreas();
writeJsonFiles({
  'areaCodes.json': areas.map(({ code }) => code),
  'areaDetails.json': areas.map(encodeDetails),
  'areaPolygons.json': areas.map(({ polygons }) => encodePolygons(polygons)),
  'dongGrid.json': buildDongGrid(areas),
});

// This module uses the app's area catalog, which imports the files written above.
const { buildSearchIndex, buildSearchScopes } = await import('./areas/buildSearchIndex.js');
writeJsonFiles({
  'searchIndex.json': buildSearchIndex(),
  'searchScopes.json': buildSearchScopes(),
});
