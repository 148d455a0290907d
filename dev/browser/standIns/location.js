// The preview is in Yeonnam-dong. To try another case, assign to window.previewLocation in the
// console; a null position never resolves, like a phone without a GPS fix.
window.previewLocation = {
  permissionStatus: 'undetermined',
  requestResult: 'granted',
  isServiceEnabled: true,
  position: { lat: 37.5635, lng: 126.9225, accuracyMeters: 12 },
  ...window.previewLocation,
};

export const location = {
  getPermissionStatus: async () => window.previewLocation.permissionStatus,

  async requestPermission() {
    window.previewLocation.permissionStatus = window.previewLocation.requestResult;
    return window.previewLocation.permissionStatus;
  },

  isServiceEnabled: async () => window.previewLocation.isServiceEnabled,
  getCurrentPosition: async () => window.previewLocation.position ?? new Promise(() => {}),
  getLastKnownPosition: async () => null,
  openSettings: async () => console.info('A phone opens its system settings here.'),
};
