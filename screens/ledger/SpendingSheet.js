import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Text } from '../../components/base/Text.js';
import { MonthlyBarChart } from '../../components/charts/MonthlyBarChart.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { listMonthlySpending, sumExpenses } from '../../domain/ledger/spending.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatCompactKrw, formatKrw } from '../../utils/currency.js';
import { useExportFile } from '../backup/useExportFile.js';
import { PayerTotals } from './PayerTotals.js';

/** The totals of all months and a chart, whose bars open their month. */
export function SpendingSheet({ month, onSelectMonth, onClose }) {
  const { t } = useTranslation('ledger');
  const language = useLanguage();
  const today = useToday();
  const expenses = useRecords('expenses');
  const points = useMemo(() => listMonthlySpending(expenses, today), [expenses, today]);
  const [exportExpenses, isExporting] = useExportFile('expenses');

  function openMonth(selectedMonth) {
    onClose();
    onSelectMonth(selectedMonth);
  }

  return (
    <Sheet
      title={t('spending.title')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('exportCsv')}
          isLoading={isExporting}
          onPress={exportExpenses}
        />
      }
    >
      <View accessible>
        <Text variant="caption" color="muted">
          {t('balance.spent')}
        </Text>
        <Text variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatKrw(sumExpenses(expenses))}
        </Text>
      </View>
      <PayerTotals expenses={expenses} />
      <Text role="heading" variant="section" style={styles.heading}>
        {t('spending.byMonth')}
      </Text>
      <MonthlyBarChart
        points={points}
        highlightedMonth={month}
        formatValue={(amountKrw) => formatCompactKrw(amountKrw, language)}
        onSelectMonth={openMonth}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
});
