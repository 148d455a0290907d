import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { ListRow } from '../../components/layout/ListRow.js';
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
        <ListRow
          leading={<IconTile icon="heart-dislike" color="danger" size={40} />}
          title={t('unpair.row')}
          titleColor="danger"
          hasChevron
          onPress={() => setOpenSheet('unpair')}
        />
      )}
      <ListRow
        leading={<IconTile icon="trash" color="danger" size={40} />}
        title={t('deleteAccount.row')}
        titleColor="danger"
        hasChevron
        onPress={() => setOpenSheet('deleteAccount')}
      />
      {openSheet === 'unpair' && partnerId && (
        <UnpairSheet partnerId={partnerId} onClose={closeSheet} />
      )}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Card>
  );
}
