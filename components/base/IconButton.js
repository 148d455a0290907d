import { RADII, SIZES } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const ICON_COLORS = { plain: 'muted', tinted: 'link', header: 'onPrimary', floating: 'text' };

/** A round button. `variant` is `plain`, `tinted`, `header` or `floating` (over a map). */
export function IconButton({ icon, label, variant = 'plain', color, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={22} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  tinted: { backgroundColor: colors.tint },
  header: { backgroundColor: colors.onPrimarySurface },
  floating: { width: 48, height: 48, backgroundColor: colors.surface, boxShadow: shadows.floating },
}));
