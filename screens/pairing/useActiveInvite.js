import { useSyncExternalStore } from 'react';
import { computeRemainingMinutes } from '../../domain/inviteCode.js';
import { useCouple } from '../../hooks/useCouple.js';

const TICK_INTERVAL_MS = 1000;

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the couple's `{ code, remainingMinutes }`, or null if it has no code or the code expired. */
export function useActiveInvite() {
  const { couple } = useCouple();
  const remainingMinutes = useSyncExternalStore(subscribeToClock, () =>
    couple?.inviteCode ? computeRemainingMinutes(couple.inviteExpiresAt, Date.now()) : 0,
  );
  return remainingMinutes > 0 ? { code: couple.inviteCode, remainingMinutes } : null;
}
