import { buildSampleMissions } from '../../../dev/sampleData/sampleMissions.js';
import { buildSamplePlaces } from '../../../dev/sampleData/samplePlaces.js';
import { evaluateMission } from '../../../domain/missions.js';
import { RECORD_SCHEMAS } from '../../../domain/recordSchemas.js';
import { COUPLE_ID, USER_ID } from '../../support/recordFactories.js';

test.each(['2027-01-01', '2027-03-01', '2027-08-31', '2028-02-29'])(
  'on %s the sample missions are valid and include every state',
  (today) => {
    const couple = { today, memberIds: [USER_ID] };
    const places = buildSamplePlaces(couple);

    const states = buildSampleMissions(couple, places)
      .map((mission) => RECORD_SCHEMAS.missions.parse({ ...mission, coupleId: COUPLE_ID }))
      .map((mission) => evaluateMission(mission, { places, today }).state);

    expect(new Set(states)).toEqual(new Set(['active', 'completed', 'expired']));
  },
);
