import { getArea, listDongCodes } from '../../../../domain/areas/areaCatalog.js';
import { resolveArea } from '../../../../domain/areas/resolveArea.js';

test('resolves the interior point of every dong to that dong', () => {
  const mismatchedCodes = listDongCodes().filter(
    (dongCode) => resolveArea(getArea(dongCode)).dongCode !== dongCode,
  );

  expect(mismatchedCodes).toEqual([]);
});

test.each([
  ['Yeonnam-dong', 37.5635, 126.9225, '11440124'],
  ['Haeundae beach, outside every polygon', 35.1582, 129.1604, '26350105'],
  ['an enclave inside the hole of another dong', 37.60178, 127.16312, '41360109'],
  ['a dong that has no geometry in the source', 35.0974, 129.0326, '26110139'],
  ['Marado', 33.1174, 126.2674, '50130250'],
  ["Dokdo's west islet", 37.2417, 131.8653, '47940250'],
  ["Dokdo's east islet", 37.2394, 131.8696, '47940250'],
])('resolves %s', (_description, lat, lng, expectedDongCode) => {
  expect(resolveArea({ lat, lng }).dongCode).toBe(expectedDongCode);
});

test('resolves central Gwangju to Gwangju, not to the surrounding Jeollanam-do', () => {
  expect(resolveArea({ lat: 35.1595, lng: 126.8526 }).regionCode).toBe('29');
});

test.each([
  ['Tsushima', 34.2, 129.29],
  ['the sea 1 km off Haeundae', 35.147, 129.163],
  ['Kaesong', 37.97, 126.55],
  ['Paris', 48.8566, 2.3522],
  ['the North Pole', 90, 0],
])('resolves %s to no area', (_description, lat, lng) => {
  expect(resolveArea({ lat, lng })).toEqual({ dongCode: null, regionCode: null });
});

test('throws when a coordinate is not finite', () => {
  expect(() => resolveArea({ lat: NaN, lng: 127 })).toThrow('received NaN and 127');
});
