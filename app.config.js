const APPLICATION_ID = 'app.duri';

export default {
  name: 'Duri',
  slug: 'duri',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
};
