import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { KeyboardAwareScrollView } from '../../components/layout/KeyboardAwareScrollView.js';

function createElementAt(top, height) {
  return { getBoundingClientRect: () => ({ top, height, bottom: top + height }) };
}

test.each([
  ['scrolls to a covered input', { inputTop: 400, isDescendant: true }, [[{ y: 230 }]]],
  ['does not scroll to a visible input', { inputTop: 120, isDescendant: true }, []],
  ['does not scroll to the input of another view', { inputTop: 400, isDescendant: false }, []],
])('opening the keyboard %s', (_title, { inputTop, isDescendant }, expectedCalls) => {
  const ref = createRef();
  render(<KeyboardAwareScrollView ref={ref} />);
  const scrollView = Object.assign(ref.current, createElementAt(100, 200), {
    getInnerViewRef: () => ({ ...createElementAt(50, 900), contains: () => isDescendant }),
    scrollTo: jest.fn(),
  });
  TextInput.State.currentlyFocusedInput = () => createElementAt(inputTop, 48);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(scrollView.scrollTo.mock.calls).toEqual(expectedCalls);
});
