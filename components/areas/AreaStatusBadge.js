import { useTranslation } from 'react-i18next';
import { getAreaLevel } from '../../domain/areas/areaCatalog.js';
import { Badge } from '../base/Badge.js';

export function AreaStatusBadge({ areaCode, visitCount, style }) {
  const { t } = useTranslation('territory');
  // Only dongs and regions can be claimed.
  const keyPrefix = getAreaLevel(areaCode) === 'district' ? 'visitStatus' : 'claimStatus';

  if (visitCount === 0) {
    return <Badge tone="accent" label={t(`${keyPrefix}.none`)} style={style} />;
  }
  return (
    <Badge icon="flag" label={t(`${keyPrefix}.visits`, { count: visitCount })} style={style} />
  );
}
