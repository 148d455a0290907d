import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SearchField } from '../../components/forms/SearchField.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { LocationResults } from '../../components/search/LocationResults.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { getLocalizedName } from '../../domain/areas/areaLabels.js';
import { buildEntryValues } from '../../domain/places/nearbyVenues.js';
import {
  getAreaResultRegion,
  getDefaultRegion,
  getLocationRegion,
} from '../../domain/places/pickerRegion.js';
import { pickVenueValues } from '../../domain/places/placeForm.js';
import { useRecords } from '../../hooks/useRecords.js';
import { PinPicker } from './PinPicker.js';

/**
 * Takes `{ location, category, status, startsWithSearch }` from the place form, and returns to it
 * with `selection`: `{ location }` for a pin, or all of the venue values for a named result.
 */
export function LocationPickerScreen({ navigation, route }) {
  const { location, category, status, startsWithSearch } = route.params;
  const { t } = useTranslation('placeForm');
  const language = useLanguage();
  const places = useRecords('places');
  const [query, setQuery] = useState('');
  const [isSearching, setIsSearching] = useState(startsWithSearch);
  const [region, setRegion] = useState(() =>
    location ? getLocationRegion(location) : getDefaultRegion(places),
  );

  function returnSelection(selection) {
    Keyboard.dismiss();
    navigation.popTo('PlaceForm', { selection }, { merge: true });
  }

  function showMap() {
    Keyboard.dismiss();
    setIsSearching(false);
  }

  function selectResult(result) {
    if (result.kind === 'place') {
      returnSelection(pickVenueValues({ ...result, name: getLocalizedName(result, language) }));
    } else if (result.kind === 'michelin') {
      returnSelection(buildEntryValues(result, language));
    } else {
      setRegion(getAreaResultRegion(result));
      showMap();
    }
  }

  return (
    <Screen
      header={
        <Header exit="back" title={t('picker.title')} subtitle={t('picker.hint')}>
          <SearchField
            label={t('picker.searchLabel')}
            autoFocus={startsWithSearch}
            onFocus={() => setIsSearching(true)}
            onChangeQuery={setQuery}
          />
        </Header>
      }
    >
      {isSearching ? (
        <LocationResults query={query} onSelect={selectResult} onDropPin={showMap} />
      ) : (
        <PinPicker
          region={region}
          category={category}
          status={status}
          onRegionSettled={setRegion}
          onConfirm={(pinLocation) => returnSelection({ location: pinLocation })}
        />
      )}
    </Screen>
  );
}
