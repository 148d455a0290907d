import { readdirSync, statSync } from 'node:fs';
import { sumBy } from 'es-toolkit';
import { DOKDO_LOCATION, SEOUL_REGION_CODE } from '../../../../constants/areas.js';
import {
  getArea,
  getAreaBounds,
  listDistrictCodes,
  listDongCodes,
  listDongCodesInBounds,
  listRegionCodes,
} from '../../../../domain/areas/areaCatalog.js';
import { formatAreaLabel } from '../../../../domain/areas/areaLabels.js';

test('Seoul has 467 dongs', () => {
  expect(listDongCodes(SEOUL_REGION_CODE)).toHaveLength(467);
});

test.each([
  [5066, 'dongs', listDongCodes],
  [252, 'districts', listDistrictCodes],
  [17, 'regions', listRegionCodes],
])('the country has %i %s', (expectedCount, _level, listCodes) => {
  expect(listCodes()).toHaveLength(expectedCount);
});

test('every dong belongs to a bundled district', () => {
  const districtCodes = new Set(listDongCodes().map((code) => getArea(code).districtCode));

  expect([...districtCodes]).toEqual(listDistrictCodes());
});

test('every English dong name is free of numeral readings', () => {
  const malformedNames = listDongCodes()
    .map((code) => getArea(code).nameEn)
    .filter((name) => !/^[A-Z][A-Za-z-]+( \d+-(ga|dong))?$/.test(name));

  expect(malformedNames).toEqual([]);
});

test('the outline of Gyeongsangbuk-do reaches Dokdo', () => {
  expect(getAreaBounds('47').east).toBeGreaterThan(DOKDO_LOCATION.lng);
});

test('listDongCodesInBounds includes neighbours in another district', () => {
  const yeonhuiCode = '11410117';

  expect(listDongCodesInBounds(getAreaBounds('11440124'))).toContain(yeonhuiCode);
});

test('getArea names an unknown code in its error', () => {
  expect(() => getArea('99999999')).toThrow('received 99999999');
});

test('the generated files total less than 3 MB', () => {
  const byteCount = sumBy(
    readdirSync('data/generated'),
    (fileName) => statSync(`data/generated/${fileName}`).size,
  );

  expect(byteCount).toBeLessThan(3_000_000);
});

test.each([
  ['11440124', 'en', 'Yeonnam-dong, Mapo-gu'],
  ['11440124', 'ko', '마포구 연남동'],
  ['11200114', 'en', 'Seongsu-dong 1-ga, Seongdong-gu'],
  ['26350105', 'en', 'U-dong, Haeundae-gu, Busan'],
  ['26350105', 'ko', '부산 해운대구 우동'],
  ['36110250', 'ko', '세종 조치원읍'],
  ['46', 'en', 'Jeollanam-do'],
])('formatAreaLabel formats %s in %s as %s', (areaCode, language, expectedLabel) => {
  expect(formatAreaLabel(areaCode, language)).toBe(expectedLabel);
});
