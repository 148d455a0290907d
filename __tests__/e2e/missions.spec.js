import { toCalendarDate } from '../../utils/calendarDate.js';
import { formatCalendarDate } from '../../utils/dateFormat.js';
import { createSeededCouple, expect, test } from './support/fixtures.js';
import { addPlaceHere, addPlaceInDong } from './support/placeActions.js';

const MISSION_TITLE = '2 new dongs this month';

test('acceptance check 10: Mission', async ({ openPhone }) => {
  const { logins } = await createSeededCouple();
  const page = await openPhone(logins[0]);
  const claimCelebration = page.getByRole('dialog', { name: /is ours!/ });
  const missionCelebration = page.getByRole('dialog', { name: 'Mission complete!' });

  async function openMissions() {
    await page.getByRole('tab', { name: 'Together' }).click();
    await page.getByRole('button', { name: 'See all missions' }).click();
  }

  await openMissions();
  await page.getByRole('button', { name: MISSION_TITLE }).click();
  await page.getByRole('button', { name: 'Start mission' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await addPlaceHere(page, { name: 'Rooftop pour-over' });
  await expect(claimCelebration).toContainText('1 / 2');
  await claimCelebration.getByRole('button', { name: 'Done' }).click();
  await addPlaceInDong(page, { dongName: 'Mangwon-dong', name: 'Market stall' });
  await expect(claimCelebration).toContainText('2 / 2');
  await claimCelebration.getByRole('button', { name: 'Done' }).click();
  await missionCelebration.getByRole('button', { name: 'Hooray' }).click();

  await page.reload();
  await openMissions();
  const expectedDate = formatCalendarDate(toCalendarDate(Date.now()), 'full', 'en');
  await expect(page.getByRole('button', { name: MISSION_TITLE })).toContainText(
    `Completed ${expectedDate}`,
  );
  await expect(missionCelebration).toHaveCount(0);
});
