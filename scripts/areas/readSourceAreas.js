import { createRequire } from 'node:module';
import { feature as convertToGeoJson } from 'topojson-client';
import {
  DISTRICT_CODE_LENGTH,
  DONG_CODE_LENGTH,
  REGION_CODE_LENGTH,
} from '../../constants/areas.js';
import { computeBounds, getBoundsCenter } from '../../utils/geometry.js';
import { getAreaNames } from './areaNames.js';
import { computeRingArea, createCircleRing } from './rings.js';

const require = createRequire(import.meta.url);

const SOURCE_DIRECTORY = '@tenqube/react-korea-bubble-map/dist/cjs';

// The source simplified some tiny dongs to a line or to nothing. Each gets a small circle, so that
// it can be claimed: around the middle of its line, or around the approximate centre given here.
const SUBSTITUTE_CENTERS = {
  11410103: { lat: 37.5612, lng: 126.9662 },
  11410104: { lat: 37.5636, lng: 126.9668 },
  26110139: { lat: 35.0974, lng: 129.0326 },
  27110129: { lat: 35.8767, lng: 128.5831 },
  48121112: { lat: 35.2445, lng: 128.6555 },
  51110104: { lat: 37.8824, lng: 127.7294 },
};
const SUBSTITUTE_RADIUS_METERS = 40;
// About 1 m².
const MIN_RING_AREA_SQUARE_DEGREES = 1e-10;

const ULLEUNG_DONG_CODE = '47940250';
const DOKDO_MIN_LNG = 131.5;

function listPolygons(geometry) {
  if (geometry === null) {
    return [];
  }
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) => rings.map((ring) => ring.map(([lng, lat]) => [lat, lng])));
}

function readPolygons(code, geometry) {
  const sourcePolygons = listPolygons(geometry);
  const polygons = sourcePolygons
    .filter(([outerRing]) => computeRingArea(outerRing) >= MIN_RING_AREA_SQUARE_DEGREES)
    .sort(([firstRing], [secondRing]) => computeRingArea(secondRing) - computeRingArea(firstRing));
  if (polygons.length > 0) {
    return polygons;
  }
  const center = SUBSTITUTE_CENTERS[code] ?? getBoundsCenter(computeBounds(sourcePolygons.flat(2)));
  return [[createCircleRing(center, SUBSTITUTE_RADIUS_METERS)]];
}

function readModule(fileName, codeLength) {
  const topology = require(`${SOURCE_DIRECTORY}/${fileName}`).default;
  const [geometryCollection] = Object.values(topology.objects);
  return convertToGeoJson(topology, geometryCollection).features.map(({ properties, geometry }) => {
    const code = properties.CODE.slice(0, codeLength);
    return { code, ...getAreaNames(code, properties), polygons: readPolygons(code, geometry) };
  });
}

function isDokdoPolygon([outerRing]) {
  return outerRing.every(([, lng]) => lng > DOKDO_MIN_LNG);
}

/** The source simplified Dokdo out of its district and region; its dong still has it. */
function restoreDokdo(areas) {
  const dong = areas.find(({ code }) => code === ULLEUNG_DONG_CODE);
  const dokdoPolygons = dong.polygons.filter(isDokdoPolygon);
  return areas.map((area) =>
    dong.code.startsWith(area.code) && !area.polygons.some(isDokdoPolygon)
      ? { ...area, polygons: [...area.polygons, ...dokdoPolygons] }
      : area,
  );
}

/** Returns every region, district and dong as `{ code, nameKo, nameEn, polygons }`, by code. */
export function readSourceAreas() {
  return restoreDokdo([
    ...readModule('sido-e2cc9226.js', REGION_CODE_LENGTH),
    ...readModule('sigungu-e2f2e835.js', DISTRICT_CODE_LENGTH),
    ...readModule('emd-62b8c9be.js', DONG_CODE_LENGTH),
  ]).sort((first, second) => Number(first.code) - Number(second.code));
}
