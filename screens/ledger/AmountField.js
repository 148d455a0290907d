import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { FieldError } from '../../components/forms/FieldError.js';
import { ThemedTextInput } from '../../components/forms/TextField.js';
import { MAX_DISPLAY_FONT_SCALE, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { regroupAmountText } from '../../utils/currency.js';

/**
 * The won field `name` of a react-hook-form `control`; its value is text. Unlike TextField it is
 * controlled, which is safe because digits need no Hangul composition.
 */
export function AmountField({ control, name, rules, label, variant = 'display', autoFocus }) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, letterSpacing } = TYPOGRAPHY[variant];

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      <View style={[styles.line, isFocused && styles.focused, error && styles.invalid]}>
        <Text aria-hidden variant="title" color="muted">
          ₩
        </Text>
        <ThemedTextInput
          ref={ref}
          aria-label={label}
          autoFocus={autoFocus}
          inputMode="numeric"
          enterKeyHint="done"
          placeholder="0"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          value={value}
          onChangeText={(text) => onChange(regroupAmountText(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { fontFamily, fontSize, letterSpacing }]}
        />
      </View>
      <FieldError error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  focused: { borderBottomColor: colors.link },
  invalid: { borderBottomColor: colors.danger },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.button, padding: 0, outlineWidth: 0 },
}));
