import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Touchable } from '../../components/base/Touchable.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { SPACING } from '../../constants/theme.js';
import { useToday } from '../../contexts/TodayContext.js';
import { hasOpenCounter } from '../../domain/missions.js';
import { MissionCounter } from './MissionCounter.js';
import { MissionOverview } from './MissionOverview.js';

/** An evaluated mission with its counter, if it has one; a button when given `onPress`. */
export function MissionCard({ mission, onPress }) {
  const today = useToday();
  const Container = onPress ? Touchable : View;

  return (
    <Card style={styles.card}>
      <Container onPress={onPress}>
        <MissionOverview mission={mission} />
      </Container>
      {hasOpenCounter(mission, today) && <MissionCounter mission={mission} />}
      <RecordSyncStatus collection="missions" id={mission.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
