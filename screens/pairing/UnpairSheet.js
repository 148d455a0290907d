import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/base/Notice.js';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { useBalance } from '../../hooks/useBalance.js';
import { useMember } from '../../hooks/useCouple.js';
import { ChoiceList } from './ChoiceList.js';
import { MembershipButton } from './MembershipButton.js';
import { RecordsSheet } from './RecordsSheet.js';
import { useMembershipChange } from './useMembershipChange.js';

const CHOICES = ['keep', 'leave'];

export function UnpairSheet({ partnerId, onClose }) {
  const { t } = useTranslation('pairing');
  const { unpair } = useAccount();
  const { nickname } = useMember(partnerId);
  const balance = useBalance();
  const today = useToday();
  const showToast = useShowToast();
  const [choice, setChoice] = useState(null);

  const { runChange, isRunning, failureReason } = useMembershipChange(async () => {
    await unpair({ shouldKeepCopy: choice === 'keep', today });
    showToast({ message: t(`unpair.${choice}.done`) });
  });

  return (
    <RecordsSheet
      title={t('unpair.title', { name: nickname })}
      subtitle={t('unpair.message')}
      onClose={onClose}
      footer={
        <MembershipButton
          variant="destructive"
          label={t('unpair.submit')}
          disabled={choice === null}
          isLoading={isRunning}
          failureReason={failureReason}
          onPress={runChange}
        />
      }
    >
      {balance.amountKrw > 0 && (
        <Notice icon="wallet" message={t('unpair.openBalance', { balance: balance.sentence })} />
      )}
      <ChoiceList textKey="unpair" choices={CHOICES} selectedChoice={choice} onSelect={setChoice} />
    </RecordsSheet>
  );
}
