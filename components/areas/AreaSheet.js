import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { getArea } from '../../domain/areas/areaCatalog.js';
import { formatAreaName, formatAreaParents } from '../../domain/areas/areaLabels.js';
import { listMichelinEntriesIn } from '../../domain/michelin/michelinEntries.js';
import { listAreaPlaces } from '../../domain/territory/areaSummary.js';
import { useVenues } from '../../hooks/useRecords.js';
import { useShowOnMap } from '../../hooks/useShowOnMap.js';
import { Button } from '../base/Button.js';
import { PagedRows } from '../layout/PagedRows.js';
import { SectionHeader } from '../layout/SectionHeader.js';
import { Sheet } from '../overlays/Sheet.js';
import { MichelinListRow } from '../places/MichelinListRow.js';
import { PlaceListRow } from '../places/PlaceListRow.js';
import { AreaSummary } from './AreaSummary.js';

const INITIAL_ROW_COUNT = 3;

function AreaSection({ title, items, renderItem }) {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} detail={String(items.length)} style={styles.sectionHeader} />
      <PagedRows items={items} initialCount={INITIAL_ROW_COUNT} renderItem={renderItem} />
    </>
  );
}

/**
 * What the couple and the guide have in a dong, district or region. The map passes `mapLocation`,
 * the point at which to add a place; without it, the sheet offers to show the area on the map.
 */
export function AreaSheet({ areaCode, mapLocation, onClose }) {
  const { t } = useTranslation('territory');
  const language = useLanguage();
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const venues = useVenues();
  const { visits, wishes } = useMemo(() => listAreaPlaces(venues, areaCode), [venues, areaCode]);

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  function addPlace() {
    const { lat, lng } = mapLocation ?? getArea(areaCode);
    openScreen('PlaceForm', { initialValues: { lat, lng } });
  }

  function showArea() {
    onClose();
    showOnMap({ areaCode });
  }

  const renderPlace = (place) => (
    <PlaceListRow
      key={place.id}
      place={place}
      onPress={() => openScreen('PlaceDetail', { placeId: place.id })}
    />
  );
  const renderEntry = (entry) => (
    <MichelinListRow
      key={entry.id}
      entry={entry}
      onPress={() => openScreen('MichelinEntry', { michelinId: entry.id })}
    />
  );

  return (
    <Sheet
      title={formatAreaName(areaCode, language)}
      subtitle={formatAreaParents(areaCode, language)}
      onClose={onClose}
      footer={
        <>
          <Button icon="add" label={t('area.addPlace')} onPress={addPlace} />
          {!mapLocation && (
            <Button
              variant="secondary"
              icon="map-outline"
              label={t('showOnMap')}
              onPress={showArea}
            />
          )}
        </>
      }
    >
      <AreaSummary areaCode={areaCode} />
      <AreaSection title={t('area.visits')} items={visits} renderItem={renderPlace} />
      <AreaSection title={t('area.wishes')} items={wishes} renderItem={renderPlace} />
      <AreaSection
        title={t('area.michelin')}
        items={listMichelinEntriesIn(areaCode)}
        renderItem={renderEntry}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingHorizontal: 0 },
});
