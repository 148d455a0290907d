import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { Notice } from '../../components/base/Notice.js';
import { DateField } from '../../components/forms/DateField.js';
import { TextField } from '../../components/forms/TextField.js';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { SPACING } from '../../constants/theme.js';
import { useToday } from '../../contexts/TodayContext.js';
import { AmountField } from './AmountField.js';
import { PlaceField } from './PlaceField.js';
import { SplitFields } from './SplitFields.js';
import { useExpenseForm } from './useExpenseForm.js';

// A new amount can put the custom share in or out of range.
const AMOUNT_RULES = { deps: ['customShareOfPayer'] };

/**
 * Edits `expenseId`, or adds an expense that is linked to the optional `placeId`. With
 * `returnsToLedger`, saving opens the Ledger at the month of the expense.
 */
export function ExpenseFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation('ledger');
  const today = useToday();
  const { control, initialExpense, isDirty, isDeleted, isSaving, saveExpense, deleteExpense } =
    useExpenseForm(params);
  const { field: dateField } = useController({ control, name: 'date' });

  const deleteAction = { icon: 'trash-outline', label: t('delete.action'), onPress: deleteExpense };

  if (isDeleted && !isDirty) {
    return <DeletedRecordScreen headerTitle={t('form.editTitle')} title={t('deletedTitle')} />;
  }
  return (
    <Screen
      header={
        <Header
          exit="close"
          title={t(params.expenseId ? 'form.editTitle' : 'addExpense')}
          actions={initialExpense && !isDeleted ? [deleteAction] : []}
        />
      }
      footer={<Button label={t('form.save')} isLoading={isSaving} onPress={saveExpense} />}
    >
      <ScrollContent>
        {isDeleted && <Notice message={t('form.deletedWhileEditing')} />}
        <Card style={styles.card}>
          <AmountField
            control={control}
            name="amountKrw"
            rules={AMOUNT_RULES}
            label={t('form.amount')}
            autoFocus={!initialExpense}
          />
          <TextField
            control={control}
            name="memo"
            label={t('form.memo')}
            placeholder={t('form.memoPlaceholder')}
            enterKeyHint="done"
          />
        </Card>
        <Card style={styles.card}>
          <SplitFields control={control} initialExpense={initialExpense} />
        </Card>
        <Card hasRows>
          <DateField
            label={t('form.date')}
            value={dateField.value}
            maximumDate={today}
            onChange={dateField.onChange}
          />
          <PlaceField control={control} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
