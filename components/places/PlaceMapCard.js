import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { DongPreview } from '../areas/DongPreview.js';
import { Card } from '../base/Card.js';
import { Icon } from '../base/Icon.js';
import { PlacePin } from './PlacePin.js';

/** A card with a map of the place's dong, or a globe for a place abroad, above its `children`. */
export function PlaceMapCard({
  place,
  pin = <PlacePin category={place.category} isWish={place.status === 'wish'} size={34} />,
  mapHeight,
  mapAction,
  contentStyle,
  children,
}) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {place.dongCode ? (
        <DongPreview location={place} height={mapHeight} style={styles.map}>
          {!place.isWishArea && pin}
        </DongPreview>
      ) : (
        <View style={[styles.map, styles.abroad, { height: mapHeight }]}>
          <Icon name="earth" size={mapHeight * 0.8} color="borderStrong" style={styles.globe} />
          {pin}
        </View>
      )}
      <View style={styles.mapAction}>{mapAction}</View>
      <View style={[styles.content, contentStyle]}>{children}</View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  map: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  abroad: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
  globe: { position: 'absolute' },
  mapAction: { position: 'absolute', top: SPACING.xs, right: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
