import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from './ChoiceList.js';
import { MembershipButton } from './MembershipButton.js';
import { RecordsSheet } from './RecordsSheet.js';

const CHOICES = ['startFresh', 'bring'];

/** Asks whether a new partner may see the records of an earlier relationship. Neither is preselected. */
export function EarlierRecordsSheet({ onChoose, onClose }) {
  const { t } = useTranslation('pairing');
  const [choice, setChoice] = useState(null);

  return (
    <RecordsSheet
      title={t('earlierRecords.title')}
      subtitle={t('earlierRecords.message')}
      onClose={onClose}
      footer={
        <MembershipButton
          label={t('earlierRecords.submit')}
          disabled={choice === null}
          onPress={() => onChoose(choice)}
        />
      }
    >
      <ChoiceList
        textKey="earlierRecords"
        choices={CHOICES}
        selectedChoice={choice}
        onSelect={setChoice}
      />
    </RecordsSheet>
  );
}
