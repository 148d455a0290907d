import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { SPACING } from '../../constants/theme.js';
import { summarizeSpending } from '../../domain/ledger/spending.js';
import { useCouple } from '../../hooks/useCouple.js';
import { formatKrw } from '../../utils/currency.js';
import { ShareBar } from './ShareBar.js';

/** How much of `expenses` each member paid; null when that would only repeat their total. */
export function PayerTotals({ expenses }) {
  const { t } = useTranslation('ledger');
  const { members, formerPartnerKrw } = summarizeSpending(expenses, useCouple().couple.memberIds);

  if (expenses.length === 0 || (members.length === 1 && formerPartnerKrw === 0)) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ShareBar shares={members} formatLabel={(name) => t('paidBy', { name })} />
      {formerPartnerKrw > 0 && (
        <Text variant="caption" color="muted">
          {t('formerPartnerPaid', { amount: formatKrw(formerPartnerKrw) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
