import { addCalendarDays } from '../../utils/calendarDate.js';
import { buildSampleAnniversaries } from './sampleAnniversaries.js';
import { buildSampleLedger } from './sampleLedger.js';
import { buildSampleMissions } from './sampleMissions.js';
import { buildSamplePlaces } from './samplePlaces.js';
import { buildSampleSpins } from './sampleSpins.js';

export const SAMPLE_HISTORY_DAYS = 611;

/** Returns the sample couple's records by collection. Their dates are relative to `today`. */
export function buildSampleRecords({ today, memberIds }) {
  const couple = { today, memberIds, startDate: addCalendarDays(today, -SAMPLE_HISTORY_DAYS) };
  const places = buildSamplePlaces(couple);
  return {
    places,
    ...buildSampleLedger(couple, places),
    anniversaries: buildSampleAnniversaries(couple),
    missions: buildSampleMissions(couple, places),
    spins: buildSampleSpins(couple),
  };
}
