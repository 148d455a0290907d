import { StyleSheet, View } from 'react-native';
import { CATEGORY_STYLES, LIGHT_THEME, RADII } from '../../constants/theme.js';
import { Icon } from '../base/Icon.js';

// Pins sit on a map, so they keep their light colours in both themes.
const { surface, michelin } = LIGHT_THEME.colors;

/** A category's pin: filled for a visit, outlined for a wish. */
export function PlacePin({ category, isWish, size = 32 }) {
  const { icon, color } = CATEGORY_STYLES[category];
  const [backgroundColor, borderColor] = isWish ? [surface, color] : [color, surface];
  return (
    <View style={[styles.pin, { width: size, height: size, backgroundColor, borderColor }]}>
      <Icon name={isWish ? `${icon}-outline` : icon} size={size / 2} color={borderColor} />
    </View>
  );
}

export function MichelinPin({ size = 28 }) {
  return (
    <View
      style={[styles.pin, styles.michelin, { width: size, height: size, borderRadius: size / 3 }]}
    >
      <Icon name="flower" size={size * 0.56} color={surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
    boxShadow: '0 2px 5px rgba(28, 23, 64, 0.28)',
  },
  michelin: { borderColor: surface, backgroundColor: michelin },
});
