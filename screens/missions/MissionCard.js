import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { Touchable } from '../../components/base/Touchable.js';
import { MissionProgressBar } from '../../components/missions/MissionProgressBar.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { SPACING } from '../../constants/theme.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { MissionCounter } from './MissionCounter.js';
import { MissionFraction } from './MissionFraction.js';
import { MissionIcon } from './MissionIcon.js';

/** An active mission with its progress bar and its counter, if it has one. */
export function MissionCard({ mission, onPress }) {
  const { formatTitle, formatStatus } = useMissionLabels();

  return (
    <Card style={styles.stack}>
      <Touchable onPress={onPress} style={styles.stack}>
        <View style={styles.row}>
          <MissionIcon mission={mission} size={48} />
          <View style={styles.titles}>
            <Text variant="itemTitle">{formatTitle(mission)}</Text>
            <Text variant="caption" color="muted">
              {formatStatus(mission)}
            </Text>
          </View>
          <MissionFraction mission={mission} variant="heading" />
        </View>
        <MissionProgressBar mission={mission} />
      </Touchable>
      <MissionCounter mission={mission} />
      <RecordSyncStatus collection="missions" id={mission.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
