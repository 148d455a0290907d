import { useTranslation } from 'react-i18next';
import { useLanguage } from '../contexts/LanguageContext.js';
import { formatAreaLabel, formatShortDongLabel } from '../domain/areas/areaLabels.js';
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

  /** Formats a row's second line: "Yeonnam-dong · Jan 3", without the date for a wish. */
  function formatPlaceSummary({ dongCode, status, visitedAt }, datePatternName) {
    const area = formatShortPlaceArea({ dongCode });
    return status === 'visited' ? `${area} · ${formatDate(visitedAt, datePatternName)}` : area;
  }

  return { formatPlaceArea, formatShortPlaceArea, formatPlaceSummary };
}
