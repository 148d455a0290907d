import { useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App.js';
import { connectEmulators } from '../common/connectEmulators.js';
import { consoleCrashReporter } from '../common/consoleCrashReporter.js';
import { testIdentityProvider, TestLoginChooser } from '../common/TestLoginChooser.js';
import { MapView } from './map/MapView.js';
import { Marker, Polygon } from './map/overlays.js';
import { appearance } from './standIns/appearance.js';
import { connectivity } from './standIns/connectivity.js';
import { DatePicker } from './standIns/DatePicker.js';
import { createFirebase } from './standIns/firebase.js';
import { location } from './standIns/location.js';
import { notifications } from './standIns/notifications.js';
import { sharing } from './standIns/sharing.js';
import { storage } from './standIns/storage.js';

const PHONE_INSETS = { top: 50, right: 0, bottom: 26, left: 0 };

// A covered screen is otherwise `display: none`, where FlashList mounts every one of its rows.
const STACK_OPTIONS = { presentation: 'transparentModal' };

function PhoneInsetsProvider({ children }) {
  return <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>;
}

function createAdapters() {
  const { hostname, port } = window.location;
  return {
    appearance,
    connectivity,
    crashReporter: consoleCrashReporter,
    DatePicker,
    firebase: connectEmulators(createFirebase, { host: hostname, previewPort: Number(port) }),
    identityProvider: testIdentityProvider,
    location,
    maps: { MapView, Marker, Polygon, isAvailable: true },
    notifications,
    sharing,
    storage,
  };
}

export function PreviewApp() {
  const [adapters] = useState(createAdapters);
  return (
    <>
      <App adapters={adapters} InsetsProvider={PhoneInsetsProvider} stackOptions={STACK_OPTIONS} />
      {/* An end-to-end test sets window.testLogins, so that it has accounts of its own. */}
      <TestLoginChooser logins={window.testLogins} />
    </>
  );
}
