import { Card } from '../../components/base/Card.js';
import { RADII } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';

/** A Card that floats above the map. */
export function FloatingCard({ style, ...props }) {
  const styles = useStyles();
  return <Card style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ shadows }) => ({
  card: { borderRadius: RADII.dialog, boxShadow: shadows.floating },
}));
