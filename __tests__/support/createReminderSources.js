/** Returns the `sources` of domain/reminders.js for a couple whose day 100 is 2026-04-10. */
export function createReminderSources(anniversaries, overrides) {
  return {
    startDate: '2026-01-01',
    anniversaries,
    remindsMilestones: false,
    remindsAnniversaries: true,
    ...overrides,
  };
}
