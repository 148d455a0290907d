import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { SPACING } from '../../constants/theme.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { ExpenseRow } from './ExpenseRow.js';
import { SettlementRow } from './SettlementRow.js';

export const DaySection = memo(function DaySection({ day }) {
  const navigation = useNavigation();
  const formatDate = useFormatDate();

  const openPlace = (placeId) => navigation.navigate('PlaceDetail', { placeId });
  const editExpense = (expenseId) =>
    navigation.navigate('ExpenseForm', { expenseId, returnsToLedger: true });

  return (
    <View style={styles.section}>
      <SectionHeader title={formatDate(day.date, 'longWeekday')} />
      <Card hasRows>
        {day.entries.map(({ collection, record }) =>
          collection === 'expenses' ? (
            <ExpenseRow
              key={record.id}
              expense={record}
              onPress={() => editExpense(record.id)}
              onOpenPlace={openPlace}
            />
          ) : (
            <SettlementRow key={record.id} settlement={record} />
          ),
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.sm },
});
