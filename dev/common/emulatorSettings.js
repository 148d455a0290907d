export const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_PREVIEW_PORT = 8081;

const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'firestoreWebsocket',
];

/**
 * Returns the project id and the emulator ports that belong to `previewPort`. The emulators take the
 * ports after it, so a dev entry finds them from its own address, and two checkouts can run at once.
 */
export function getEmulatorSettings(previewPort) {
  return {
    projectId: `demo-duri-${previewPort}`,
    ports: Object.fromEntries(EMULATOR_NAMES.map((name, index) => [name, previewPort + index + 1])),
  };
}

/** Returns the `{ host, previewPort }` that the environment `variables` select. */
export function readEmulatorAddress(variables) {
  return {
    host: variables.DURI_HOST ?? LOOPBACK_HOST,
    previewPort: Number(variables.DURI_PORT ?? DEFAULT_PREVIEW_PORT),
  };
}
