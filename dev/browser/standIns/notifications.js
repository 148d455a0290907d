// Nothing is displayed. window.previewNotifications shows what a phone would have scheduled, and
// `dispatchEvent(new Event('notificationpress'))` in the console taps a notification.
window.previewNotifications = {
  permissionStatus: 'undetermined',
  requestResult: 'granted',
  scheduled: new Map(),
  ...window.previewNotifications,
};

export const notifications = {
  getPermissionStatus: async () => window.previewNotifications.permissionStatus,

  async requestPermission() {
    window.previewNotifications.permissionStatus = window.previewNotifications.requestResult;
    return window.previewNotifications.permissionStatus;
  },

  listScheduledIds: async () => [...window.previewNotifications.scheduled.keys()],
  cancelNotification: async (id) => window.previewNotifications.scheduled.delete(id),
  scheduleNotification: async (notification) =>
    window.previewNotifications.scheduled.set(notification.id, notification),

  subscribeToPresses(onPress) {
    window.addEventListener('notificationpress', onPress);
    return () => window.removeEventListener('notificationpress', onPress);
  },

  openSettings: async () => console.info('A phone opens its system settings here.'),
};
