import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/forms/FieldRow.js';
import { Stepper } from '../../components/forms/Stepper.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { buildCounterChanges, hasOpenCounter } from '../../domain/missions.js';
import { useShowError } from '../../hooks/useAsyncAction.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';

/** The manual counter of a `custom` mission during its period; otherwise null. */
export function MissionCounter({ mission }) {
  const { t } = useTranslation('missions');
  const { formatGoal } = useMissionLabels();
  const { updateRecord } = useAccount();
  const { playSelection } = useHaptics();
  const showError = useShowError();
  const today = useToday();

  function changeCount(count) {
    // A step applies to the latest version, so a tap that precedes the next render still counts.
    const change = { step: count - mission.progress, nowMs: Date.now() };
    playSelection();
    updateRecord('missions', mission.id, (latest) => buildCounterChanges(latest, change)).catch(
      showError,
    );
  }

  if (!hasOpenCounter(mission, today)) {
    return null;
  }
  return (
    <FieldRow label={t('detail.counter')}>
      <Stepper
        label={formatGoal(mission)}
        value={mission.progress}
        minimum={0}
        maximum={mission.target}
        onChange={changeCount}
      />
    </FieldRow>
  );
}
