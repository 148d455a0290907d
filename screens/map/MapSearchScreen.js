import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/forms/SearchField.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { LocationResults } from '../../components/search/LocationResults.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { getSearchResultTarget } from '../../domain/map/selection.js';
import { useShowOnMap } from '../../hooks/useShowOnMap.js';

export function MapSearchScreen({ navigation }) {
  const { t } = useTranslation('map');
  const language = useLanguage();
  const showOnMap = useShowOnMap();
  const showToast = useShowToast();
  const [query, setQuery] = useState('');

  function explainLongPress() {
    navigation.goBack();
    showToast({ icon: 'finger-print', message: t('search.dropPinHint') });
  }

  return (
    <Screen
      header={
        <Header exit="back" title={t('search.title')}>
          <SearchField autoFocus label={t('search.prompt')} onChangeQuery={setQuery} />
        </Header>
      }
    >
      <LocationResults
        query={query}
        onSelect={(result) => showOnMap(getSearchResultTarget(result, language))}
        onDropPin={explainLongPress}
      />
    </Screen>
  );
}
