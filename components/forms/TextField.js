import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, RADII, SPACING, TYPOGRAPHY } from '../../constants/theme.js';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext.js';
import { Text } from '../base/Text.js';
import { FieldError } from './FieldError.js';

/** A TextInput in the app's typeface and colours, without a border. */
export function ThemedTextInput({ style, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.link}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      // iOS adds this button above a number pad, and labels it in English by default.
      inputAccessoryViewButtonLabel={t('actions.done')}
      style={[styles.input, style]}
      {...props}
    />
  );
}

/**
 * The text field `name` of a react-hook-form `control`. The input is uncontrolled and has no
 * maxLength, because both interrupt Hangul composition. To replace its text from code, set the
 * form value and change this component's `key`.
 */
export function TextField({ control, name, label, ...inputProps }) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [initialText] = useState(value);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      <ThemedTextInput
        ref={ref}
        aria-label={label}
        defaultValue={initialText}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.box,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
      <FieldError error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: { ...TYPOGRAPHY.input, color: colors.text },
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 76, maxHeight: 160, textAlignVertical: 'top' },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
}));
