import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { compareExpenses } from '../../domain/ledger/entries.js';
import { sumExpenses } from '../../domain/ledger/spending.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatKrw } from '../../utils/currency.js';
import { ExpenseRow } from './ExpenseRow.js';
import { ROW_ICON_SIZE } from './rowLayout.js';

/** The section of a ScrollContent that lists the expenses of one place and adds another. */
export function PlaceExpenses({ placeId }) {
  const { t } = useTranslation('ledger');
  const navigation = useNavigation();
  const allExpenses = useRecords('expenses');
  const expenses = useMemo(
    () => allExpenses.filter((expense) => expense.placeId === placeId).sort(compareExpenses),
    [allExpenses, placeId],
  );
  const totalLabel = t('place.total', { amount: formatKrw(sumExpenses(expenses)) });

  return (
    <>
      <SectionHeader title={t('place.title')} detail={expenses.length > 0 && totalLabel} />
      <Card hasRows>
        {expenses.map((expense) => (
          <ExpenseRow
            key={expense.id}
            expense={expense}
            onPress={() => navigation.push('ExpenseForm', { expenseId: expense.id })}
          />
        ))}
        <ListRow
          leading={<IconTile icon="add" size={ROW_ICON_SIZE} />}
          title={t('addExpense')}
          titleColor="link"
          onPress={() => navigation.push('ExpenseForm', { placeId })}
        />
      </Card>
    </>
  );
}
