import { useNavigation } from '@react-navigation/native';

/**
 * Returns `showOnMap(target)`, which returns to the Map tab, selects `target` and moves the camera
 * to it. `target` is `{ placeId }`, `{ michelinId }` or `{ areaCode, landmark }`, where the optional
 * `landmark` is a `{ name, lat, lng }` inside the area.
 */
export function useShowOnMap() {
  const navigation = useNavigation();

  return function showOnMap(target) {
    const params = { target, shouldMoveCamera: true };
    navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
  };
}
