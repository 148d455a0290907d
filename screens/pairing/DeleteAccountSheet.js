import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconRow } from '../../components/layout/IconRow.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { useCouple } from '../../hooks/useCouple.js';
import { MembershipButton } from './MembershipButton.js';
import { RecordsSheet } from './RecordsSheet.js';
import { useMembershipChange } from './useMembershipChange.js';

const EFFECT_TILES = {
  profile: { icon: 'person-remove', color: 'danger' },
  soloRecords: { icon: 'trash', color: 'danger' },
  sharedRecords: { icon: 'albums', color: 'link' },
};

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation('pairing');
  const { deleteAccount } = useAccount();
  const { partnerId } = useCouple();
  const effects = ['profile', partnerId ? 'sharedRecords' : 'soloRecords'];
  const { runChange, isRunning, failureReason } = useMembershipChange(deleteAccount);

  return (
    <RecordsSheet
      title={t('deleteAccount.title')}
      subtitle={t('deleteAccount.message')}
      onClose={onClose}
      footer={
        <MembershipButton
          variant="destructive"
          label={t('deleteAccount.submit')}
          isLoading={isRunning}
          failureReason={failureReason}
          onPress={runChange}
        />
      }
    >
      <View>
        {effects.map((effect) => (
          <IconRow
            key={effect}
            {...EFFECT_TILES[effect]}
            title={t(`deleteAccount.${effect}.title`)}
            subtitle={t(`deleteAccount.${effect}.description`)}
          />
        ))}
      </View>
    </RecordsSheet>
  );
}
