// Partners who add one entry while offline create two wishes. A record id derived from the entry
// would make one write replace the other, even after it had become a visit. Each wish therefore has
// its own id, and the surplus one is deleted once a phone has both.
import { groupBy } from 'es-toolkit/array';
import { compareStrings } from '../../utils/text.js';
import { getLocalizedName } from '../areas/areaLabels.js';
import { buildPlaceFields } from '../newPlace.js';
import { isWish } from '../visits.js';

function buildEntryVenueId(michelinId) {
  return `michelin-${michelinId}`;
}

/** Returns the fields that a place copies from `entry`, with its name in `language`. */
export function copyEntryFields(entry, language) {
  const { id: michelinId, lat, lng } = entry;
  return { name: getLocalizedName(entry, language), category: 'restaurant', lat, lng, michelinId };
}

export function buildEntryWish(entry, { language, userId }) {
  return buildPlaceFields({
    ...copyEntryFields(entry, language),
    status: 'wish',
    venueId: buildEntryVenueId(entry.id),
    createdBy: userId,
  });
}

/** Returns whether `wish` holds only what buildEntryWish gave it, so that deleting it loses nothing. */
function isUneditedCopy(wish) {
  return wish.venueId === buildEntryVenueId(wish.michelinId) && wish.updatedAt === wish.createdAt;
}

/** Puts the wish to keep first. The order is total, so both phones keep the same one. */
function compareWishes(first, second) {
  return (
    Number(isUneditedCopy(first)) - Number(isUneditedCopy(second)) ||
    first.createdAt - second.createdAt ||
    compareStrings(first.id, second.id)
  );
}

/** Lists the unedited wishes among `places` whose entry is on the wishlist without them. */
export function listDuplicateWishes(places) {
  const linkedWishes = places.filter((place) => place.michelinId && isWish(place));
  return Object.values(groupBy(linkedWishes, (wish) => wish.michelinId)).flatMap((wishes) =>
    wishes.sort(compareWishes).slice(1).filter(isUneditedCopy),
  );
}
