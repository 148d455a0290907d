import { addCalendarDays } from '../../utils/calendarDate.js';
import { buildSampleMetadata } from './sampleMetadata.js';

// Each saved spin names a dong in which the sample couple has a wish.
const SPINS = [
  { dongCode: '11110184', daysAgo: 2, saved: true },
  { dongCode: '50110253', daysAgo: 3, saved: false },
  { dongCode: '11200115', daysAgo: 12, saved: false },
  { dongCode: '46130250', daysAgo: 19, saved: true },
  { dongCode: '47940250', daysAgo: 33, saved: false },
  { dongCode: '43800320', daysAgo: 48, saved: true },
];

export function buildSampleSpins({ today, memberIds }) {
  return SPINS.map(({ dongCode, daysAgo, saved }, index) => {
    const userId = memberIds[(index + 1) % memberIds.length];
    const date = addCalendarDays(today, -daysAgo);
    const metadata = buildSampleMetadata({ id: `sample-spin-${index}`, date, userId });
    return { ...metadata, dongCode, saved, spunBy: userId, spunAt: metadata.createdAt };
  });
}
