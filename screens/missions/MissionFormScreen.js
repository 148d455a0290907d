import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { Notice } from '../../components/base/Notice.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import {
  buildMissionFormValues,
  createMissionFormSchema,
  pickMissionChanges,
} from '../../domain/missions/missionForm.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { useRecord } from '../../hooks/useRecords.js';
import { MissionGoalFields } from './MissionGoalFields.js';
import { MissionPeriodFields } from './MissionPeriodFields.js';
import { useStartMission } from './useStartMission.js';

/** Creates a mission, or edits the one that `route.params.missionId` names. */
export function MissionFormScreen({ route }) {
  const { t } = useTranslation('missions');
  const { formatGoal } = useMissionLabels();
  const { updateRecord } = useAccount();
  const today = useToday();
  const showToast = useShowToast();
  const latestMission = useRecord('missions', route.params?.missionId);
  const [editedMission] = useState(latestMission);

  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(createMissionFormSchema(editedMission, today)),
    defaultValues: buildMissionFormValues(editedMission, today),
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const { startMission, isStarting } = useStartMission(closeForm);

  const [updateMission, isUpdating] = useAsyncAction(async (values) => {
    if (formState.isDirty || !latestMission) {
      const changes = pickMissionChanges(editedMission, { ...values, title: formatGoal(values) });
      await updateRecord('missions', editedMission.id, { ...changes, deleted: false });
    }
    showToast({ message: t('form.saved') });
    closeForm();
  });

  return (
    <Screen
      header={<Header exit="close" title={t(editedMission ? 'form.editTitle' : 'form.newTitle')} />}
      footer={
        <Button
          label={t(editedMission ? 'form.save' : 'template.start')}
          isLoading={isStarting || isUpdating}
          onPress={handleSubmit(editedMission ? updateMission : startMission)}
        />
      }
    >
      <ScrollContent>
        {editedMission && !latestMission && <Notice message={t('form.deletedWhileEditing')} />}
        <MissionGoalFields control={control} setValue={setValue} />
        <MissionPeriodFields control={control} trigger={trigger} />
      </ScrollContent>
    </Screen>
  );
}
