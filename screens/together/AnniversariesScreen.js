import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { SegmentedControl } from '../../components/base/SegmentedControl.js';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { Header } from '../../components/layout/Header.js';
import { ListContent } from '../../components/layout/ListContent.js';
import { Screen } from '../../components/layout/Screen.js';
import { SPACING } from '../../constants/theme.js';
import { listPastOccasions, listUpcomingOccasions } from '../../domain/milestones.js';
import { OccasionRow } from './OccasionRow.js';
import { useOccasionSources } from './useOccasions.js';

const SEGMENTS = ['upcoming', 'past'];
const UPCOMING_MILESTONE_COUNT = 10;

function renderOccasion({ item }) {
  return (
    <Card hasRows style={styles.card}>
      <OccasionRow occasion={item} />
    </Card>
  );
}

/** Every upcoming and past milestone and anniversary. */
export function AnniversariesScreen({ navigation }) {
  const { t } = useTranslation('together');
  const sources = useOccasionSources();
  const [segment, setSegment] = useState('upcoming');
  const occasions = useMemo(
    () =>
      segment === 'past'
        ? listPastOccasions(sources)
        : listUpcomingOccasions({ ...sources, milestoneCount: UPCOMING_MILESTONE_COUNT }),
    [segment, sources],
  );
  const addAction = {
    icon: 'add',
    label: t('addAnniversary'),
    onPress: () => navigation.navigate('AnniversaryForm'),
  };

  return (
    <Screen
      header={
        <Header title={t('list.title')} exit="back" actions={[addAction]}>
          <SegmentedControl
            variant="header"
            label={t('list.title')}
            options={SEGMENTS.map((value) => ({ value, label: t(`list.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        </Header>
      }
    >
      <ListContent
        key={segment}
        // Milestone rows are not focusable, so a keyboard needs the list itself to scroll it.
        tabIndex={0}
        data={occasions}
        keyExtractor={({ id }) => id}
        renderItem={renderOccasion}
        ListEmptyComponent={
          <EmptyState
            icon="hourglass"
            title={t('list.empty.title')}
            message={t('list.empty.message')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
});
