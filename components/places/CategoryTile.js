import { CATEGORY_STYLES } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { IconTile } from '../base/IconTile.js';

export function CategoryTile({ category, isFilled, size }) {
  const { isDark } = useTheme();
  const { icon, color, colorOnDark } = CATEGORY_STYLES[category];
  const tileColor = isDark && !isFilled ? colorOnDark : color;
  return <IconTile icon={icon} color={tileColor} isFilled={isFilled} size={size} />;
}
