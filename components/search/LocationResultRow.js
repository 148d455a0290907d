import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../contexts/LanguageContext.js';
import {
  formatAreaLabel,
  formatAreaParents,
  getLocalizedName,
} from '../../domain/areas/areaLabels.js';
import { findMichelinEntry } from '../../domain/michelin/michelinEntries.js';
import { AreaTile } from '../areas/AreaOutline.js';
import { IconTile } from '../base/IconTile.js';
import { ListRow } from '../layout/ListRow.js';
import { CategoryTile } from '../places/CategoryTile.js';

function ResultTile({ result }) {
  if (result.kind === 'place') {
    return <CategoryTile category={result.category} />;
  }
  if (result.kind === 'michelin') {
    return <IconTile icon="flower" color="michelin" />;
  }
  return <AreaTile areaCode={result.id} />;
}

function formatSubtitle({ id, kind, dongCode }, t, language) {
  if (kind === 'dong' || kind === 'district') {
    return formatAreaParents(id, language);
  }
  const areaLabel = dongCode ? formatAreaLabel(dongCode, language) : t('common:abroad');
  if (kind === 'place') {
    return `${t('ourPlace')} · ${areaLabel}`;
  }
  return kind === 'michelin'
    ? `${t(`common:distinctions.${findMichelinEntry(id).distinction}`)} · ${areaLabel}`
    : areaLabel;
}

export function LocationResultRow({ result, onSelect }) {
  const { t } = useTranslation('search');
  const language = useLanguage();

  return (
    <ListRow
      leading={<ResultTile result={result} />}
      title={getLocalizedName(result, language)}
      subtitle={formatSubtitle(result, t, language)}
      onPress={() => onSelect(result)}
    />
  );
}
