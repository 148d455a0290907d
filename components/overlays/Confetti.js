import { range } from 'es-toolkit/math';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { CATEGORY_STYLES, LIGHT_THEME } from '../../constants/theme.js';

const { star, accent, chartBar } = LIGHT_THEME.colors;
const PIECE_COLORS = [star, accent, CATEGORY_STYLES.activity.color, chartBar];
const PIECE_COUNT = 22;
const RADIUS_X = 116;
const RADIUS_Y = 88;

// Uneven steps scatter the pieces around an ellipse in the same pattern on every render.
const PIECE_STYLES = range(PIECE_COUNT).map((index) => {
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const distance = 0.82 + ((index * 7) % 5) * 0.05;
  return {
    width: 6 + (index % 3) * 3,
    backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
    transform: [
      { translateX: Math.cos(angle) * RADIUS_X * distance },
      { translateY: Math.sin(angle) * RADIUS_Y * distance },
      { rotate: `${index * 47}deg` },
    ],
  };
});

/** Pops `children` in, surrounded by confetti. The illustration of a celebration. */
export function Confetti({ children }) {
  const scale = useSharedValue(0.3);
  const burstStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.55 }));
  }, [scale]);

  return (
    <Animated.View style={[styles.burst, burstStyle]}>
      {PIECE_STYLES.map((pieceStyle, index) => (
        <View key={index} style={[styles.piece, pieceStyle]} />
      ))}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: {
    width: 2 * RADIUS_X,
    height: 2 * RADIUS_Y + 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  piece: { position: 'absolute', height: 6, borderRadius: 3 },
});
