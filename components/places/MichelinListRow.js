import { useLanguage } from '../../contexts/LanguageContext.js';
import { getLocalizedName } from '../../domain/areas/areaLabels.js';
import { IconTile } from '../base/IconTile.js';
import { ListRow } from '../layout/ListRow.js';
import { DistinctionBadge } from '../places/DistinctionBadge.js';

/** A Michelin entry as a ListRow, for cards and sheets. */
export function MichelinListRow({ entry, ...props }) {
  return (
    <ListRow
      leading={<IconTile icon="restaurant" color="michelin" />}
      title={getLocalizedName(entry, useLanguage())}
      hasChevron
      {...props}
    >
      <DistinctionBadge distinction={entry.distinction} size={14} />
    </ListRow>
  );
}
