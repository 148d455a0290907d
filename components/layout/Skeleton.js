import { range } from 'es-toolkit/math';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { Card } from '../base/Card.js';

const PULSE_DURATION_MS = 800;

/** Pulsing placeholder cards for a list that is still loading. */
export function Skeleton({ rowCount = 4 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, pulseStyle]}
    >
      {range(rowCount).map((index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { width: 44, height: 44, borderRadius: RADII.field, backgroundColor: colors.border },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '70%', height: 12, borderRadius: RADII.pill, backgroundColor: colors.border },
  shortLine: { width: '40%' },
}));
