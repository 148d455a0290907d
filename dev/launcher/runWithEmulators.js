import { execa } from 'execa';
import { OFFLINE_VARIABLES, ROOT_DIRECTORY } from './environment.js';
import { checkPrerequisites } from './prerequisites.js';
import { startEmulators } from './startEmulators.js';

/**
 * Starts the emulators, runs `task({ runCommand, emulatorsReady })`, and stops every process when
 * the task ends, the emulators exit or the user presses Ctrl-C. Sets the exit code on failure.
 */
export async function runWithEmulators({ previewPort, dataDirectory }, task) {
  await checkPrerequisites(previewPort);
  console.log('Starting the Firebase emulators…');

  const controller = new AbortController();
  const emulators = startEmulators({ previewPort, dataDirectory });
  const runCommand = execa({
    cwd: ROOT_DIRECTORY,
    env: { ...OFFLINE_VARIABLES, DURI_PORT: String(previewPort) },
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    cancelSignal: controller.signal,
  });

  let isInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      isInterrupted = true;
      controller.abort();
      emulators.stop();
    });
  }

  try {
    await Promise.race([task({ runCommand, emulatorsReady: emulators.ready }), emulators.failure]);
  } catch (error) {
    process.exitCode = isInterrupted ? 130 : 1;
    console.error(isInterrupted ? '\nStopping…' : (error.shortMessage ?? error.message));
  }
  controller.abort();
  await emulators.stop();
  process.exit();
}
