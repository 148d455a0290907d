import { registerRootComponent } from 'expo';
import { createCrashReporter } from './adapters/crashReporter.js';
import { deviceAdapters } from './adapters/deviceAdapters.js';
import { readServiceSettings } from './adapters/environment.js';
import { createFirebase } from './adapters/firebase.js';
import { createIdentityProvider } from './adapters/identityProvider.js';
import { App } from './App.js';

const settings = readServiceSettings();

const adapters = {
  ...deviceAdapters,
  crashReporter: createCrashReporter({
    dsn: settings.sentryDsn,
    connectivity: deviceAdapters.connectivity,
  }),
  firebase: createFirebase(settings.firebase),
  identityProvider: createIdentityProvider(settings.googleSignIn),
};

registerRootComponent(() => <App adapters={adapters} />);
