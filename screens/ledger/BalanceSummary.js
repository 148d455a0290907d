import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Icon } from '../../components/base/Icon.js';
import { Text } from '../../components/base/Text.js';
import { MAX_DISPLAY_FONT_SCALE, SIZES, SPACING } from '../../constants/theme.js';
import { sumExpenses } from '../../domain/ledger/spending.js';
import { useBalance, useDebtLabels } from '../../hooks/useBalance.js';
import { useCouple } from '../../hooks/useCouple.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatKrw } from '../../utils/currency.js';

function Headline({ caption, value, label = `${caption}: ${value}`, children }) {
  return (
    <View>
      <Text aria-hidden color="onPrimaryMuted" numberOfLines={2}>
        {caption}
      </Text>
      <View style={styles.row}>
        <View accessible role="summary" aria-label={label} style={styles.value}>
          <Text
            variant="display"
            color="onPrimary"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {value}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

/** Who owes whom, for the Ledger's header. A solo user sees their total spending instead. */
export function BalanceSummary({ onSettle }) {
  const { t } = useTranslation('ledger');
  const { partnerId } = useCouple();
  const expenses = useRecords('expenses');
  const balance = useBalance();
  const labels = useDebtLabels(balance);

  if (!partnerId) {
    return <Headline caption={t('balance.spent')} value={formatKrw(sumExpenses(expenses))} />;
  }
  if (balance.amountKrw === 0) {
    return (
      <Headline caption={t('balance.nothingOwed')} value={balance.sentence}>
        <Icon name="checkmark-circle" size={SIZES.touchTarget} color="onPrimary" />
      </Headline>
    );
  }
  return (
    <Headline
      caption={t('balance.direction', labels)}
      value={labels.amount}
      label={balance.sentence}
    >
      <Button
        variant="onPrimary"
        isCompact
        label={t('settle.action')}
        onPress={onSettle}
        style={styles.button}
      />
    </Headline>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  // The button keeps its width beside the value, and fills the line when it wraps below it.
  value: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
