import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { PROGRESS_COLORS_BY_STATE } from '../../components/missions/MissionProgressBar.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { MissionCounter } from './MissionCounter.js';
import { MissionFraction } from './MissionFraction.js';
import { MissionIcon } from './MissionIcon.js';

const RING_SIZE = 152;
const RING_WIDTH = 12;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };

function ProgressRing({ mission }) {
  const { t } = useTranslation('missions');
  const { colors } = useTheme();
  const { progress, target, state } = mission;

  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { progress, target })}
      style={styles.ring}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={colors.border} />
        {progress > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={colors[PROGRESS_COLORS_BY_STATE[state]]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * progress) / target, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <MissionIcon mission={mission} size={48} />
      <MissionFraction mission={mission} variant="title" />
    </View>
  );
}

/** The top card of a mission's detail: its progress, title, status and counter. */
export function MissionOverviewCard({ mission }) {
  const { formatTitle, formatStatus } = useMissionLabels();

  return (
    <Card style={styles.card}>
      <ProgressRing mission={mission} />
      <View>
        <Text role="heading" variant="heading" isCentered>
          {formatTitle(mission)}
        </Text>
        <Text color="muted" isCentered>
          {formatStatus(mission)}
        </Text>
      </View>
      <MissionCounter mission={mission} />
      <RecordSyncStatus collection="missions" id={mission.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.xl },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
