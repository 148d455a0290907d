import { CATEGORY_STYLES } from '../../constants/theme.js';
import { IconTile } from '../base/IconTile.js';

export function CategoryTile({ category, ...props }) {
  return <IconTile {...CATEGORY_STYLES[category]} {...props} />;
}
