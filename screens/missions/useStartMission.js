import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { getRetryPeriod } from '../../domain/missions/periods.js';
import { buildMissionFields } from '../../domain/missions.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';

/** Returns the actions that create a mission and then pass it to `onStarted`. */
export function useStartMission(onStarted) {
  const { t } = useTranslation('missions');
  const { formatGoal } = useMissionLabels();
  const { createRecord } = useAccount();
  const today = useToday();
  const showToast = useShowToast();

  const [startMission, isStarting] = useAsyncAction(async (definition) => {
    const fields = buildMissionFields({ ...definition, title: formatGoal(definition) });
    const mission = await createRecord('missions', fields);
    showToast({ message: t('started'), icon: 'flag' });
    onStarted(mission);
  });

  const retryMission = (mission) => startMission({ ...mission, ...getRetryPeriod(mission, today) });

  return { startMission, retryMission, isStarting };
}
