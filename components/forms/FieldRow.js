import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { Text } from '../base/Text.js';
import { FieldError } from './FieldError.js';

/** A label with its control on the right, which wraps below the label when both do not fit. */
export function FieldRow({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="bodyStrong">{label}</Text>
          {Boolean(hint) && (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          )}
        </View>
        {children}
      </View>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  labels: { flexShrink: 1 },
});
