import { useMemo } from 'react';
import { listSpinHistory } from '../../domain/roulette.js';
import { useRecords } from '../../hooks/useRecords.js';

/** Returns the couple's spins, newest first. */
export function useSpinHistory() {
  const spins = useRecords('spins');
  return useMemo(() => listSpinHistory(spins), [spins]);
}
