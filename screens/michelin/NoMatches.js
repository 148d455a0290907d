import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/layout/EmptyState.js';

/** `onClearFilters` is omitted when only the search text excludes the rows. */
export function NoMatches({ onClearFilters }) {
  const { t } = useTranslation('michelin');
  return (
    <EmptyState
      icon="search"
      title={t('noMatches.title')}
      message={t(onClearFilters ? 'noMatches.filters' : 'noMatches.query')}
      action={
        onClearFilters && {
          variant: 'secondary',
          label: t('filters.clear'),
          onPress: onClearFilters,
        }
      }
    />
  );
}
