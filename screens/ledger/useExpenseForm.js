import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DELETED_RETENTION_DAYS } from '../../constants/limits.js';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import {
  buildExpenseChanges,
  buildExpenseFields,
  buildNewExpenseValues,
  toExpenseValues,
} from '../../domain/ledger/expenseForm.js';
import { expenseFormSchema } from '../../domain/ledger/formSchemas.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCouple } from '../../hooks/useCouple.js';
import { useDeleteRecord } from '../../hooks/useDeleteRecord.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useRecord } from '../../hooks/useRecords.js';
import { getCalendarMonth } from '../../utils/calendarDate.js';

/** Returns the state and actions of ExpenseFormScreen for its route parameters. */
export function useExpenseForm({ expenseId, placeId, returnsToLedger }) {
  const { t } = useTranslation('ledger');
  const navigation = useNavigation();
  const { createRecord, updateRecord, userId } = useAccount();
  const { memberIds } = useCouple().couple;
  const today = useToday();
  const showToast = useShowToast();
  const requestDelete = useDeleteRecord('expenses');
  const place = useRecord('places', placeId);
  const latestExpense = useRecord('expenses', expenseId);
  const [initialExpense] = useState(latestExpense);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(expenseFormSchema),
    defaultValues: initialExpense
      ? toExpenseValues(initialExpense)
      : buildNewExpenseValues({ userId, memberIds, place, today }),
  });
  const { isDirty } = formState;
  const closeForm = useDiscardGuard(isDirty);

  async function storeExpense(values) {
    if (!initialExpense) {
      await createRecord('expenses', buildExpenseFields(values, memberIds));
    } else if (isDirty) {
      const changes = buildExpenseChanges(initialExpense, values, memberIds);
      await updateRecord('expenses', expenseId, { ...changes, deleted: false });
    }
  }

  const [saveExpense, isSaving] = useAsyncAction(
    handleSubmit(async (values) => {
      await storeExpense(values);
      closeForm();
      if (returnsToLedger) {
        const params = { month: getCalendarMonth(values.date) };
        navigation.navigate('Tabs', { screen: 'Ledger', params }, { pop: true });
      }
      showToast({ message: t('form.saved') });
    }),
  );

  const deleteExpense = () =>
    requestDelete(expenseId, {
      title: t('delete.title'),
      message: t('delete.message', { dayCount: DELETED_RETENTION_DAYS }),
      deletedMessage: t('delete.done'),
      onDeleted: closeForm,
    });

  const isDeleted = Boolean(expenseId) && !latestExpense;
  return { control, initialExpense, isDirty, isDeleted, isSaving, saveExpense, deleteExpense };
}
