import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/layout/EmptyState.js';

/** Omit `onClearFilters` when only the search text excludes the rows; `queryHint` is then shown. */
export function NoMatches({ queryHint, onClearFilters }) {
  const { t } = useTranslation('places');
  const action = { variant: 'secondary', label: t('noMatch.clear'), onPress: onClearFilters };
  return (
    <EmptyState
      icon="search"
      title={t('noMatch.title')}
      message={onClearFilters ? t('noMatch.filtersMessage') : queryHint}
      action={onClearFilters && action}
    />
  );
}
