import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createBackend } from '../../api/createBackend.js';
import { App } from '../../App.js';
import { createFakeServer } from './createFakeServer.js';
import { createTestAdapters } from './createTestAdapters.js';
import { seedFakeCouple, USER } from './seedFakeCouple.js';

jest.mock('../../api/createBackend.js', () => ({ createBackend: jest.fn() }));

export const TODAY = '2026-01-15';

// Longer than the interval in which Touchable ignores a second tap.
const INTERACTION_DURATION_MS = 500;

/** Advances the fake clock and lets the promises and renders that it releases finish. */
export function advanceTime(durationMs = INTERACTION_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the DateField labelled `label` and picks `calendarDate`. */
export async function pickDate(label, calendarDate) {
  await pressControl(new RegExp(`^${label}:`));
  fireEvent(screen.getByTestId('date-picker'), 'change', calendarDate);
  await advanceTime();
}

/**
 * Renders the whole app at noon of TODAY under fake timers, with the real store and sync code on a
 * fake server. `members`, `couple` and `records` seed it; `members: []` seeds no couple, and
 * `user: null` starts signed out. `backend` adds or replaces backend methods.
 */
export async function renderApp({
  user = USER,
  now = new Date(`${TODAY}T12:00`),
  adapters = createTestAdapters(),
  backend: backendOverrides,
  ...seed
} = {}) {
  jest.useFakeTimers({ now });
  const server = createFakeServer();
  if (seed.members?.length !== 0) {
    seedFakeCouple(server, seed);
  }
  const backend = { ...server.createBackend(user), ...backendOverrides };
  createBackend.mockReturnValue(backend);

  render(<App adapters={adapters} />);
  // The first step loads fonts and preferences, and the second opens the account.
  await advanceTime();
  await advanceTime();
  return { adapters, backend, server };
}
