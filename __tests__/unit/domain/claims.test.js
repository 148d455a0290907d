import { resolveArea } from '../../../domain/areas/resolveArea.js';
import {
  computeClaims,
  computeProgress,
  findNewClaim,
  getShadeStep,
  listLayerAreaCodes,
} from '../../../domain/claims.js';
import { createPlace, createWish, LOCATIONS } from '../../support/recordFactories.js';

const YEONNAM_CODE = LOCATIONS.yeonnam.dongCode;

test('a visit claims its dong and its region', () => {
  expect([...computeClaims([createPlace()]).keys()]).toEqual([YEONNAM_CODE, '11']);
});

test.each([
  ['a wish', createWish()],
  ['a deleted visit', createPlace({ deleted: true })],
  ['a visit abroad', createPlace(LOCATIONS.tokyo)],
])('%s claims nothing', (_description, place) => {
  expect(computeClaims([place]).size).toBe(0);
});

test('a claim starts with the earliest visit', () => {
  const laterVisit = createPlace({ visitedAt: '2026-03-01' });
  const earlierVisit = createPlace({ visitedAt: '2025-12-24' });

  expect(computeClaims([laterVisit, earlierVisit]).get(YEONNAM_CODE)).toEqual({
    areaCode: YEONNAM_CODE,
    firstPlaceId: earlierVisit.id,
    firstVisitedAt: '2025-12-24',
    visitCount: 2,
  });
});

test("a visit to Gangnam's 신사동 does not claim Eunpyeong's", () => {
  const visit = createPlace(resolveArea({ lat: 37.5209, lng: 127.0228 }));

  expect([...computeClaims([visit]).keys()]).toEqual(['11680107', '11']);
});

test('a dong outside Seoul does not count towards the Seoul layer', () => {
  const claims = computeClaims([createPlace(), createPlace(LOCATIONS.haeundae)]);

  expect(computeProgress(claims, listLayerAreaCodes('seoul')).claimedCount).toBe(1);
});

test.each([
  [1, 1],
  [2, 2],
  [4, 2],
  [5, 3],
])('a visitCount of %i has shade step %i', (visitCount, expectedStep) => {
  expect(getShadeStep({ visitCount })).toBe(expectedStep);
});

describe('findNewClaim', () => {
  const previousClaims = computeClaims([createPlace()]);

  test.each([
    ['a claimed region', LOCATIONS.mangwon, false],
    ['a new region', LOCATIONS.haeundae, true],
  ])('finds a new dong in %s', (_description, location, isNewRegion) => {
    const { dongCode, regionCode } = location;

    expect(findNewClaim(createPlace(location), previousClaims)).toEqual({
      dongCode,
      regionCode,
      isNewRegion,
    });
  });

  test.each([
    ['a visit to a claimed dong', createPlace()],
    ['a wish', createWish(LOCATIONS.mangwon)],
    ['a visit abroad', createPlace(LOCATIONS.tokyo)],
  ])('returns null for %s', (_description, place) => {
    expect(findNewClaim(place, previousClaims)).toBeNull();
  });
});
