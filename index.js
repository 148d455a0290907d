import { registerRootComponent } from 'expo';
import { createCrashReporter } from './adapters/crashReporter.js';
import { deviceAdapters } from './adapters/deviceAdapters.js';
import { requireVariable } from './adapters/environment.js';
import { createFirebase } from './adapters/firebase.js';
import { createIdentityProvider } from './adapters/identityProvider.js';
import { App } from './App.js';

const adapters = {
  ...deviceAdapters,
  crashReporter: createCrashReporter({
    dsn: requireVariable('EXPO_PUBLIC_SENTRY_DSN'),
    connectivity: deviceAdapters.connectivity,
  }),
  firebase: createFirebase({
    apiKey: requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY'),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID'),
    projectId: requireVariable('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
  }),
  identityProvider: createIdentityProvider({
    webClientId: requireVariable('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID'),
    iosClientId: requireVariable('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID'),
  }),
};

registerRootComponent(() => <App adapters={adapters} />);
