import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { IconButton } from '../../components/base/IconButton.js';
import { Text } from '../../components/base/Text.js';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { ListContent } from '../../components/layout/ListContent.js';
import { SPACING } from '../../constants/theme.js';
import { sumExpenses } from '../../domain/ledger/spending.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { useScrollReset } from '../../hooks/useScrollReset.js';
import { formatKrw } from '../../utils/currency.js';
import { InvitePartnerCard } from '../pairing/InvitePartnerCard.js';
import { DaySection } from './DaySection.js';
import { PayerTotals } from './PayerTotals.js';

const getDayKey = ({ date }) => date;
const renderDay = ({ item }) => <DaySection day={item} />;

function MonthSummary({ ledgerMonth, onSelectMonth }) {
  const { t } = useTranslation('ledger');
  const formatDate = useFormatDate();
  const { month, previousMonth, nextMonth, expenses } = ledgerMonth;

  return (
    <Card style={styles.summary}>
      <View style={styles.switcher}>
        <IconButton
          icon="chevron-back"
          label={t('month.previous')}
          isRepeatable
          disabled={!previousMonth}
          onPress={() => onSelectMonth(previousMonth)}
        />
        <View accessible role="heading" aria-live="polite" style={styles.month}>
          <Text variant="captionStrong" color="muted">
            {formatDate(month, 'month')}
          </Text>
          <Text variant="heading" isTabular>
            {formatKrw(sumExpenses(expenses))}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('month.next')}
          isRepeatable
          disabled={!nextMonth}
          onPress={() => onSelectMonth(nextMonth)}
        />
      </View>
      <PayerTotals expenses={expenses} />
    </Card>
  );
}

/** The totals and entries of `ledgerMonth`, a result of useLedgerMonth. */
export function MonthList({ ledgerMonth, onSelectMonth, onAddExpense }) {
  const { t } = useTranslation('ledger');
  const formatDate = useFormatDate();
  const { month, days } = ledgerMonth;
  const listRef = useScrollReset(month);

  return (
    <ListContent
      ref={listRef}
      data={days}
      keyExtractor={getDayKey}
      renderItem={renderDay}
      ListHeaderComponent={<MonthSummary ledgerMonth={ledgerMonth} onSelectMonth={onSelectMonth} />}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-clear"
          title={t('month.emptyTitle', { month: formatDate(month, 'month') })}
          message={t('month.emptyMessage')}
          action={{
            variant: 'secondary',
            icon: 'add',
            label: t('month.emptyAction'),
            onPress: onAddExpense,
          }}
        />
      }
      ListFooterComponent={InvitePartnerCard}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  // The margins align the arrows, not their touch targets, with the card's content.
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.xs,
    marginHorizontal: -SPACING.md,
  },
  month: { flex: 1, alignItems: 'center' },
  footer: { paddingTop: SPACING.lg },
});
