// Creates the sample couple in the running emulators, unless an earlier run already has.
import { addCalendarDays, toCalendarDate } from '../../utils/calendarDate.js';
import { SAMPLE_LOGINS } from '../common/testLogins.js';
import { buildSampleRecords, SAMPLE_HISTORY_DAYS } from './buildSampleRecords.js';
import { adminAuth } from './emulatorAdmin.js';
import { seedCouple } from './seedCouple.js';

const memberIds = SAMPLE_LOGINS.map(({ id }) => id);
const { users } = await adminAuth.getUsers(
  memberIds.map((id) => ({ providerId: 'google.com', providerUid: id })),
);

if (users.length === 0) {
  const today = toCalendarDate(Date.now());
  await seedCouple({
    coupleId: 'sample-couple',
    logins: SAMPLE_LOGINS,
    startDate: addCalendarDays(today, -SAMPLE_HISTORY_DAYS),
    records: buildSampleRecords({ today, memberIds }),
  });
}
