// The Admin SDK, connected to the emulators that belong to DURI_PORT. It bypasses the rules.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getEmulatorSettings, readEmulatorAddress } from '../common/emulatorSettings.js';

const { host, previewPort } = readEmulatorAddress(process.env);
const { projectId, ports } = getEmulatorSettings(previewPort);

process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId }, 'emulator-admin');

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
