import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/base/Card.js';
import { PlaceListRow } from '../../components/places/PlaceListRow.js';

/** A card of `places`, each of which opens its detail screen. */
export function PlaceListCard({ places }) {
  const navigation = useNavigation();
  return (
    <Card hasRows>
      {places.map((place) => (
        <PlaceListRow
          key={place.id}
          place={place}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        />
      ))}
    </Card>
  );
}
