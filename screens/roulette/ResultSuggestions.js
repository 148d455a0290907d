import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PagedSection } from '../../components/layout/PagedSection.js';
import { MichelinListRow } from '../../components/places/MichelinListRow.js';
import { PlaceListRow } from '../../components/places/PlaceListRow.js';
import { listMichelinEntriesIn } from '../../domain/michelin/michelinEntries.js';
import { listWishesIn } from '../../domain/wishArea.js';
import { useRecords } from '../../hooks/useRecords.js';

/** The couple's wishes and the Michelin entries in the drawn dong. */
export function ResultSuggestions({ dongCode }) {
  const { t } = useTranslation('roulette');
  const navigation = useNavigation();
  const wishes = listWishesIn(dongCode, useRecords('places'));

  const renderWish = (wish) => (
    <PlaceListRow
      key={wish.id}
      place={wish}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: wish.id })}
    />
  );
  const renderEntry = (entry) => (
    <MichelinListRow
      key={entry.id}
      entry={entry}
      onPress={() => navigation.navigate('MichelinEntry', { michelinId: entry.id })}
    />
  );

  return (
    <>
      <PagedSection title={t('result.wishes')} items={wishes} renderItem={renderWish} />
      <PagedSection
        title={t('result.michelin')}
        items={listMichelinEntriesIn(dongCode)}
        renderItem={renderEntry}
      />
    </>
  );
}
