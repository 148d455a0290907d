import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

export function createCrashReporter({ dsn, connectivity }) {
  let isOnline = true;
  connectivity.subscribe((value) => {
    isOnline = value;
  });

  Sentry.init({
    dsn,
    release: `${Constants.expoConfig.slug}@${Constants.expoConfig.version}`,
    sendDefaultPii: false,
    // Console and request breadcrumbs can contain coordinates and names.
    maxBreadcrumbs: 0,
    // The native SDK would otherwise report every launch, not only errors.
    enableAutoSessionTracking: false,
    // The native transport would otherwise keep offline events on disk.
    beforeSend: (event) => (isOnline ? event : null),
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
