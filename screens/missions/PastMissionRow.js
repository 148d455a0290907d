import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/layout/ListRow.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { MissionIcon } from './MissionIcon.js';

/** Below this width, the row's action wraps onto a line of its own. */
const MIN_ROW_WIDTH = 210;

/** A completed or expired mission, with an optional `action` button. */
export function PastMissionRow({ mission, action }) {
  const navigation = useNavigation();
  const { formatTitle, formatStatus } = useMissionLabels();

  return (
    <View>
      <View style={styles.line}>
        <ListRow
          leading={<MissionIcon mission={mission} />}
          title={formatTitle(mission)}
          subtitle={formatStatus(mission)}
          onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}
          style={styles.row}
        />
        {action && <View style={styles.action}>{action}</View>}
      </View>
      <RecordSyncStatus collection="missions" id={mission.id} style={styles.syncStatus} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  row: { flexGrow: 100, flexBasis: MIN_ROW_WIDTH },
  action: { flexGrow: 1, paddingVertical: 6 },
  syncStatus: { marginLeft: SIZES.touchTarget + SPACING.md, marginBottom: SPACING.xs },
});
