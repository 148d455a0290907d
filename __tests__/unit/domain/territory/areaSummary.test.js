import { getArea } from '../../../../domain/areas/areaCatalog.js';
import { computeClaims } from '../../../../domain/claims.js';
import {
  listAreaParts,
  listAreaPlaces,
  summarizeAreaVisits,
} from '../../../../domain/territory/areaSummary.js';
import { groupVenues } from '../../../../domain/venues.js';
import { createPlace, createWish, LOCATIONS } from '../../../support/recordFactories.js';

const MAPO_CODE = '11440';
const { yeonnam, mangwon, cheongdam, tokyo } = LOCATIONS;

test('a district counts the visits of its dongs only', () => {
  const places = [...[yeonnam, mangwon, cheongdam, tokyo].map(createPlace), createWish()];

  expect(summarizeAreaVisits(places, MAPO_CODE).visitCount).toBe(2);
});

test('the first visit of an area is the one with the earliest date', () => {
  const places = [createPlace(), createPlace({ visitedAt: '2025-06-01' })];

  expect(summarizeAreaVisits(places, MAPO_CODE).firstVisit).toBe(places[1]);
});

test('an area lists the newest visit of each venue apart from its wishes', () => {
  const earlierVisit = createPlace({ venueId: 'venue', visitedAt: '2025-06-01' });
  const laterVisit = createPlace({ venueId: 'venue' });
  const wish = createWish();
  const venues = groupVenues([earlierVisit, laterVisit, wish, createWish(tokyo)]);

  expect(listAreaPlaces(venues, yeonnam.dongCode)).toEqual({
    visits: [laterVisit],
    wishes: [wish],
  });
});

test('a district separates its claimed dongs from the others', () => {
  const parts = listAreaParts(computeClaims([createPlace()]), MAPO_CODE, 'en');

  expect(parts.claimedDongCodes).toEqual([yeonnam.dongCode]);
  expect(parts.unclaimedDongCodes).toHaveLength(25);
});

test('a region lists its most complete district first', () => {
  const parts = listAreaParts(computeClaims([createPlace()]), yeonnam.regionCode, 'en');

  expect(parts.districtCodes[0]).toBe(MAPO_CODE);
});

test("a district's dongs are ordered by name", () => {
  const { unclaimedDongCodes } = listAreaParts(computeClaims([]), MAPO_CODE, 'ko');

  expect(getArea(unclaimedDongCodes[0]).nameKo).toBe('공덕동');
});
