import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { deviceAdapters } from '../../adapters/deviceAdapters.js';
import { createFirebase } from '../../adapters/firebase.js';
import { App } from '../../App.js';
import { connectEmulators } from '../common/connectEmulators.js';
import { consoleCrashReporter } from '../common/consoleCrashReporter.js';
import { testIdentityProvider, TestLoginChooser } from '../common/TestLoginChooser.js';

// The emulators run on the machine that serves this bundle.
const [host, port] = Constants.expoConfig.hostUri.split(':');

const adapters = {
  ...deviceAdapters,
  crashReporter: consoleCrashReporter,
  firebase: connectEmulators(createFirebase, { host, previewPort: Number(port) }),
  identityProvider: testIdentityProvider,
};

registerRootComponent(() => (
  <>
    <App adapters={adapters} />
    <TestLoginChooser />
  </>
));
