import { Touchable } from '../../components/base/Touchable.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';

/** A button that floats above the map, with its children in a row. */
export function FloatingPill({ style, ...props }) {
  const styles = useStyles();
  return <Touchable style={[styles.pill, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
