// `account` is the result of openAccount.js, and `values` have passed the schema of placeForm.js.
// Each function resolves with the saved place.
import { isEmptyObject } from 'es-toolkit/predicate';
import { buildPlaceFields } from '../../domain/newPlace.js';
import {
  computePlaceChanges,
  convertToPlaceFields,
  pickVenueChanges,
} from '../../domain/places/placeChanges.js';
import { pickVenueValues } from '../../domain/places/placeForm.js';
import { selectRecords, selectRecordsById } from '../account/selectors.js';

/** Returns an `[id, changes]` pair for each other record of the venue that `changes` affect. */
function listVenueEdits(state, place, changes) {
  const venueChanges = pickVenueChanges(changes);
  if (isEmptyObject(venueChanges)) {
    return [];
  }
  return selectRecords(state, 'places')
    .filter(({ id, venueId }) => venueId === place.venueId && id !== place.id)
    .map(({ id }) => [id, venueChanges]);
}

/**
 * Applies the differences between `values` and `place`, the version that the form opened, to the
 * latest version, restoring it if it was deleted meanwhile. The venue's other records follow.
 */
export async function savePlaceChanges(account, place, values) {
  const changes = computePlaceChanges(place, values);
  const state = account.store.getState();
  const latestPlace = selectRecordsById(state, 'places').get(place.id);
  // An empty write would still be the last one, and beat an edit that the partner has yet to send.
  if (isEmptyObject(changes) && !latestPlace.deleted) {
    return latestPlace;
  }
  const [savedPlace] = await account.updateRecords('places', [
    [place.id, { ...changes, deleted: false }],
    ...listVenueEdits(state, place, changes),
  ]);
  return savedPlace;
}

function createPlace(account, values, venueId) {
  const fields = { ...convertToPlaceFields(values), venueId, createdBy: account.userId };
  return account.createRecord('places', buildPlaceFields(fields));
}

/**
 * Logs a place at `venue`, or at a new venue when that is null. If the venue is on the wishlist,
 * its wish becomes the place, so a visit completes the wish and no venue is wished for twice.
 */
export function saveNewPlace(account, values, venue) {
  if (!venue) {
    return createPlace(account, values, account.createId());
  }
  const venueValues = {
    ...values,
    ...pickVenueValues(venue.place),
    michelinId: venue.michelinId ?? values.michelinId,
  };
  if (!venue.wish) {
    return createPlace(account, venueValues, venue.venueId);
  }
  const note = values.note || venue.wish.note;
  return savePlaceChanges(account, venue.wish, { ...venueValues, note });
}
