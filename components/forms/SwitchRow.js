import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { ListRow } from '../layout/ListRow.js';

const THUMB_TRAVEL = 20;

/** A ListRow that toggles `value`. The whole row is the switch, which makes it easy to hit. */
export function SwitchRow({ title, value, onChange, ...rowProps }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      isRepeatable
      onPress={() => onChange(!value)}
      title={title}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.claimed },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onPrimary },
}));
