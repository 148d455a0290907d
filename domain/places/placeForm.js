// The form's `location` is null until chosen, and then `{ lat, lng, isApproximate, isWishArea }`,
// where both flags are optional.
import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { calendarDateSchema } from '../fieldSchemas.js';
import { placeFields } from '../recordSchemas.js';

const SHARED_FIELD_NAMES = ['name', 'category', 'status', 'grade', 'stars', 'note', 'michelinId'];

const locationSchema = z
  .object({
    lat: placeFields.lat,
    lng: placeFields.lng,
    isApproximate: z.boolean().default(false),
    isWishArea: z.boolean().default(false),
  })
  .refine((location) => !location.isApproximate, 'placeForm:validation.locationApproximate')
  .nullable()
  .refine((location) => location !== null, 'placeForm:validation.locationRequired');

/** Returns whether a wish for a whole dong is becoming a visit without a location of its own. */
export function needsRealLocation({ status, location }) {
  return status === 'visited' && Boolean(location?.isWishArea);
}

/** Returns the schema of the place form, which rejects a visit after the calendar date `today`. */
export function createPlaceFormSchema(today) {
  return z
    .object({
      ...pick(placeFields, SHARED_FIELD_NAMES),
      visitedAt: calendarDateSchema,
      location: locationSchema,
    })
    .refine(({ status, visitedAt }) => status === 'wish' || visitedAt <= today, {
      path: ['visitedAt'],
      message: 'placeForm:validation.futureDate',
    })
    .refine((values) => !needsRealLocation(values), {
      path: ['location'],
      message: 'placeForm:validation.realLocationRequired',
    });
}

/** Returns the form values of `place` that every record of its venue shares. */
export function pickVenueValues(place) {
  return {
    ...pick(place, ['name', 'category', 'michelinId']),
    location: pick(place, ['lat', 'lng', 'isWishArea']),
  };
}

/** Returns the form values of a new place. `initialValues` is the route parameter of that name. */
export function buildNewPlaceValues({ lat, lng, ...initialValues }, today) {
  return {
    name: initialValues.name ?? '',
    category: initialValues.category ?? 'restaurant',
    status: initialValues.status ?? 'visited',
    michelinId: initialValues.michelinId ?? null,
    location: lat === undefined ? null : { lat, lng },
    visitedAt: today,
    grade: null,
    stars: null,
    note: '',
  };
}

/** Returns the form values for `place` in the `mode` `edit`, `markVisited` or `visitAgain`. */
export function buildPlaceValues(place, mode, today) {
  const values = {
    ...pick(place, SHARED_FIELD_NAMES),
    ...pickVenueValues(place),
    visitedAt: place.visitedAt ?? today,
  };
  if (mode === 'edit') {
    return values;
  }
  return {
    ...values,
    status: 'visited',
    visitedAt: today,
    // A wish area is named after its dong, which is not the name of where the couple went.
    name: place.isWishArea ? '' : place.name,
    note: mode === 'visitAgain' ? '' : place.note,
  };
}

/** Returns the form values after "Save and add another" has saved `values`. */
export function buildNextPlaceValues({ location, status, category, visitedAt }) {
  return buildNewPlaceValues({ ...location, status, category }, visitedAt);
}
