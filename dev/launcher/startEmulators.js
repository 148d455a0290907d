import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { mapValues, once } from 'es-toolkit';
import { execa } from 'execa';
import deploymentConfig from '../../firebase.json' with { type: 'json' };
import { getEmulatorSettings } from '../common/emulatorSettings.js';
import { HOST, OFFLINE_VARIABLES, ROOT_DIRECTORY } from './environment.js';

const READY_MESSAGE = 'All emulators ready';

/** The CLI resolves rules and functions relative to its configuration, so that is in the root. */
function writeEmulatorConfig(previewPort) {
  const { firestoreWebsocket, ...ports } = getEmulatorSettings(previewPort).ports;
  const emulators = {
    ...mapValues(ports, (port) => ({ host: HOST, port })),
    ui: { enabled: false },
  };
  emulators.firestore.websocketPort = firestoreWebsocket;
  const configPath = path.join(ROOT_DIRECTORY, `.firebase-${previewPort}.json`);
  writeFileSync(configPath, JSON.stringify({ ...deploymentConfig, emulators }));
  return configPath;
}

/**
 * Starts the Auth, Firestore and Functions emulators, which keep their data in `dataDirectory` if
 * it is given. `ready` resolves once they listen, `failure` rejects if they exit, and `stop()` ends them.
 */
export function startEmulators({ previewPort, dataDirectory }) {
  const commandArguments = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${getEmulatorSettings(previewPort).projectId}`,
    `--config=${writeEmulatorConfig(previewPort)}`,
  ];
  if (dataDirectory) {
    mkdirSync(dataDirectory, { recursive: true });
    commandArguments.push(`--import=${dataDirectory}`, '--export-on-exit');
  }

  const logPath = path.join(ROOT_DIRECTORY, `emulators-${previewPort}.log`);
  const subprocess = execa('firebase', commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: OFFLINE_VARIABLES,
    stdout: ['pipe', { file: logPath }],
    buffer: false,
    reject: false,
    // A second SIGINT makes the CLI skip its cleanup, so Ctrl-C must not reach it directly.
    detached: true,
  });
  subprocess.stderr.resume();

  const ready = new Promise((resolve) => {
    subprocess.stdout.on('data', (chunk) => String(chunk).includes(READY_MESSAGE) && resolve());
  });

  const failure = subprocess.then(() => {
    throw new Error(`The emulators exited; see ${logPath}.`);
  });

  const stop = once(async () => {
    subprocess.kill('SIGINT');
    await subprocess;
  });

  return { ready, failure, stop };
}
