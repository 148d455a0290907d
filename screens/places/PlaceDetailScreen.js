import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { useRecord, useVenues } from '../../hooks/useRecords.js';
import { PlaceExpenses } from '../ledger/PlaceExpenses.js';
import { DeletedPlaceScreen } from './DeletedPlaceScreen.js';
import { PlaceActionsCard } from './PlaceActionsCard.js';
import { PlaceNoteCard } from './PlaceNoteCard.js';
import { PlaceSummaryCard } from './PlaceSummaryCard.js';
import { VisitHistory } from './VisitHistory.js';

export function PlaceDetailScreen({ navigation, route }) {
  const { t } = useTranslation('places');
  const formatDate = useFormatDate();
  const place = useRecord('places', route.params.placeId);
  const venues = useVenues();

  if (!place) {
    return <DeletedPlaceScreen />;
  }
  const venue = venues.get(place.venueId);
  const isWish = place.status === 'wish';
  const visitMode = isWish ? 'markVisited' : 'visitAgain';
  const openForm = (mode) => navigation.navigate('PlaceForm', { placeId: place.id, mode });

  return (
    <Screen
      header={
        <Header
          exit="back"
          title={t(`detail.titles.${place.status}`)}
          subtitle={!isWish && formatDate(place.visitedAt, 'fullWeekday')}
          actions={[
            {
              icon: 'create-outline',
              label: t('common:actions.edit'),
              onPress: () => openForm('edit'),
            },
          ]}
        />
      }
      footer={
        <Button
          icon={isWish ? 'checkmark-circle' : 'repeat'}
          label={t(`detail.${visitMode}`)}
          onPress={() => openForm(visitMode)}
        />
      }
    >
      {/* The key returns to the top when the history opens another visit. */}
      <ScrollContent key={place.id}>
        <PlaceSummaryCard place={place} venue={venue} />
        <PlaceNoteCard place={place} />
        <VisitHistory
          venue={venue}
          selectedId={place.id}
          onSelect={(placeId) => navigation.setParams({ placeId })}
        />
        {!isWish && <PlaceExpenses placeId={place.id} />}
        <PlaceActionsCard place={place} venue={venue} />
      </ScrollContent>
    </Screen>
  );
}
