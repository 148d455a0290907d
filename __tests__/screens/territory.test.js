import { screen } from '@testing-library/react-native';
import { createPlace } from '../support/recordFactories.js';
import { pressControl, renderApp } from '../support/renderApp.js';
import { receivePartnerWrite } from '../support/screenActions.js';

async function renderTerritory(places) {
  const app = await renderApp({ records: { places } });
  await pressControl(/\/ 467/);
  return app;
}

test('backdating a visit moves its first-visit date and its bar', async () => {
  const place = createPlace();
  const { server } = await renderTerritory([place]);

  await receivePartnerWrite(server, 'places', { ...place, visitedAt: '2025-03-02' });

  expect(screen.getByText('Mapo-gu · first visit Mar 2, 2025')).toBeOnTheScreen();
  expect(screen.getByLabelText('March 2025: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('January 2026: 0')).toBeOnTheScreen();
});

test('a district leads to an unclaimed dong on the map', async () => {
  await renderTerritory([createPlace()]);

  await pressControl('Seoul districts', 'radio');
  await pressControl('Mapo-gu, 1 of 26 dongs');
  await pressControl('Ahyeon-dong');
  await pressControl('See it on the map');

  expect(screen.getByTestId('selected-area-11440101')).toBeOnTheScreen();
});

test('the shared image has the counts and no place', async () => {
  const { adapters } = await renderTerritory([createPlace()]);
  await pressControl('Share our territory');

  await pressControl('Share image');

  expect(adapters.sharing.shareViewImage).toHaveBeenCalledTimes(1);
  expect(screen.getByText('1 / 467')).toBeOnTheScreen();
  expect(screen.queryByText('Rooftop pour-over')).toBeNull();
});
