import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/layout/IconRow.js';
import { COLLECTION_TILES } from '../../constants/collectionTiles.js';
import { CATEGORY_STYLES } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { formatAreaLabel } from '../../domain/areas/areaLabels.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { formatKrw } from '../../utils/currency.js';

const DOCUMENT_TILES = {
  ...COLLECTION_TILES,
  users: { icon: 'person' },
  couples: { icon: 'heart', color: 'accent' },
};

function useDocumentTitle(collection, document) {
  const language = useLanguage();
  const formatDate = useFormatDate();
  const missionLabels = useMissionLabels();

  const titleFormatters = {
    places: ({ name }) => name,
    expenses: ({ amountKrw, memo }) => [formatKrw(amountKrw), memo].filter(Boolean).join(' · '),
    settlements: ({ amountKrw }) => formatKrw(amountKrw),
    anniversaries: ({ title }) => title,
    missions: missionLabels.formatTitle,
    spins: ({ dongCode }) => formatAreaLabel(dongCode, language),
    users: ({ nickname }) => nickname,
    couples: ({ startDate }) => formatDate(startDate, 'full'),
  };
  return titleFormatters[collection](document);
}

/**
 * A row that names a document of any collection. `detail` follows its kind on the second line,
 * and `renderTrailing(title)` returns a control that can use the title in its label.
 */
export function DocumentRow({ collection, document, detail, renderTrailing }) {
  const { t } = useTranslation('sync');
  const title = useDocumentTitle(collection, document);
  const kind = t(`kinds.${collection}`);
  const tile =
    collection === 'places' ? CATEGORY_STYLES[document.category] : DOCUMENT_TILES[collection];

  return (
    <IconRow
      {...tile}
      title={title}
      subtitle={detail ? `${kind} · ${detail}` : kind}
      trailing={renderTrailing?.(title)}
    />
  );
}
