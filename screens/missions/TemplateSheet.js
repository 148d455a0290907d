import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { Notice } from '../../components/base/Notice.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { evaluateMission } from '../../domain/missions.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { useMissionInputs } from '../../hooks/useMissions.js';
import { MissionRules } from './MissionRules.js';
import { useStartMission } from './useStartMission.js';

/** Previews the unsaved `mission` of a template, and starts it. */
export function TemplateSheet({ mission, onStarted, onClose }) {
  const { t } = useTranslation('missions');
  const { formatTitle, formatStatus } = useMissionLabels();
  const { progress } = evaluateMission(mission, useMissionInputs());
  const progressKey =
    progress < mission.target ? 'template.existingProgress' : 'template.alreadyReached';
  const { startMission, isStarting } = useStartMission(() => {
    onClose();
    onStarted();
  });

  return (
    <Sheet
      title={formatTitle(mission)}
      subtitle={formatStatus(mission)}
      onClose={onClose}
      footer={
        <Button
          icon="flag"
          label={t('template.start')}
          isLoading={isStarting}
          onPress={() => startMission(mission)}
        />
      }
    >
      <MissionRules mission={mission} />
      {progress > 0 && <Notice icon="sparkles" message={t(progressKey, { count: progress })} />}
    </Sheet>
  );
}
