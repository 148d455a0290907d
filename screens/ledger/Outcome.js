import { View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';

/** States what saving a form would do. `message` changes as the user types. */
export function Outcome({ message }) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.outcome}>
      <Text variant="bodyStrong" color="link" isCentered isTabular>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outcome: { padding: SPACING.md, borderRadius: RADII.field, backgroundColor: colors.tint },
}));
