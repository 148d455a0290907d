import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { computeBalance } from '../domain/ledger.js';
import { formatKrw } from '../utils/currency.js';
import { useCouple, useMember } from './useCouple.js';
import { useRecords } from './useRecords.js';

/** Returns `{ debtor, creditor, amount }`, the values that a translation about a debt inserts. */
export function useDebtLabels({ debtorId, creditorId, amountKrw }) {
  return {
    debtor: useMember(debtorId).nickname,
    creditor: useMember(creditorId).nickname,
    amount: formatKrw(amountKrw),
  };
}

/** Returns `{ debtorId, creditorId, amountKrw, sentence }`. amountKrw is 0 when nothing is owed. */
export function useBalance() {
  const { t } = useTranslation('ledger');
  const { memberIds } = useCouple().couple;
  const expenses = useRecords('expenses');
  const settlements = useRecords('settlements');
  const balance = useMemo(
    () => computeBalance({ expenses, settlements, memberIds }),
    [expenses, settlements, memberIds],
  );
  const labels = useDebtLabels(balance);

  return {
    ...balance,
    sentence: balance.amountKrw === 0 ? t('balance.settled') : t('balance.sentence', labels),
  };
}
