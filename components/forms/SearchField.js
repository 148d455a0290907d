import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { Icon } from '../base/Icon.js';
import { IconButton } from '../base/IconButton.js';
import { ThemedTextInput } from './TextField.js';

/** An uncontrolled search box that reports its text through `onChangeQuery`. */
export function SearchField({ label, onChangeQuery, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef(null);
  const [hasText, setHasText] = useState(false);

  function handleChangeText(text) {
    setHasText(text !== '');
    onChangeQuery(text);
  }

  function clearText() {
    inputRef.current.clear();
    handleChangeText('');
  }

  return (
    <View style={[styles.box, style]}>
      <Icon name="search" color="muted" />
      <ThemedTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={handleChangeText}
        style={styles.input}
        {...inputProps}
      />
      {hasText && <IconButton icon="close-circle" label={t('actions.clear')} onPress={clearText} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.touchTarget },
}));
