/**
 * Returns a notifications adapter of Jest mocks whose user grants permission when asked.
 * `listScheduled` returns what a phone would hold, and `pressNotification` simulates a tap.
 */
export function createFakeNotifications(initialStatus = 'undetermined') {
  const scheduledById = new Map();
  const subscribeToPresses = jest.fn(() => jest.fn());
  let status = initialStatus;

  return {
    listScheduled: () => [...scheduledById.values()],
    pressNotification: () => subscribeToPresses.mock.lastCall[0](),

    getPermissionStatus: jest.fn(async () => status),
    requestPermission: jest.fn(async () => {
      status = 'granted';
      return status;
    }),
    listScheduledIds: jest.fn(async () => [...scheduledById.keys()]),
    cancelNotification: jest.fn(async (id) => scheduledById.delete(id)),
    scheduleNotification: jest.fn(async (notification) =>
      scheduledById.set(notification.id, notification),
    ),
    subscribeToPresses,
    openSettings: jest.fn(async () => {}),
  };
}
