import { StyleSheet, View } from 'react-native';
import { PlacePin } from '../../components/places/PlacePin.js';
import { CATEGORY_STYLES, LIGHT_THEME, RADII } from '../../constants/theme.js';

const TIP_SIZE = 10;

/** A pin whose tip marks the centre of its parent. */
export function CenterPin({ category, isWish }) {
  const colorStyle = { backgroundColor: CATEGORY_STYLES[category].color };
  return (
    <View style={styles.pin}>
      <PlacePin category={category} isWish={isWish} size={44} />
      <View style={[styles.stem, colorStyle]} />
      <View style={[styles.tip, colorStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    bottom: '50%',
    alignSelf: 'center',
    alignItems: 'center',
    marginBottom: -TIP_SIZE / 2,
    pointerEvents: 'none',
  },
  stem: { width: 3, height: 12 },
  tip: {
    width: TIP_SIZE,
    height: TIP_SIZE,
    borderWidth: 2,
    borderColor: LIGHT_THEME.colors.surface,
    borderRadius: RADII.pill,
  },
});
