import {
  getAreaBounds,
  getAreaLevel,
  getAreaPolygons,
} from '../../../../domain/areas/areaCatalog.js';
import { computeClaims } from '../../../../domain/claims.js';
import {
  findPressedAreaCode,
  listAreaShapes,
  listVisibleAreaCodes,
} from '../../../../domain/map/areaOverlays.js';
import { computeViewport, getLayerRegion } from '../../../../domain/map/viewport.js';
import { areBoundsOverlapping, computeBounds } from '../../../../utils/geometry.js';
import { createRegionAround } from '../../../../utils/mapRegion.js';
import { createSeoulPlaces } from '../../../support/createSeoulPlaces.js';
import { createPlace, LOCATIONS } from '../../../support/recordFactories.js';

const { yeonnam, haeundae, tokyo } = LOCATIONS;
const MAP_WIDTH = 390;
const STREET_REGION = createRegionAround(yeonnam, 0.012);

function listAreaCodes({ layer, places = [], region = getLayerRegion(layer) }) {
  const viewport = computeViewport(region, MAP_WIDTH);
  return listVisibleAreaCodes({ layer, claims: computeClaims(places), viewport });
}

test('the zoomed-out Seoul layer outlines the 25 districts', () => {
  expect(listAreaCodes({ layer: 'seoul' }).map(getAreaLevel)).toEqual(Array(25).fill('district'));
});

test('the zoomed-out Seoul layer draws only the claimed dongs in the viewport', () => {
  const areaCodes = listAreaCodes({
    layer: 'seoul',
    places: [createPlace(), createPlace(haeundae)],
  });

  expect(areaCodes.filter((code) => getAreaLevel(code) === 'dong')).toEqual([yeonnam.dongCode]);
});

test('the zoomed-out Korea layer draws the 17 regions', () => {
  expect(listAreaCodes({ layer: 'korea' }).map(getAreaLevel)).toEqual(Array(17).fill('region'));
});

test.each(['seoul', 'korea'])('the %s layer draws unclaimed dongs at street zoom', (layer) => {
  expect(listAreaCodes({ layer, region: STREET_REGION })).toContain(yeonnam.dongCode);
});

test('street zoom culls most of 467 claimed dongs', () => {
  const places = createSeoulPlaces(467);

  expect(listAreaCodes({ layer: 'seoul', places, region: STREET_REGION }).length).toBeLessThan(20);
});

test.each([
  ['seoul', 10, yeonnam, yeonnam.dongCode],
  ['korea', 6, yeonnam, yeonnam.regionCode],
  ['korea', 14, haeundae, haeundae.dongCode],
  ['korea', 6, tokyo, null],
])('a press on the %s layer at zoom %i finds the drawn area', (layer, zoom, location, expected) => {
  expect(findPressedAreaCode(location, { layer, zoom })).toBe(expected);
});

test('a multi-part area has one shape per part', () => {
  const jejuCode = '50';

  expect(listAreaShapes(jejuCode)).toHaveLength(getAreaPolygons(jejuCode).length);
});

test('the shape of Jeollanam-do has a hole for Gwangju', () => {
  const [mainland] = listAreaShapes('46');
  const holeBounds = mainland.holes.map((ring) =>
    computeBounds(ring.map(({ latitude, longitude }) => [latitude, longitude])),
  );

  expect(
    holeBounds.filter((bounds) => areBoundsOverlapping(bounds, getAreaBounds('29'))),
  ).toHaveLength(1);
});

test.each([
  [0, 18],
  [0.43, 10],
  [720, 0],
])('a longitudeDelta of %f gives zoom %i', (spanDegrees, expectedZoom) => {
  expect(computeViewport(createRegionAround(yeonnam, spanDegrees), MAP_WIDTH).zoom).toBe(
    expectedZoom,
  );
});
