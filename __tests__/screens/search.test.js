import { screen } from '@testing-library/react-native';
import { BUNDLED_SOURCE } from '../../domain/search/searchSources.js';
import { createPlace, LOCATIONS } from '../support/recordFactories.js';
import { enterText, pressControl, renderApp } from '../support/renderApp.js';

const SEARCH_LABEL = 'Place, station or dong';
const FAILURE_MESSAGE = 'Search unavailable, drop a pin instead';

async function searchMap(query, places = []) {
  const app = await renderApp({ records: { places } });
  await pressControl(SEARCH_LABEL);
  await enterText(SEARCH_LABEL, query);
  return app;
}

test('a blank query explains what can be searched', async () => {
  await searchMap(' ');

  expect(screen.getByText('Where to?')).toBeOnTheScreen();
});

test('same-named dongs show their districts', async () => {
  await searchMap('신사동');

  expect(screen.getByText('Gangnam-gu, Seoul')).toBeOnTheScreen();
  expect(screen.getByText('Eunpyeong-gu, Seoul')).toBeOnTheScreen();
});

test('a place outside Korea is labelled as abroad', async () => {
  await searchMap('rooftop', [createPlace(LOCATIONS.tokyo)]);

  expect(screen.getByRole('button', { name: /Rooftop pour-over/ })).toHaveTextContent(/Abroad/);
});

test('a query without results is not shown as a failure', async () => {
  await searchMap('zzzzzz');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('a failed search is reported and offers a pin', async () => {
  const error = new RangeError('the key table is unreadable');
  jest.spyOn(BUNDLED_SOURCE, 'getTable').mockImplementationOnce(() => {
    throw error;
  });

  const { adapters } = await searchMap('연남');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Drop a pin' })).toBeEnabled();
  expect(adapters.crashReporter.reportError).toHaveBeenCalledWith(error);
});
