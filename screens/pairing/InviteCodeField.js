import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/forms/FieldError.js';
import { ThemedTextInput } from '../../components/forms/TextField.js';
import { SPACING } from '../../constants/theme.js';
import { INVITE_CODE_LENGTH, parseInviteCodeInput } from '../../domain/inviteCode.js';
import { CodeTiles } from './CodeTiles.js';

// The default keyboard would open in Hangul, and these two types offer only Latin letters.
const LATIN_KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', android: 'visible-password' });

/** The form's `code`. One text input lies under the tiles, so that Paste and screen readers work. */
export function InviteCodeField({ control, serverError, onEdit, onSubmit }) {
  const { t } = useTranslation('pairing');
  const {
    field: { ref, value: code, onChange },
    fieldState,
  } = useController({ control, name: 'code' });
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error ?? serverError;

  function handleChangeText(text) {
    onChange(parseInviteCodeInput(text, code));
    onEdit();
  }

  return (
    <View style={styles.field}>
      <View>
        <ThemedTextInput
          ref={ref}
          aria-label={t('join.codeLabel')}
          value={code}
          keyboardType={LATIN_KEYBOARD_TYPE}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          returnKeyType="go"
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmit}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
        <CodeTiles
          aria-hidden
          code={code}
          isEditable
          isInvalid={Boolean(error)}
          focusedIndex={isFocused ? Math.min(code.length, INVITE_CODE_LENGTH - 1) : null}
          style={styles.tiles}
        />
      </View>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  // The hidden text is so narrow that a tap on any tile puts the caret after it.
  input: { fontSize: 1 },
  tiles: { pointerEvents: 'none' },
});
