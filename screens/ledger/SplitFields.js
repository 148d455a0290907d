import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/base/Notice.js';
import { SegmentedControl } from '../../components/base/SegmentedControl.js';
import { Text } from '../../components/base/Text.js';
import { SPLIT_TYPES } from '../../constants/records.js';
import { splitSchema } from '../../domain/ledger/formSchemas.js';
import { computeOwedAmount, findCounterpartyId, isExpenseAmong } from '../../domain/ledger.js';
import { useDebtLabels } from '../../hooks/useBalance.js';
import { useCouple, useMember } from '../../hooks/useCouple.js';
import { AmountField } from './AmountField.js';
import { Outcome } from './Outcome.js';

function ChoiceField({ control, name, label, options }) {
  const { field } = useController({ control, name });
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

function PayerField({ control }) {
  const { t } = useTranslation('ledger');
  const [firstId, secondId] = useCouple().couple.memberIds;
  const options = [
    { value: firstId, label: useMember(firstId).nickname },
    { value: secondId, label: useMember(secondId).nickname },
  ];
  return <ChoiceField control={control} name="paidBy" label={t('form.payer')} options={options} />;
}

function SplitPreview({ paidBy, owedKrw }) {
  const { t } = useTranslation('ledger');
  const { couple, partnerId } = useCouple();
  const debtorId = findCounterpartyId(paidBy, couple.memberIds);
  const labels = useDebtLabels({ debtorId, creditorId: paidBy, amountKrw: owedKrw });
  const debtKey = partnerId ? 'form.debt' : 'form.futureDebt';

  return <Outcome message={t(owedKrw === 0 ? 'form.noDebt' : debtKey, labels)} />;
}

/** The payer, the split and a preview of who would owe what. `initialExpense` is null when adding. */
export function SplitFields({ control, initialExpense }) {
  const { t } = useTranslation('ledger');
  const { couple, partnerId } = useCouple();
  const values = useWatch({ control });
  const { nickname: payerName } = useMember(values.paidBy);
  const { data: split } = splitSchema.safeParse(values);
  const isInBalance = !initialExpense || isExpenseAmong(initialExpense, couple.memberIds);

  return (
    <>
      {!isInBalance && <Notice message={t('form.formerPartner')} />}
      {isInBalance && partnerId && <PayerField control={control} />}
      <ChoiceField
        control={control}
        name="splitType"
        label={t('form.split')}
        options={SPLIT_TYPES.map((value) => ({ value, label: t(`form.splits.${value}`) }))}
      />
      {values.splitType === 'custom' && (
        <AmountField
          control={control}
          name="customShareOfPayer"
          label={t('form.share', { name: payerName })}
          variant="title"
        />
      )}
      {isInBalance && split && (
        <SplitPreview paidBy={values.paidBy} owedKrw={computeOwedAmount(split)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
