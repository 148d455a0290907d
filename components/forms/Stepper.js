import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { IconButton } from '../base/IconButton.js';
import { Text } from '../base/Text.js';

/** Changes the integer `value` by one within `minimum` and `maximum`. */
export function Stepper({ label, value, minimum, maximum, onChange }) {
  const { t } = useTranslation();
  // iOS has no live regions, but VoiceOver speaks a button's new value after a press.
  const accessibilityValue = { text: String(value) };

  return (
    <View style={styles.row}>
      <IconButton
        variant="tinted"
        icon="remove"
        label={`${label}: ${t('actions.decrease')}`}
        isRepeatable
        accessibilityValue={accessibilityValue}
        disabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="section" isCentered isTabular style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="tinted"
        icon="add"
        label={`${label}: ${t('actions.increase')}`}
        isRepeatable
        accessibilityValue={accessibilityValue}
        disabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { minWidth: 36 },
});
