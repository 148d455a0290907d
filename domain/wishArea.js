import { z } from 'zod';
import { getArea } from './areas/areaCatalog.js';
import { formatAreaName } from './areas/areaLabels.js';
import { buildPlaceFields } from './newPlace.js';
import { placeFields } from './recordSchemas.js';
import { isWish } from './visits.js';

export const wishAreaFormSchema = z.object({ note: placeFields.note });

/** Returns the fields of a wish that stands for the whole of `dongCode`. */
export function buildWishAreaFields({ id, dongCode, note, userId, language }) {
  const { lat, lng } = getArea(dongCode);
  return buildPlaceFields({
    id,
    venueId: id,
    name: formatAreaName(dongCode, language),
    category: 'other',
    status: 'wish',
    isWishArea: true,
    createdBy: userId,
    note,
    lat,
    lng,
  });
}

export function listWishesIn(dongCode, places) {
  return places.filter((place) => place.dongCode === dongCode && isWish(place));
}

/** Returns the wish that stands for the whole of `dongCode`, or undefined. */
export function findWishArea(dongCode, places) {
  return listWishesIn(dongCode, places).find((wish) => wish.isWishArea);
}

/** Returns the wish of `spin`, which may have been given an exact location since, or undefined. */
export function findSpinWish({ dongCode, saved }, places) {
  const wishes = listWishesIn(dongCode, places);
  return findWishArea(dongCode, wishes) ?? (saved ? wishes[0] : undefined);
}
