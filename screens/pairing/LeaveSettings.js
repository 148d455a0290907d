import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { IconRow } from '../../components/layout/IconRow.js';
import { useCouple } from '../../hooks/useCouple.js';
import { DeleteAccountSheet } from './DeleteAccountSheet.js';
import { UnpairSheet } from './UnpairSheet.js';

/** The last card of Settings: Unpair and Delete account. */
export function LeaveSettings() {
  const { t } = useTranslation('pairing');
  const { partnerId } = useCouple();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Card hasRows>
      {partnerId && (
        <IconRow
          icon="heart-dislike"
          color="danger"
          title={t('unpair.row')}
          titleColor="danger"
          onPress={() => setOpenSheet('unpair')}
        />
      )}
      <IconRow
        icon="trash"
        color="danger"
        title={t('deleteAccount.row')}
        titleColor="danger"
        onPress={() => setOpenSheet('deleteAccount')}
      />
      {openSheet === 'unpair' && partnerId && (
        <UnpairSheet partnerId={partnerId} onClose={closeSheet} />
      )}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Card>
  );
}
