import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import which from 'which';
import { getEmulatorSettings } from '../common/emulatorSettings.js';
import { HOST } from './environment.js';

const MIN_JAVA_VERSION = 17;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function checkJava() {
  const { stderr = '' } = await execa('java', ['-version'], { reject: false });
  const majorVersion = Number(stderr.match(/version "(\d+)/)?.[1] ?? 0);
  if (majorVersion < MIN_JAVA_VERSION) {
    exitWithMessage(
      `Java ${MIN_JAVA_VERSION} or newer is not on PATH; the Firestore emulator needs it.`,
    );
  }
}

async function checkPort(port) {
  const server = createServer().listen(port, HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    exitWithMessage(
      `Port ${port} on ${HOST} is not available (${error.code}); free it, or set DURI_PORT.`,
    );
  }
  await once(server.close(), 'close');
}

/** Exits with one line that names the first missing program or busy port. */
export async function checkPrerequisites(previewPort) {
  if (!which.sync('firebase', { nothrow: true })) {
    exitWithMessage('The firebase command is not on PATH; run `npm install -g firebase-tools@14`.');
  }
  await checkJava();
  for (const port of [previewPort, ...Object.values(getEmulatorSettings(previewPort).ports)]) {
    await checkPort(port);
  }
}

export function findChromium() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return (
    executablePath ?? exitWithMessage('Chromium is not on PATH; install it, or set CHROMIUM_PATH.')
  );
}
