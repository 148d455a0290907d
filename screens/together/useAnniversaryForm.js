import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DELETED_RETENTION_DAYS } from '../../constants/limits.js';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { anniversaryFormSchema, getAnniversaryFormValues } from '../../domain/anniversaryForm.js';
import { getNextOccurrence } from '../../domain/milestones.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDeleteRecord } from '../../hooks/useDeleteRecord.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useNotificationPermission } from './useNotificationPermission.js';

/** Holds the form of the anniversary `anniversaryId`, or of a new one when that is undefined. */
export function useAnniversaryForm(anniversaryId) {
  const { t } = useTranslation('together');
  const { createRecord, updateRecord } = useAccount();
  const today = useToday();
  const showToast = useShowToast();
  const { requestIfUndetermined } = useNotificationPermission();
  const requestDelete = useDeleteRecord('anniversaries');
  const anniversary = useRecord('anniversaries', anniversaryId);
  const [hasDeleted, setHasDeleted] = useState(false);
  const [defaultValues] = useState(() => getAnniversaryFormValues(anniversary));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(anniversaryFormSchema),
    defaultValues,
  });
  const { isDirty, dirtyFields } = formState;
  const closeForm = useDiscardGuard(isDirty);

  async function saveAnniversary(values) {
    if (!anniversaryId) {
      await createRecord('anniversaries', values);
    } else if (isDirty || !anniversary) {
      const changes = pick(values, Object.keys(dirtyFields));
      await updateRecord('anniversaries', anniversaryId, { ...changes, deleted: false });
    }
    closeForm();
    showToast({ message: t('form.saved') });
    if (values.remindDaysBefore !== null && getNextOccurrence(values, today)) {
      await requestIfUndetermined();
    }
  }
  const [submitForm, isSaving] = useAsyncAction(handleSubmit(saveAnniversary));

  function deleteAnniversary() {
    requestDelete(anniversaryId, {
      title: t('delete.title', { title: anniversary.title }),
      message: t('delete.message', { dayCount: DELETED_RETENTION_DAYS }),
      deletedMessage: t('delete.done'),
      onDeleted() {
        setHasDeleted(true);
        closeForm();
      },
    });
  }

  return {
    control,
    submitForm,
    isSaving,
    deleteAnniversary,
    canDelete: anniversary !== null,
    isDeletedElsewhere: Boolean(anniversaryId) && !anniversary && !hasDeleted,
  };
}
