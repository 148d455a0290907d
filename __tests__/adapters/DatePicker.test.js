import '../support/mockDeviceModules.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { DatePicker } from '../../adapters/DatePicker.js';
import { AdaptersContext } from '../../contexts/AdaptersContext.js';

const toLocalMs = (localTime) => new Date(localTime).getTime();
const PICKED_MS = toLocalMs('2026-08-01T00:05');

async function renderPicker() {
  const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() };
  const crashReporter = { reportError: jest.fn() };
  const buildElement = () => (
    <AdaptersContext value={{ crashReporter }}>
      <DatePicker value="2026-08-10" maximumDate="2026-08-15" {...callbacks} />
    </AdaptersContext>
  );
  render(buildElement());
  await act(async () => screen.rerender(buildElement()));
  return { ...callbacks, ...crashReporter };
}

function defineIosTests() {
  test('the calendar shows value and allows the whole of maximumDate', async () => {
    await renderPicker();

    expect(screen.root.props).toMatchObject({
      date: toLocalMs('2026-08-10T00:00'),
      maximumDate: toLocalMs('2026-08-15T23:59:59.999'),
    });
  });

  test('a picked instant becomes its local calendar date', async () => {
    const { onChange } = await renderPicker();

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: PICKED_MS } });

    expect(onChange).toHaveBeenCalledWith('2026-08-01');
  });
}

function defineAndroidTests() {
  const openDialog = NativeModules.RNCDatePicker.open;

  beforeEach(() => {
    openDialog.mockReset().mockResolvedValue({ action: 'dismissedAction' });
  });

  test('the dialog opens once at value and allows the whole of maximumDate', async () => {
    await renderPicker();

    expect(openDialog.mock.calls).toMatchObject([
      [{ value: toLocalMs('2026-08-10T00:00'), maximumDate: toLocalMs('2026-08-15T23:59:59.999') }],
    ]);
  });

  test('a confirmed instant becomes its local calendar date', async () => {
    openDialog.mockResolvedValue({ action: 'dateSetAction', timestamp: PICKED_MS });

    const { onChange } = await renderPicker();

    expect(onChange).toHaveBeenCalledWith('2026-08-01');
  });

  test('cancelling the dialog calls onDismiss', async () => {
    const { onDismiss } = await renderPicker();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('a dialog that fails to open is reported and dismissed', async () => {
    const error = new Error('no activity is attached');
    openDialog.mockRejectedValue(error);

    const { onDismiss, reportError } = await renderPicker();

    expect(reportError).toHaveBeenCalledWith(error);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
}

describe(Platform.OS, Platform.select({ ios: defineIosTests, android: defineAndroidTests }));
