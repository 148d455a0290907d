import { useTranslation } from 'react-i18next';
import { Button } from '../base/Button.js';
import { Card } from '../base/Card.js';
import { EmptyState } from '../layout/EmptyState.js';
import { ScrollContent } from '../layout/ScrollContent.js';
import { LocationResultRow } from './LocationResultRow.js';
import { useLocationSearch } from './useLocationSearch.js';

function SearchOutcome({ query, onSelect }) {
  const { t } = useTranslation('search');
  const { results, hasFailed } = useLocationSearch(query);

  if (hasFailed) {
    return <EmptyState icon="alert-circle" title={t('unavailable')} />;
  }
  if (query.trim() === '') {
    return <EmptyState icon="compass" title={t('idle.title')} message={t('idle.message')} />;
  }
  if (results.length === 0) {
    return (
      <EmptyState icon="search" title={t('noResults.title')} message={t('noResults.message')} />
    );
  }
  return (
    <Card hasRows>
      {results.map((result) => (
        // The aliases of one dong share its code as their id.
        <LocationResultRow
          key={`${result.id}:${result.nameEn}`}
          result={result}
          onSelect={onSelect}
        />
      ))}
    </Card>
  );
}

/** The scrolling results of `query`. `onSelect` receives a result of searchLocations. */
export function LocationResults({ query, onSelect, onDropPin }) {
  const { t } = useTranslation('search');
  return (
    <ScrollContent keyboardDismissMode="on-drag">
      <SearchOutcome query={query} onSelect={onSelect} />
      <Button variant="secondary" icon="pin" label={t('dropPin')} onPress={onDropPin} />
    </ScrollContent>
  );
}
