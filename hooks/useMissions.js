import { useMemo } from 'react';
import { useToday } from '../contexts/TodayContext.js';
import { evaluateMission } from '../domain/missions.js';
import { useClaims, useRecords } from './useRecords.js';

/** Returns the `{ places, claims, today }` that the functions of domain/missions.js take. */
export function useMissionInputs() {
  const places = useRecords('places');
  const claims = useClaims();
  const today = useToday();
  return useMemo(() => ({ places, claims, today }), [places, claims, today]);
}

/** Returns the couple's missions with their `state`, `completedAt` and `progress` up to `target`. */
export function useMissions() {
  const missions = useRecords('missions');
  const inputs = useMissionInputs();
  return useMemo(
    () =>
      missions.map((mission) => {
        const evaluation = evaluateMission(mission, inputs);
        return {
          ...mission,
          ...evaluation,
          progress: Math.min(evaluation.progress, mission.target),
        };
      }),
    [missions, inputs],
  );
}
