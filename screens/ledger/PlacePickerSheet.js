import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { SearchField } from '../../components/forms/SearchField.js';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { PlaceListRow } from '../../components/places/PlaceListRow.js';
import { SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { createPlaceSearch } from '../../domain/ledger/placeSearch.js';
import { useRecords } from '../../hooks/useRecords.js';

// A sheet does not recycle its rows.
const MAX_ROW_COUNT = 20;

function PlaceSearch({ places, onSelect }) {
  const { t } = useTranslation('ledger');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const searchPlaces = useMemo(() => createPlaceSearch(places), [places]);
  const matches = searchPlaces(query);

  return (
    <View style={styles.search}>
      <SearchField
        label={t('placePicker.search')}
        onChangeQuery={setQuery}
        style={styles.searchField}
      />
      <View>
        {matches.slice(0, MAX_ROW_COUNT).map((place) => (
          <PlaceListRow key={place.id} place={place} onPress={() => onSelect(place.id)} />
        ))}
      </View>
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="muted" isCentered>
          {t('placePicker.more')}
        </Text>
      )}
      {matches.length === 0 && (
        <EmptyState
          icon="search"
          title={t('placePicker.noMatchTitle')}
          message={t('placePicker.noMatchMessage')}
        />
      )}
    </View>
  );
}

/** Closes and calls `onSelect(placeId)` when the user chooses one of the couple's places. */
export function PlacePickerSheet({ onSelect, onClose }) {
  const { t } = useTranslation('ledger');
  const places = useRecords('places');

  function selectPlace(placeId) {
    onClose();
    onSelect(placeId);
  }

  return (
    <Sheet title={t('form.choosePlace')} onClose={onClose}>
      {places.length === 0 ? (
        <EmptyState
          icon="location"
          title={t('placePicker.emptyTitle')}
          message={t('placePicker.emptyMessage')}
        />
      ) : (
        <PlaceSearch places={places} onSelect={selectPlace} />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The height fills the space above the keyboard, so the field stays still as matches change.
  search: { minHeight: 400, gap: SPACING.md },
  searchField: { backgroundColor: colors.background },
}));
