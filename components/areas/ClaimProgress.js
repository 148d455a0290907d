import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { ProgressBar } from '../base/ProgressBar.js';
import { Text } from '../base/Text.js';

export function formatPercent(ratio) {
  return `${Math.round(ratio * 1000) / 10}%`;
}

/** Shows a result of computeProgress as "132 / 467", with the first number in `variant`. */
export function ClaimCount({ progress, variant = 'title', color, totalColor = 'muted', ...props }) {
  return (
    <Text variant={variant} color={color} isTabular numberOfLines={1} {...props}>
      {progress.claimedCount}
      <Text variant="bodyStrong" color={totalColor} style={styles.total}>
        {` / ${progress.totalCount}`}
      </Text>
    </Text>
  );
}

/** Shows a result of computeProgress as a bar, followed by its percentage. */
export function ClaimBar({ label, progress }) {
  return (
    <View style={styles.barRow}>
      <ProgressBar label={label} ratio={progress.ratio} style={styles.bar} />
      <Text variant="captionStrong" isTabular>
        {formatPercent(progress.ratio)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // A nested lineHeight would apply to the whole line on Android and clip the larger number.
  total: { lineHeight: undefined, letterSpacing: 0 },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
});
