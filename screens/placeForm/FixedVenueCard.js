import { ListRow } from '../../components/layout/ListRow.js';
import { CategoryTile } from '../../components/places/CategoryTile.js';
import { PlaceMapCard } from '../../components/places/PlaceMapCard.js';
import { useFormatPlace } from '../../hooks/useFormatPlace.js';
import { ClaimHint } from './ClaimHint.js';

const MAP_HEIGHT = 132;

/** The venue of "Mark visited" and "Visit again", which ask only about the visit. */
export function FixedVenueCard({ place }) {
  const { formatPlaceArea } = useFormatPlace();
  return (
    <PlaceMapCard place={{ ...place, status: 'visited' }} mapHeight={MAP_HEIGHT}>
      <ListRow
        leading={<CategoryTile category={place.category} />}
        title={place.name}
        subtitle={formatPlaceArea(place)}
      >
        <ClaimHint area={place} status="visited" />
      </ListRow>
    </PlaceMapCard>
  );
}
