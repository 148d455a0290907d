import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { Skeleton } from '../../components/layout/Skeleton.js';
import { MissionProgressRow } from '../../components/missions/MissionProgressRow.js';
import { SPACING } from '../../constants/theme.js';
import { groupMissionsByState } from '../../domain/missions.js';
import { useMissions } from '../../hooks/useMissions.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';

const MAX_ROW_COUNT = 3;

function SummaryCard() {
  const { t } = useTranslation('missions');
  const navigation = useNavigation();
  const { active } = groupMissionsByState(useMissions());
  const isDownloading = useIsDownloading();

  if (active.length === 0 && isDownloading) {
    return <Skeleton rowCount={1} />;
  }
  if (active.length === 0) {
    return (
      <Card hasRows>
        <ListRow
          leading={<IconTile icon="flag" color="accent" />}
          title={t('summary.emptyTitle')}
          subtitle={t('summary.emptyMessage')}
          hasChevron
          onPress={() => navigation.navigate('Missions')}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {active.slice(0, MAX_ROW_COUNT).map((mission) => (
        <MissionProgressRow
          key={mission.id}
          mission={mission}
          onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}
        />
      ))}
    </Card>
  );
}

/** The Missions section of Together: a heading and a card, for a ScrollContent. */
export function MissionSummary() {
  const { t } = useTranslation('missions');
  const navigation = useNavigation();
  const action = {
    label: t('common:actions.seeAll'),
    accessibilityLabel: t('summary.seeAll'),
    onPress: () => navigation.navigate('Missions'),
  };

  return (
    <>
      <SectionHeader title={t('title')} action={action} />
      <SummaryCard />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
