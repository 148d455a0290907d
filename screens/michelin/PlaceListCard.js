import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/base/Card.js';
import { PagedRows } from '../../components/layout/PagedRows.js';
import { PlaceListRow } from '../../components/places/PlaceListRow.js';

const INITIAL_ROW_COUNT = 10;

/** A card of `places`, each of which opens its detail screen. */
export function PlaceListCard({ places }) {
  const navigation = useNavigation();
  const renderPlace = (place) => (
    <PlaceListRow
      key={place.id}
      place={place}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
    />
  );

  return (
    <Card hasRows>
      <PagedRows items={places} initialCount={INITIAL_ROW_COUNT} renderItem={renderPlace} />
    </Card>
  );
}
