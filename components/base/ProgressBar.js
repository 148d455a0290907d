import { clamp } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';

const HEIGHT = 8;

/** `ratio` is 0 to 1, and `color` names a theme colour. */
export function ProgressBar({ label, ratio, color = 'claimed', style }) {
  const { colors } = useTheme();
  const percent = clamp(ratio, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      {percent > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: RADII.pill },
  fill: { minWidth: HEIGHT, height: HEIGHT, borderRadius: RADII.pill },
});
