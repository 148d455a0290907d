import { REGION_CODE_LENGTH } from '../../constants/areas.js';
import areaCodes from '../../data/generated/areaCodes.json' with { type: 'json' };
import { getLongitudeScale, METERS_PER_LATITUDE_DEGREE } from '../../utils/geometry.js';
import { computeBoundaryDistanceMeters, containsPoint } from './dongEdges.js';
import { getCellCandidates } from './dongGrid.js';
import { getGridColumn, getGridRow } from './gridCoordinates.js';

// Beaches, piers and islets lie outside every polygon.
const COAST_TOLERANCE_METERS = 500;

function findContainingAreaIndex(lat, lng) {
  const candidates = getCellCandidates(getGridRow(lat), getGridColumn(lng));
  for (let index = 0; index < candidates.length; index += 1) {
    if (containsPoint(candidates[index], lat, lng)) {
      return candidates[index];
    }
  }
  return null;
}

function listNearbyAreaIndexes(lat, lng) {
  const latRadius = COAST_TOLERANCE_METERS / METERS_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / getLongitudeScale(lat);
  // A cell is wider than the tolerance, so three samples per axis reach every cell in range.
  const rows = new Set([lat - latRadius, lat, lat + latRadius].map(getGridRow));
  const columns = new Set([lng - lngRadius, lng, lng + lngRadius].map(getGridColumn));
  const areaIndexes = new Set();
  for (const row of rows) {
    for (const column of columns) {
      getCellCandidates(row, column).forEach((areaIndex) => areaIndexes.add(areaIndex));
    }
  }
  return areaIndexes;
}

function findNearestAreaIndex(lat, lng) {
  let nearestAreaIndex = null;
  let nearestMeters = COAST_TOLERANCE_METERS;
  for (const areaIndex of listNearbyAreaIndexes(lat, lng)) {
    const meters = computeBoundaryDistanceMeters(areaIndex, lat, lng, nearestMeters);
    if (meters <= nearestMeters) {
      nearestAreaIndex = areaIndex;
      nearestMeters = meters;
    }
  }
  return nearestAreaIndex;
}

/**
 * Returns the `{ dongCode, regionCode }` of a point. A point in no polygon takes the nearest dong
 * within 500 m; beyond that both codes are null.
 */
export function resolveArea({ lat, lng }) {
  if (!Number.isFinite(lat) || !Number.isFinite(lng)) {
    throw new TypeError(`lat and lng must be finite numbers, received ${lat} and ${lng}`);
  }
  const areaIndex = findContainingAreaIndex(lat, lng) ?? findNearestAreaIndex(lat, lng);
  if (areaIndex === null) {
    return { dongCode: null, regionCode: null };
  }
  const dongCode = areaCodes[areaIndex];
  return { dongCode, regionCode: dongCode.slice(0, REGION_CODE_LENGTH) };
}
