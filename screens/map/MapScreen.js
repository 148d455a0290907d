import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { BaseMap } from '../../components/map/BaseMap.js';
import { SEOUL_REGION_CODE } from '../../constants/areas.js';
import { SPACING } from '../../constants/theme.js';
import { getAreaBounds } from '../../domain/areas/areaCatalog.js';
import { computeProgress, listLayerAreaCodes } from '../../domain/claims.js';
import { useClaims } from '../../hooks/useRecords.js';
import { convertBoundsToRegion, fromCoordinate } from '../../utils/mapRegion.js';

export function MapScreen({ navigation }) {
  const { top } = useSafeAreaInsets();
  const { claimedCount, totalCount } = computeProgress(useClaims(), listLayerAreaCodes('seoul'));

  return (
    <View style={styles.screen}>
      <BaseMap
        testID="territory-map"
        initialRegion={convertBoundsToRegion(getAreaBounds(SEOUL_REGION_CODE))}
        onLongPress={({ nativeEvent }) =>
          navigation.navigate('PlaceForm', {
            initialValues: fromCoordinate(nativeEvent.coordinate),
          })
        }
      />
      <Card style={[styles.counter, { marginTop: top + SPACING.sm }]}>
        <Text variant="title">{`${claimedCount} / ${totalCount}`}</Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  counter: { marginHorizontal: SPACING.page },
});
