import '../support/mockDeviceModules.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { loadEntry } from '../support/loadEntry.js';

const renderEntry = loadEntry(() => require('../../dev/phone/index.js'));

test('dev/phone/index.js signs in with the test login chooser', async () => {
  await renderEntry();

  fireEvent.press(screen.getByRole('button', { name: 'Sign in with Google' }));

  expect(screen.getByText('Choose a test login')).toBeOnTheScreen();
});
