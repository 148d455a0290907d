import { getArea, getMainlandBounds } from '../../domain/areas/areaCatalog.js';
import { findMichelinEntry } from '../../domain/michelin/michelinEntries.js';
import { buildPlaceFields } from '../../domain/newPlace.js';
import { addCalendarDays } from '../../utils/calendarDate.js';
import { buildSampleMetadata } from './sampleMetadata.js';
import venueRows from './sampleVenues.json' with { type: 'json' };

const GRADES_BY_STARS = { 5: 'S', 4: 'A', 3: 'B', 2: 'C', 1: 'C' };
const SPREAD_RATIO = 0.18;
const GOLDEN_ANGLE_RADIANS = 2.4;

/** `source` is a dong code, or the id of a Michelin entry. */
function locateVenue(source, venueIndex) {
  const entry = findMichelinEntry(source);
  if (entry) {
    return { lat: entry.lat, lng: entry.lng, michelinId: entry.id };
  }
  // Venues surround the interior point, so that those in one dong have separate pins.
  const { lat, lng } = getArea(source);
  const { south, west, north, east } = getMainlandBounds(source);
  const radius = SPREAD_RATIO * Math.min(north - south, east - west);
  const angle = venueIndex * GOLDEN_ANGLE_RADIANS;
  return { lat: lat + radius * Math.sin(angle), lng: lng + radius * Math.cos(angle) };
}

/** A row is `[name, category, source, stars, daysAgo of each visit, note]`; a wish has no visits. */
export function buildSamplePlaces({ today, memberIds }) {
  return venueRows.flatMap(
    ([name, category, source, stars, visitDaysAgo, note = ''], venueIndex) => {
      const venueId = `sample-venue-${venueIndex}`;
      const userId = memberIds[venueIndex % memberIds.length];
      const venue = {
        name,
        category,
        venueId,
        createdBy: userId,
        ...locateVenue(source, venueIndex),
      };
      const buildPlace = (id, date, fields) => ({
        ...buildSampleMetadata({ id, date, userId }),
        ...buildPlaceFields({ ...venue, ...fields }),
      });

      if (visitDaysAgo.length === 0) {
        const date = addCalendarDays(today, -(venueIndex % 60));
        return [buildPlace(`${venueId}-wish`, date, { status: 'wish', note })];
      }
      return visitDaysAgo.map((daysAgo, visitIndex) => {
        const visitedAt = addCalendarDays(today, -daysAgo);
        return buildPlace(`${venueId}-visit-${visitIndex}`, visitedAt, {
          status: 'visited',
          visitedAt,
          stars,
          grade: GRADES_BY_STARS[stars] ?? null,
          note: visitIndex === 0 ? note : '',
        });
      });
    },
  );
}
