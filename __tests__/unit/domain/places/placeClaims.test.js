import { computeClaims } from '../../../../domain/claims.js';
import {
  getClaimEffect,
  isInNewDong,
  listSoleClaimCodes,
} from '../../../../domain/places/placeClaims.js';
import { createPlace, createWish, LOCATIONS } from '../../../support/recordFactories.js';

const firstVisit = createPlace({ visitedAt: '2026-01-01' });
const secondVisit = createPlace({ visitedAt: '2026-01-02' });
const mangwonVisit = createPlace(LOCATIONS.mangwon);
const haeundaeVisit = createPlace(LOCATIONS.haeundae);
const claims = computeClaims([firstVisit, secondVisit, mangwonVisit, haeundaeVisit]);

test.each([
  ['yeonnam', 'claimed'],
  ['mangwon', 'newDong'],
  ['haeundae', 'newRegion'],
  ['tokyo', 'abroad'],
])('with one visit in Yeonnam-dong, the claim effect of %s is %s', (locationName, expected) => {
  expect(getClaimEffect(computeClaims([firstVisit]), LOCATIONS[locationName])).toBe(expected);
});

test.each([
  ['the first visit in a dong', true, firstVisit],
  ['a later visit in a dong', false, secondVisit],
  ['a wish in an unclaimed dong', true, createWish(LOCATIONS.cheongdam)],
  ['a wish in a claimed dong', false, createWish()],
  ['a wish abroad', false, createWish(LOCATIONS.tokyo)],
])('isInNewDong of %s is %s', (_description, expectedResult, place) => {
  expect(isInNewDong(claims, place)).toBe(expectedResult);
});

test.each([
  ['one of two visits in a dong', [], firstVisit],
  ['the only visit in a dong', ['11440123'], mangwonVisit],
  ['the only visit in a region', ['26350105', '26'], haeundaeVisit],
  ['a wish beside the only visit in a dong', [], createWish(LOCATIONS.mangwon)],
])('listSoleClaimCodes of %s is %j', (_description, expectedCodes, place) => {
  expect(listSoleClaimCodes(claims, place)).toEqual(expectedCodes);
});
