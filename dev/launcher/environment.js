import { fileURLToPath } from 'node:url';
import { readEmulatorAddress } from '../common/emulatorSettings.js';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const { host: HOST, previewPort: PREVIEW_PORT } = readEmulatorAddress(process.env);

/** Lets Expo and Firebase work without a network and keeps them from probing other hosts. */
export const OFFLINE_VARIABLES = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
};
