import { useTranslation } from 'react-i18next';
import { useLanguage } from '../contexts/LanguageContext.js';
import { formatAreaLabel, formatShortDongLabel } from '../domain/areas/areaLabels.js';
import { preventLineBreaks } from '../utils/text.js';
import { useFormatDate } from './useFormatDate.js';

/** Returns the formatters of a place's area. Each accepts a place abroad, whose dongCode is null. */
export function useFormatPlace() {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useFormatDate();

  /** Formats the unique label: "Yeonnam-dong, Mapo-gu". */
  function formatPlaceArea({ dongCode }) {
    return dongCode ? formatAreaLabel(dongCode, language) : t('abroad');
  }

  /** Formats the label of a list row: "Yeonnam-dong", "U-dong, Busan". */
  function formatShortPlaceArea({ dongCode }) {
    return dongCode ? formatShortDongLabel(dongCode, language) : t('abroad');
  }

  /** Appends `detail`, which wraps as a whole, to the short label. */
  function formatPlaceAreaWith(place, detail) {
    return `${formatShortPlaceArea(place)} · ${preventLineBreaks(detail)}`;
  }

  /** Formats a row's second line: "Yeonnam-dong · Jan 3", without the date for a wish. */
  function formatPlaceSummary(place, datePatternName) {
    return place.status === 'visited'
      ? formatPlaceAreaWith(place, formatDate(place.visitedAt, datePatternName))
      : formatShortPlaceArea(place);
  }

  return { formatPlaceArea, formatShortPlaceArea, formatPlaceAreaWith, formatPlaceSummary };
}
