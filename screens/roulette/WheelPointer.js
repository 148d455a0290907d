import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../contexts/ThemeContext.js';
import { SEGMENT_DEGREES } from '../../domain/rouletteWheel.js';
import { useHaptics } from '../../hooks/useHaptics.js';

const SIZE = 34;
const WHEEL_OVERLAP = 15;
const TILT_DEGREES = 22;
const TILT_TIMING = { duration: 30 };
const RETURN_TIMING = { duration: 140 };

/** Tilts and plays a haptic tick whenever the shared value `rotation` moves a segment past it. */
export function WheelPointer({ rotation }) {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const tilt = useSharedValue(0);
  const tiltStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${tilt.get()}deg` }] }));

  useAnimatedReaction(
    () => Math.round(rotation.get() / SEGMENT_DEGREES),
    (segmentCount, previousCount) => {
      if (previousCount !== null && segmentCount !== previousCount) {
        const peakTilt = Math.sign(previousCount - segmentCount) * TILT_DEGREES;
        tilt.set(withSequence(withTiming(peakTilt, TILT_TIMING), withTiming(0, RETURN_TIMING)));
        scheduleOnRN(playSelection);
      }
    },
  );

  return (
    <Animated.View style={[styles.pointer, tiltStyle]}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Path
          d="M4 3H30L17 31Z"
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pointer: { position: 'absolute', top: WHEEL_OVERLAP - SIZE, transformOrigin: 'top' },
});
