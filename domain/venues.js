import { compareVisits, isVisit, isWish } from './visits.js';

const compareNewestFirst = (first, second) => compareVisits(second, first);
const hasStars = (place) => place.stars !== null;
const hasGrade = (place) => place.grade !== null;
const hasMichelinId = (place) => place.michelinId !== null;

/** Returns the venue of `places`, which are not deleted, in the format of groupVenues. */
export function describeVenue(venueId, places) {
  const visits = places.filter(isVisit).sort(compareNewestFirst);
  const wish = places.find(isWish) ?? null;
  return {
    venueId,
    visits,
    wish,
    place: visits[0] ?? wish,
    stars: visits.find(hasStars)?.stars ?? null,
    grade: visits.find(hasGrade)?.grade ?? null,
    michelinId: places.find(hasMichelinId)?.michelinId ?? null,
  };
}

/**
 * Returns a Map of venueId to `{ venueId, visits, wish, place, stars, grade, michelinId }`.
 * `visits` is newest first, `place` is the newest visit or else the wish, and `stars` and `grade`
 * come from the newest visit that has them.
 */
export function groupVenues(places) {
  const placesByVenueId = new Map();
  for (const place of places) {
    if (!place.deleted) {
      const venuePlaces = placesByVenueId.get(place.venueId) ?? [];
      venuePlaces.push(place);
      placesByVenueId.set(place.venueId, venuePlaces);
    }
  }
  const venues = new Map();
  placesByVenueId.forEach((venuePlaces, venueId) => {
    venues.set(venueId, describeVenue(venueId, venuePlaces));
  });
  return venues;
}
