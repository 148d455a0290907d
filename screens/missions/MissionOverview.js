import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { MissionProgressBar } from '../../components/missions/MissionProgressBar.js';
import { SPACING } from '../../constants/theme.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { MissionIcon } from './MissionIcon.js';

/** The icon, title, status, count and progress bar of an evaluated mission. */
export function MissionOverview({ mission }) {
  const { formatTitle, formatStatus } = useMissionLabels();

  return (
    <View style={styles.overview}>
      <View style={styles.row}>
        <MissionIcon mission={mission} size={48} />
        <View style={styles.titles}>
          <Text variant="itemTitle">{formatTitle(mission)}</Text>
          <Text variant="caption" color="muted">
            {formatStatus(mission)}
          </Text>
        </View>
        <View style={styles.count}>
          <Text variant="heading" isTabular>
            {Math.min(mission.progress, mission.target)}
          </Text>
          <Text variant="captionStrong" color="muted" isTabular>
            / {mission.target}
          </Text>
        </View>
      </View>
      <MissionProgressBar mission={mission} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
