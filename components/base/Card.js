import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { Touchable } from './Touchable.js';

/** A surface on the page; a button when given `onPress`. `hasRows` pads it for ListRow children. */
export function Card({ hasRows, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, hasRows && styles.rows, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  rows: { paddingVertical: SPACING.sm },
}));
