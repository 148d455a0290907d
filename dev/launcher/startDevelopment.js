// Usage: node dev/launcher/startDevelopment.js browser|phone
import { existsSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK_HOST } from '../common/emulatorSettings.js';
import { HOST, PREVIEW_PORT, ROOT_DIRECTORY } from './environment.js';
import { runWithEmulators } from './runWithEmulators.js';

const [entryName] = process.argv.slice(2);
const address = `http://${HOST}:${PREVIEW_PORT}`;
const expoArguments = [
  'start',
  `dev/${entryName}`,
  `--port=${PREVIEW_PORT}`,
  HOST === LOOPBACK_HOST ? '--localhost' : '--lan',
  ...(entryName === 'phone' ? ['--dev-client'] : []),
];

// Expo reads .env only beside the entry, and a development build needs the root's Maps key.
const settingsPath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(settingsPath)) {
  process.loadEnvFile(settingsPath);
}

await runWithEmulators(
  { previewPort: PREVIEW_PORT, dataDirectory: path.join(ROOT_DIRECTORY, '.emulator-data') },
  async ({ runCommand, emulatorsReady }) => {
    await emulatorsReady;
    await runCommand('node', ['dev/sampleData/seedSampleCouple.js']);
    const client = entryName === 'phone' ? 'your development build' : 'a browser';
    console.log(`\nOpen ${address} in ${client}. Ctrl-C stops everything.\n`);
    await runCommand('expo', expoArguments, { env: { REACT_NATIVE_PACKAGER_HOSTNAME: HOST } });
  },
);
