import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { Skeleton } from '../../components/layout/Skeleton.js';
import { useCouple } from '../../hooks/useCouple.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';
import { InvitePartnerCard } from '../pairing/InvitePartnerCard.js';
import { BalanceSummary } from './BalanceSummary.js';
import { MonthList } from './MonthList.js';
import { ReceiptIllustration } from './ReceiptIllustration.js';
import { SettleSheet } from './SettleSheet.js';
import { SpendingSheet } from './SpendingSheet.js';
import { useLedgerMonth } from './useLedgerMonth.js';

function EmptyLedger({ onAddExpense }) {
  const { t } = useTranslation('ledger');
  const { partnerId } = useCouple();
  return (
    <>
      <EmptyState
        illustration={<ReceiptIllustration />}
        title={t('empty.title')}
        message={t(partnerId ? 'empty.message' : 'empty.soloMessage')}
        action={{ icon: 'add', label: t('empty.action'), onPress: onAddExpense }}
      />
      <InvitePartnerCard />
    </>
  );
}

/** The route's optional `month` parameter is the `YYYY-MM` month to show. */
export function LedgerScreen({ navigation, route }) {
  const { t } = useTranslation('ledger');
  const isDownloading = useIsDownloading();
  const ledgerMonth = useLedgerMonth(route.params?.month);
  const { isLedgerEmpty } = ledgerMonth;
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);
  const selectMonth = (month) => navigation.setParams({ month });
  const showCurrentMonth = () => selectMonth(undefined);
  const addExpense = () => navigation.navigate('ExpenseForm', { returnsToLedger: true });

  const addAction = { icon: 'add', label: t('addExpense'), onPress: addExpense };
  const spendingAction = {
    icon: 'stats-chart-outline',
    label: t('spending.title'),
    onPress: () => setOpenSheet('spending'),
  };

  return (
    <Screen
      header={
        <Header
          title={t('common:tabs.Ledger')}
          actions={isLedgerEmpty ? [addAction] : [spendingAction, addAction]}
        >
          {/* A partly downloaded ledger would show a wrong balance. */}
          {!isLedgerEmpty && !isDownloading && (
            <BalanceSummary onSettle={() => setOpenSheet('settle')} />
          )}
        </Header>
      }
    >
      {isLedgerEmpty ? (
        <ScrollContent>
          {isDownloading ? <Skeleton /> : <EmptyLedger onAddExpense={addExpense} />}
        </ScrollContent>
      ) : (
        <MonthList
          ledgerMonth={ledgerMonth}
          onSelectMonth={selectMonth}
          onAddExpense={addExpense}
        />
      )}
      {openSheet === 'settle' && <SettleSheet onSettled={showCurrentMonth} onClose={closeSheet} />}
      {openSheet === 'spending' && (
        <SpendingSheet month={ledgerMonth.month} onSelectMonth={selectMonth} onClose={closeSheet} />
      )}
    </Screen>
  );
}
