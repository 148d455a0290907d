import { View } from 'react-native';
import { groupMissionsByState, listAdvancedMissions } from '../../domain/missions.js';
import { useMissions } from '../../hooks/useMissions.js';
import { useClaims, useRecord } from '../../hooks/useRecords.js';
import { MissionProgressRow } from './MissionProgressRow.js';

const MAX_ROW_COUNT = 2;

/** The most urgent missions that the visit `placeId` advanced; null when there are none. */
export function PlaceMissionProgress({ placeId }) {
  const visit = useRecord('places', placeId);
  const missions = useMissions();
  const claims = useClaims();
  const advancedMissions = visit ? listAdvancedMissions(missions, { visit, claims }) : [];

  if (advancedMissions.length === 0) {
    return null;
  }
  const { completed, active } = groupMissionsByState(advancedMissions);
  return (
    <View>
      {[...completed, ...active].slice(0, MAX_ROW_COUNT).map((mission) => (
        <MissionProgressRow key={mission.id} mission={mission} />
      ))}
    </View>
  );
}
