import { act, render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

/**
 * Calls `importEntry` and returns a function that renders the root component that it registered.
 * Call it outside a test, because transforming the whole app can exceed the test timeout.
 */
export function loadEntry(importEntry) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  importEntry();
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  return async function renderEntry() {
    jest.useFakeTimers();
    render(<RootComponent />);
    // The first step loads fonts and preferences, and the second restores the session.
    await act(() => jest.advanceTimersByTimeAsync(0));
    await act(() => jest.advanceTimersByTimeAsync(0));
  };
}
