import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { findNearbyCandidates, findSameVenue } from '../../domain/places/nearbyVenues.js';
import { useVenues } from '../../hooks/useRecords.js';

const NO_CANDIDATES = { nearbyVenues: [], nearbyEntries: [] };

/**
 * Returns the `venue` that the form saves to: that of `place`, or for a new place the same-named
 * `offeredVenue` nearby unless the user declined it. Null stands for a new venue.
 */
export function useVenueMatch({ control }, place) {
  const venues = useVenues();
  const [name, michelinId, location] = useWatch({
    control,
    name: ['name', 'michelinId', 'location'],
  });
  const [declinedVenueId, setDeclinedVenueId] = useState(null);
  const { lat, lng } = location ?? {};
  const candidates = useMemo(
    () => (place || lat === undefined ? NO_CANDIDATES : findNearbyCandidates(venues, { lat, lng })),
    [place, venues, lat, lng],
  );

  const offeredVenue = findSameVenue(candidates, { name, michelinId });
  const acceptedVenue = offeredVenue?.venueId === declinedVenueId ? null : offeredVenue;
  return {
    candidates,
    offeredVenue,
    venue: place ? (venues.get(place.venueId) ?? null) : acceptedVenue,
    setOfferAccepted: (isAccepted) => setDeclinedVenueId(isAccepted ? null : offeredVenue.venueId),
  };
}
