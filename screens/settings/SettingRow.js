import { IconTile } from '../../components/base/IconTile.js';
import { ListRow } from '../../components/layout/ListRow.js';

export function SettingRow({ icon, color, ...rowProps }) {
  return (
    <ListRow leading={<IconTile icon={icon} color={color} size={40} />} hasChevron {...rowProps} />
  );
}
