import { useEffect, useEffectEvent } from 'react';
import { useShowDialog } from '../../contexts/OverlayContext.js';
import { usePreference } from '../../contexts/PreferencesContext.js';
import { useAccountState } from '../../contexts/SessionContext.js';
import { useCouple } from '../../hooks/useCouple.js';
import { selectUser } from '../../services/account/selectors.js';
import { PairedDialog, PartnerLeftDialog } from './PartnerDialogs.js';

function useSetRemindersEnabled() {
  const [, setRemindsMilestones] = usePreference('remindsMilestones');
  const [, setRemindsAnniversaries] = usePreference('remindsAnniversaries');

  return function setRemindersEnabled(isEnabled) {
    setRemindsMilestones(isEnabled);
    setRemindsAnniversaries(isEnabled);
  };
}

/**
 * Announces a new partner, or that the partner left, and turns reminders on or off. The membership
 * that this phone last showed is stored, so a change made while the app was closed counts too.
 */
export function PartnerChangeObserver() {
  const { userId, partnerId, couple } = useCouple();
  const [seenMembership, setSeenMembership] = usePreference('seenMembership');
  const showDialog = useShowDialog();
  const setRemindersEnabled = useSetRemindersEnabled();
  const coupleId = couple?.id ?? null;
  // The dialog names the partner, whose profile arrives after their membership.
  const isAwaitingProfile = useAccountState(
    (state) => partnerId !== null && !selectUser(state, partnerId),
  );

  const announceChange = useEffectEvent(() => {
    setSeenMembership({ userId, coupleId, partnerId });
    if (seenMembership?.userId !== userId || seenMembership.partnerId === partnerId) {
      return;
    }
    // The records of an ended relationship can stay, but its dates must not notify anyone.
    setRemindersEnabled(partnerId !== null);
    if (partnerId) {
      showDialog(PairedDialog);
    } else if (seenMembership.coupleId === coupleId) {
      // A different coupleId would mean that this user left, not the partner.
      showDialog(PartnerLeftDialog);
    }
  });

  useEffect(() => {
    if (!isAwaitingProfile) {
      announceChange();
    }
  }, [coupleId, partnerId, isAwaitingProfile]);

  return null;
}
