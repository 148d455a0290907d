import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** An explanation or an error inside a page. `children` holds its actions. */
export function Notice({ message, icon, isError, children }) {
  const styles = useStyles();
  const defaultIcon = isError ? 'alert-circle' : 'information-circle';
  useAnnouncement(isError && message);

  return (
    <View role="alert" style={[styles.notice, isError && styles.error]}>
      <View style={styles.row}>
        <Icon name={icon ?? defaultIcon} size={18} color={isError ? 'danger' : 'link'} />
        <Text variant="caption" color={isError ? 'danger' : 'text'} style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.tint,
  },
  error: { backgroundColor: colors.dangerTint },
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
}));
