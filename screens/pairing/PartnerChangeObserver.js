import { useEffect, useEffectEvent } from 'react';
import { useShowDialog } from '../../contexts/OverlayContext.js';
import { usePreference } from '../../contexts/PreferencesContext.js';
import { useCouple } from '../../hooks/useCouple.js';
import { PairedDialog, PartnerLeftDialog } from './PartnerDialogs.js';

/**
 * Announces that a partner joined or left the user's couple. The membership that the user last saw
 * is stored, so a change made while the app was closed is announced too.
 */
export function PartnerChangeObserver() {
  const { userId, partnerId, couple } = useCouple();
  const [seenMembership, setSeenMembership] = usePreference('seenMembership');
  const showDialog = useShowDialog();

  const announceChange = useEffectEvent(() => {
    const isSameCouple = seenMembership?.userId === userId && seenMembership.coupleId === couple.id;
    if (isSameCouple && seenMembership.partnerId !== partnerId) {
      showDialog(partnerId ? PairedDialog : PartnerLeftDialog);
    }
    setSeenMembership({ userId, coupleId: couple.id, partnerId });
  });

  useEffect(() => {
    announceChange();
  }, [partnerId]);

  return null;
}
