import { MAX_NOTE_LENGTH } from '../../constants/limits.js';
import { adminFirestore } from '../../dev/sampleData/emulatorAdmin.js';
import { buildRecordPath } from '../../domain/documentPaths.js';
import { createSeededCouple } from '../e2e/support/fixtures.js';
import { createPlace, createWish, LOCATIONS } from '../support/recordFactories.js';
import { createSampleCouple, test } from './fixtures.js';

const LONGEST_NAME = 'The little kissaten behind the station, up the narrow stairs';

/** Returns shorthands that find the controls of `page` by translation key. */
function bindControls(page, t) {
  const getControl = (key, role) => page.getByRole(role, { name: t(key), exact: true });
  return {
    pressControl: (key, role = 'button') => getControl(key, role).click(),
    enterText: (key, text) => getControl(key, 'textbox').fill(text),
    openRow: (hasText) => page.getByTestId('place-row').filter({ hasText }).first().click(),
    changePreviewLocation: (changes) =>
      page.evaluate((fields) => Object.assign(window.previewLocation, fields), changes),
  };
}

test('place lists and detail', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSampleCouple();
  const page = await openPhone(logins[0]);
  const { pressControl, openRow } = bindControls(page, t);

  await pressControl('tabs.Places', 'tab');
  await page.getByTestId('place-row').first().waitFor();
  await captureScreen(page, 'places-visited');
  await pressControl('places:filters.allGrades');
  await captureScreen(page, 'places-gradeFilter');
  await pressControl('actions.close');
  await pressControl('places:sort.title');
  await captureScreen(page, 'places-sort');
  await pressControl('actions.close');

  await openRow('Rooftop pour-over');
  await captureScreen(page, 'places-detail');
  await pressControl('directions.title');
  await captureScreen(page, 'places-directions');
  await pressControl('actions.close');
  await pressControl('actions.edit');
  await captureScreen(page, 'placeForm-edit');
  await pressControl('actions.close');
  await pressControl('places:detail.visitAgain');
  await captureScreen(page, 'placeForm-visitAgain');
  await pressControl('actions.close');
  await pressControl('places:move.action');
  await captureScreen(page, 'places-move');
  await pressControl('actions.cancel');
  await captureScreen(page, 'places-history');
  await pressControl('actions.back');

  await pressControl('places:segments.wishlist', 'tab');
  await captureScreen(page, 'places-wishlist');
  await pressControl('actions.search');
  await page.getByRole('searchbox').fill('Atlantis');
  await page.getByText(t('places:noMatch.title')).waitFor();
  await captureScreen(page, 'places-noMatch');
  await page.getByRole('searchbox').fill('Evett');
  await openRow('Evett');
  await captureScreen(page, 'places-wishDetail');
  await pressControl('places:detail.markVisited');
  await captureScreen(page, 'placeForm-markVisited');
});

test('the first place', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSeededCouple();
  const page = await openPhone(logins[0]);
  const { pressControl, enterText, openRow, changePreviewLocation } = bindControls(page, t);

  await pressControl('tabs.Places', 'tab');
  await page.getByText(t('places:empty.visited.message')).waitFor();
  await captureScreen(page, 'places-empty');

  await pressControl('places:empty.action');
  await enterText('placeForm:fields.name', 'Rooftop pour-over');
  await pressControl('categories.cafe', 'radio');
  await page.getByRole('radio', { name: t('grade', { grade: 'S' }) }).click();
  await page.getByRole('radio', { name: t('stars', { count: 4 }) }).click();
  await captureScreen(page, 'placeForm-add');
  await pressControl('places:statuses.wish', 'tab');
  await captureScreen(page, 'placeForm-wish');
  await pressControl('places:statuses.visited', 'tab');
  await page.context().setOffline(true);
  await pressControl('placeForm:saveAndAddAnother');
  await page.getByText(t('placeForm:nearby'), { exact: true }).waitFor();
  await captureScreen(page, 'placeForm-addAnother');
  await page.getByRole('button', { name: 'Rooftop pour-over' }).click();
  await captureScreen(page, 'placeForm-revisit');
  await pressControl('placeForm:save.add');
  await captureScreen(page, 'places-offline');
  await page.context().setOffline(false);

  await changePreviewLocation({ permissionStatus: 'blocked', requestResult: 'blocked' });
  await pressControl('tabs.addPlace');
  await captureScreen(page, 'placeForm-blocked');
  await pressControl('placeForm:save.add');
  await captureScreen(page, 'placeForm-errors');
  await changePreviewLocation({
    permissionStatus: 'granted',
    position: { ...LOCATIONS.mangwon, accuracyMeters: 3000 },
  });
  await pressControl('actions.retry');
  await captureScreen(page, 'placeForm-approximate');
  await pressControl('placeForm:location.checkPin.accessibilityLabel');
  await captureScreen(page, 'placeForm-pin');
  await page.getByRole('searchbox').fill('ming');
  await captureScreen(page, 'placeForm-search');
  await page.getByRole('button', { name: /^(Mingles|밍글스)/ }).click();
  await captureScreen(page, 'placeForm-michelin');
  await pressControl('placeForm:save.add');
  await pressControl('actions.done');

  await openRow(/Mingles|밍글스/);
  await pressControl('actions.delete');
  await captureScreen(page, 'places-delete');
  await pressControl('actions.delete');
  await captureScreen(page, 'places-undo');
});

test('a place abroad and a wish area', async ({ openPhone, captureScreen, t }) => {
  const places = [
    createPlace({ ...LOCATIONS.tokyo, name: LONGEST_NAME, grade: 'B' }),
    createWish({ ...LOCATIONS.haeundae, name: '우동', category: 'other', isWishArea: true }),
  ];
  const { logins } = await createSeededCouple({ buildRecords: () => ({ places }) });
  const page = await openPhone(logins[0]);
  const { pressControl, openRow } = bindControls(page, t);

  await pressControl('tabs.Places', 'tab');
  await openRow(LONGEST_NAME);
  await captureScreen(page, 'places-abroad');
  await pressControl('actions.back');
  await pressControl('places:segments.wishlist', 'tab');
  await openRow('우동');
  await pressControl('places:detail.markVisited');
  await captureScreen(page, 'placeForm-wishArea');
});

test('the longest texts, then a deletion by the partner', async ({
  openPhone,
  captureScreen,
  t,
}) => {
  const place = createPlace({
    ...LOCATIONS.cheongdam,
    name: LONGEST_NAME,
    note: 'We stayed until closing. '.repeat(20).slice(0, MAX_NOTE_LENGTH),
    michelinId: 'm097',
    stars: 5,
    grade: 'S',
  });
  const places = [
    place,
    { ...place, id: 'runner-up', venueId: 'runner-up', michelinId: 'm001', stars: 4 },
  ];
  const { coupleId, logins } = await createSeededCouple({ buildRecords: () => ({ places }) });
  const page = await openPhone(logins[0]);
  const { pressControl } = bindControls(page, t);

  await pressControl('tabs.Places', 'tab');
  await pressControl('places:segments.wishlist', 'tab');
  await page.getByText(t('places:empty.wish.message')).waitFor();
  await captureScreen(page, 'places-wishlistEmpty');
  await pressControl('places:segments.ourMichelin', 'tab');
  await captureScreen(page, 'michelin-ours-longest');
  await page.getByText(t('michelin:ours.numberOne')).click();
  await captureScreen(page, 'places-longest');

  await pressControl('actions.edit');
  await adminFirestore
    .doc(buildRecordPath(coupleId, 'places', place.id))
    .update({ deleted: true, updatedAt: Date.now(), syncedAt: new Date() });
  await page.getByText(t('placeForm:deletedMeanwhile')).waitFor();
  await captureScreen(page, 'placeForm-deleted');
  await pressControl('actions.close');
  await captureScreen(page, 'places-deleted');
});
