import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { Header } from '../../components/layout/Header.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { Skeleton } from '../../components/layout/Skeleton.js';
import {
  listDisagreements,
  listUnlistedFavorites,
} from '../../domain/michelin/compareWithGuide.js';
import { countVisitedEntries } from '../../domain/michelin/entryVenues.js';
import { GUIDE_YEAR } from '../../domain/michelin/michelinEntries.js';
import { useEntryVenues } from '../../hooks/useMichelin.js';
import { useVenues } from '../../hooks/useRecords.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';
import { DisagreementCard } from './DisagreementCard.js';
import { DistinctionProgressCard } from './DistinctionProgressCard.js';
import { PlaceListCard } from './PlaceListCard.js';

const MAX_DISAGREEMENT_COUNT = 5;

function EmptySection({ icon, title, message }) {
  return (
    <Card hasRows>
      <ListRow leading={<IconTile icon={icon} />} title={title} subtitle={message} />
    </Card>
  );
}

function Disagreements({ entryVenues }) {
  const { t } = useTranslation('michelin', { keyPrefix: 'comparison.disagreements' });
  const disagreements = listDisagreements(entryVenues).slice(0, MAX_DISAGREEMENT_COUNT);

  return (
    <>
      <SectionHeader title={t('title')} />
      {disagreements.map((disagreement) => (
        <DisagreementCard key={disagreement.entry.id} {...disagreement} />
      ))}
      {disagreements.length === 0 && (
        <EmptySection icon="chatbubbles" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
    </>
  );
}

function UnlistedFavorites({ venues }) {
  const { t } = useTranslation('michelin', { keyPrefix: 'comparison.favorites' });
  const favorites = useMemo(() => listUnlistedFavorites(venues), [venues]);
  // The newest visit can be unrated, in which case the venue's rating is an earlier visit's.
  const places = favorites.map(({ place, stars, grade }) => ({ ...place, stars, grade }));

  return (
    <>
      <SectionHeader title={t('title')} />
      {places.length > 0 ? (
        <PlaceListCard places={places} />
      ) : (
        <EmptySection icon="diamond" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
    </>
  );
}

export function MichelinComparisonScreen({ navigation }) {
  const { t } = useTranslation('michelin');
  const venues = useVenues();
  const entryVenues = useEntryVenues();
  const isLoading = useIsDownloading() && venues.size === 0;

  return (
    <Screen
      header={
        <Header
          exit="back"
          title={t('comparison.title')}
          subtitle={t('guide.shortEdition', { year: GUIDE_YEAR })}
        />
      }
    >
      <ScrollContent>
        {isLoading ? (
          <Skeleton />
        ) : (
          <>
            <DistinctionProgressCard entryVenues={entryVenues} />
            {countVisitedEntries(entryVenues) === 0 && (
              <Button icon="flower" label={t('comparison.browse')} onPress={navigation.goBack} />
            )}
            <Disagreements entryVenues={entryVenues} />
            <UnlistedFavorites venues={venues} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
