import { StyleSheet, View } from 'react-native';
import { CATEGORY_STYLES, LIGHT_THEME, RADII } from '../../constants/theme.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';

// Pins sit on a map, so they keep their light colours in both themes.
const { surface, michelin, inverse, primary } = LIGHT_THEME.colors;

function PinDisc({ size, color, style, children }) {
  return (
    <View style={[styles.pin, { width: size, height: size, backgroundColor: color }, style]}>
      {children}
    </View>
  );
}

export function MichelinPin({ size = 28, style }) {
  return (
    <PinDisc size={size} color={michelin} style={[{ borderRadius: size / 3 }, style]}>
      <Icon name="flower" size={size * 0.56} color={surface} />
    </PinDisc>
  );
}

/** A category's pin: filled for a visit, outlined for a wish, and badged if `isInGuide`. */
export function PlacePin({ category, isWish, isInGuide, size = 32 }) {
  const { icon, color } = CATEGORY_STYLES[category];
  const [backgroundColor, borderColor] = isWish ? [surface, color] : [color, surface];
  return (
    <PinDisc size={size} color={backgroundColor} style={{ borderColor }}>
      <Icon name={isWish ? `${icon}-outline` : icon} size={size / 2} color={borderColor} />
      {isInGuide && <MichelinPin size={size / 2} style={styles.guideBadge} />}
    </PinDisc>
  );
}

/** Marks a station or another landmark that was searched for. */
export function LandmarkPin({ size }) {
  return (
    <PinDisc size={size} color={primary}>
      <Icon name="location" size={size / 2} color={surface} />
    </PinDisc>
  );
}

export function ClusterPin({ pinCount }) {
  const digitCount = String(pinCount).length;
  return (
    <PinDisc size={26 + 4 * digitCount} color={inverse}>
      <Text variant="captionStrong" color={surface} allowFontScaling={false}>
        {pinCount}
      </Text>
    </PinDisc>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: surface,
    borderRadius: RADII.pill,
    boxShadow: '0 2px 4px rgba(28, 23, 64, 0.28)',
  },
  guideBadge: { position: 'absolute', top: -7, right: -7, borderWidth: 1 },
});
