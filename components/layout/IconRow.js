import { IconTile } from '../base/IconTile.js';
import { ListRow } from './ListRow.js';

const TILE_SIZE = 40;

/** A ListRow that starts with an IconTile. As a button, it ends with `trailing` or a chevron. */
export function IconRow({ icon, color, colorOnDark, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} colorOnDark={colorOnDark} size={TILE_SIZE} />}
      hasChevron={Boolean(rowProps.onPress) && !rowProps.trailing}
      {...rowProps}
    />
  );
}
