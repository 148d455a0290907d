import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { Text } from '../../components/base/Text.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { getLocalizedName } from '../../domain/areas/areaLabels.js';
import { getSecondaryName } from '../../domain/michelin/entryLabels.js';
import { isEntryVisited } from '../../domain/michelin/entryVenues.js';
import { copyEntryFields } from '../../domain/michelin/entryWishes.js';
import { findMichelinEntry } from '../../domain/michelin/michelinEntries.js';
import { listVenueRecords } from '../../domain/places/placeList.js';
import { useEntryVenues } from '../../hooks/useMichelin.js';
import { EntrySummaryCard } from './EntrySummaryCard.js';
import { PlaceListCard } from './PlaceListCard.js';

/** A visit completes the couple's wish or joins their venue, so that the entry keeps one venue. */
function buildVisitFormParams(entry, venue, language) {
  if (!venue) {
    return { initialValues: { ...copyEntryFields(entry, language), status: 'visited' } };
  }
  return venue.wish
    ? { placeId: venue.wish.id, mode: 'markVisited' }
    : { placeId: venue.place.id, mode: 'visitAgain' };
}

export function MichelinEntryScreen({ navigation, route }) {
  const { t } = useTranslation('michelin');
  const language = useLanguage();
  const entry = findMichelinEntry(route.params.michelinId);
  const venue = useEntryVenues().get(entry.id);
  const isVisited = isEntryVisited(venue);

  return (
    <Screen
      header={
        <Header
          exit="back"
          title={getLocalizedName(entry, language)}
          subtitle={getSecondaryName(entry, language)}
        />
      }
      footer={
        <Button
          icon={isVisited ? 'repeat' : 'checkmark-circle'}
          label={t(isVisited ? 'entry.visitAgain' : 'entry.logVisit')}
          onPress={() =>
            navigation.navigate('PlaceForm', buildVisitFormParams(entry, venue, language))
          }
        />
      }
    >
      <ScrollContent>
        <EntrySummaryCard entry={entry} venue={venue} />
        {venue && (
          <>
            <SectionHeader title={t(isVisited ? 'entry.visits' : 'entry.plan')} />
            <PlaceListCard places={listVenueRecords(venue)} />
          </>
        )}
        <Text variant="caption" color="muted" isCentered>
          {t('guide.edition', { year: entry.guideYear })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
