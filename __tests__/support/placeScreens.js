import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp.js';

/** Lists the records of `collection` that `server` has received, in the order of their creation. */
export function listServerRecords(server, collection) {
  const paths = [...server.versions.keys()].filter((path) => path.includes(`/${collection}/`));
  return paths.map(server.getDocument);
}

export function listServerPlaces(server) {
  return listServerRecords(server, 'places');
}

/** Searches the open location picker and presses the first result that starts with `query`. */
export async function selectSearchResult(query) {
  const searchBox = screen.getByRole('searchbox');
  fireEvent(searchBox, 'focus');
  fireEvent.changeText(searchBox, query);
  await advanceTime();
  fireEvent.press(screen.getAllByRole('button', { name: new RegExp(`^${query}`) })[0]);
  await advanceTime();
}
