import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Chip } from '../../components/base/Chip.js';
import { Icon } from '../../components/base/Icon.js';
import { Notice } from '../../components/base/Notice.js';
import { Text } from '../../components/base/Text.js';
import { Avatar } from '../../components/couple/Avatar.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { SPACING } from '../../constants/theme.js';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { createSettlementFormSchema } from '../../domain/ledger/formSchemas.js';
import { buildSettlementFields } from '../../domain/ledger/settlements.js';
import { useAsyncAction, useShowError } from '../../hooks/useAsyncAction.js';
import { useBalance, useDebtLabels } from '../../hooks/useBalance.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useRecords } from '../../hooks/useRecords.js';
import { groupDigits } from '../../utils/currency.js';
import { AmountField } from './AmountField.js';
import { Outcome } from './Outcome.js';

const AVATAR_SIZE = 52;

/** Returns `recordSettlement({ fromUser, toUser, amountKrw })`, which offers Undo in a toast. */
function useRecordSettlement() {
  const { t } = useTranslation('ledger');
  const { createRecord, deleteRecord } = useAccount();
  const settlements = useRecords('settlements');
  const { playSuccess } = useHaptics();
  const showToast = useShowToast();
  const showError = useShowError();

  return async function recordSettlement(payment) {
    const { id } = await createRecord('settlements', buildSettlementFields(payment, settlements));
    const undoSettlement = () => deleteRecord('settlements', id).catch(showError);
    playSuccess();
    showToast({
      message: t('settle.done'),
      action: { label: t('common:actions.undo'), onPress: undoSettlement },
    });
  };
}

function Remainder({ balance, paidKrw }) {
  const { t } = useTranslation('ledger');
  const labels = useDebtLabels({ ...balance, amountKrw: balance.amountKrw - paidKrw });
  const isCleared = paidKrw === balance.amountKrw;
  return <Outcome message={isCleared ? t('settle.clears') : t('settle.remainder', labels)} />;
}

function SettleForm({ balance, onSettled, onClose }) {
  const { t } = useTranslation('ledger');
  const recordSettlement = useRecordSettlement();
  const schema = useMemo(() => createSettlementFormSchema(balance.amountKrw), [balance.amountKrw]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { amountKrw: groupDigits(balance.amountKrw) },
  });
  const { field: amountField } = useController({ control, name: 'amountKrw' });
  const paidKrw = schema.safeParse({ amountKrw: amountField.value }).data?.amountKrw;
  const presets = { full: balance.amountKrw, half: Math.ceil(balance.amountKrw / 2) };

  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(async ({ amountKrw }) => {
      await recordSettlement({ fromUser: balance.debtorId, toUser: balance.creditorId, amountKrw });
      onClose();
      onSettled();
    }),
  );

  return (
    <Sheet
      title={t('settle.action')}
      subtitle={balance.sentence}
      onClose={onClose}
      footer={<Button label={t('settle.confirm')} isLoading={isSaving} onPress={submitForm} />}
    >
      <View style={styles.direction}>
        <Avatar userId={balance.debtorId} size={AVATAR_SIZE} />
        <Icon name="arrow-forward" size={24} color="muted" />
        <Avatar userId={balance.creditorId} size={AVATAR_SIZE} />
      </View>
      <AmountField control={control} name="amountKrw" label={t('settle.amount')} />
      <View role="radiogroup" style={styles.presets}>
        {Object.entries(presets).map(([name, presetKrw]) => (
          <Chip
            key={name}
            role="radio"
            label={t(`settle.${name}`)}
            isSelected={paidKrw === presetKrw}
            onPress={() => amountField.onChange(groupDigits(presetKrw))}
          />
        ))}
      </View>
      {paidKrw !== undefined && <Remainder balance={balance} paidKrw={paidKrw} />}
      <Text variant="caption" color="muted" isCentered>
        {t('settle.explanation')}
      </Text>
    </Sheet>
  );
}

/** Records a full or partial payment of the balance, which the partner can change meanwhile. */
export function SettleSheet({ onSettled, onClose }) {
  const { t } = useTranslation('ledger');
  const balance = useBalance();

  if (balance.amountKrw === 0) {
    return (
      <Sheet title={t('settle.action')} onClose={onClose}>
        <Notice icon="checkmark-circle" message={t('settle.alreadySettled')} />
      </Sheet>
    );
  }
  return (
    <SettleForm key={balance.debtorId} balance={balance} onSettled={onSettled} onClose={onClose} />
  );
}

const styles = StyleSheet.create({
  direction: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
