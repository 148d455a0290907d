import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getEmulatorSettings } from './emulatorSettings.js';

/** Calls `createFirebase(options)` and points its instances at the emulators of `previewPort`. */
export function connectEmulators(createFirebase, { host, previewPort }) {
  const { projectId, ports } = getEmulatorSettings(previewPort);
  const firebase = createFirebase({ projectId, apiKey: 'demo-api-key' });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
