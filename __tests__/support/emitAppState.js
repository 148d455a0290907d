import { AppState } from 'react-native';

/** Calls the listeners that are still subscribed to the Jest preset's AppState mock. */
export function emitAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  calls
    .filter(
      ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .forEach(([, listener]) => listener(appState));
}
