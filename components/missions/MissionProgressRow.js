import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { MissionProgressBar } from './MissionProgressBar.js';

/** An evaluated mission on one line above its progress bar; a button when given `onPress`. */
export function MissionProgressRow({ mission, onPress }) {
  const { t } = useTranslation('missions');
  const { formatGoal, formatStatus } = useMissionLabels();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row}>
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.goal}>
          {formatGoal(mission)}
        </Text>
        <Text variant="caption" color="muted">
          {mission.state === 'completed' ? t('sections.completed') : formatStatus(mission)}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {mission.progress} / {mission.target}
        </Text>
      </View>
      <MissionProgressBar mission={mission} />
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, justifyContent: 'center', gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  goal: { flex: 1 },
});
