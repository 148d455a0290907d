import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../components/base/Icon.js';
import { RADII } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';
import { WheelFace } from './WheelFace.js';
import { WheelPointer } from './WheelPointer.js';

const DEGREES_PER_RADIAN = 180 / Math.PI;
/** Nearer to the centre than this, a small movement would be a very large angle. */
const MIN_DRAG_RADIUS = 60;
const MIN_FLICK_DEGREES_PER_SECOND = 120;
const FLICK_TURN_COUNTS = { minimum: 3, maximum: 8 };

/** Converts the movement of a touch at `x`, `y` into clockwise degrees around the wheel's centre. */
function computeAngularChange({ x, y }, wheelSize, changeX, changeY) {
  'worklet';
  const offsetX = x - wheelSize / 2;
  const offsetY = y - wheelSize / 2;
  const radius = Math.max(Math.hypot(offsetX, offsetY), MIN_DRAG_RADIUS);
  return ((offsetX * changeY - offsetY * changeX) / radius ** 2) * DEGREES_PER_RADIAN;
}

/**
 * A wheel of `dongCodes` that follows the shared value `rotation` and the user's finger. A tap calls
 * `onSpin()`, and a flick calls `onSpin(turnCount)`, which is negative for counterclockwise.
 */
export function Wheel({ dongCodes, rotation, isSpinning, onSpin }) {
  const { t } = useTranslation('roulette');
  const styles = useStyles();
  const [size, handleLayout] = useLayoutWidth();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  function handleRelease(degreesPerSecond) {
    const strength = Math.abs(degreesPerSecond) / MIN_FLICK_DEGREES_PER_SECOND;
    if (strength >= 1) {
      const { minimum, maximum } = FLICK_TURN_COUNTS;
      onSpin(Math.sign(degreesPerSecond) * clamp(Math.round(strength), minimum, maximum));
    }
  }

  const dragGesture = Gesture.Pan()
    .withTestId('wheel-drag')
    .enabled(!isSpinning)
    .onChange((event) => {
      rotation.set(
        rotation.get() + computeAngularChange(event, size, event.changeX, event.changeY),
      );
    })
    .onEnd((event) => {
      scheduleOnRN(
        handleRelease,
        computeAngularChange(event, size, event.velocityX, event.velocityY),
      );
    });
  const tapGesture = Gesture.Tap()
    .enabled(!isSpinning)
    .onEnd(() => scheduleOnRN(onSpin));

  return (
    <GestureDetector gesture={Gesture.Exclusive(dragGesture, tapGesture)}>
      <View
        accessible
        role="img"
        aria-label={t('wheel')}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.wheel}
      >
        <Animated.View testID="wheel-face" style={[styles.face, rotationStyle]}>
          <WheelFace dongCodes={dongCodes} />
        </Animated.View>
        <View style={styles.hub}>
          <Icon name="heart" size={32} color="accent" />
        </View>
        <WheelPointer rotation={rotation} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  wheel: {
    width: '90%',
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // The corners of the rotated square would otherwise intercept touches around the wheel.
  face: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hub: {
    width: '19%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
