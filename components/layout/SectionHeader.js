import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

/** A heading between cards, followed by a muted `detail` or an `action` of `{ label, onPress }`. */
export function SectionHeader({ title, detail, action, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {detail && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="captionStrong" color="link">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The row is as high as a touch target; the margins take that height back out of the gaps.
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
