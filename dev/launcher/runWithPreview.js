// Usage: node dev/launcher/runWithPreview.js COMMAND [ARGUMENTS]
// Runs COMMAND against empty emulators and a production export of the browser preview. They use
// other ports than `npm run dev`, so both can run at once.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { HOST, PREVIEW_PORT, ROOT_DIRECTORY } from './environment.js';
import { findChromium } from './prerequisites.js';
import { runWithEmulators } from './runWithEmulators.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/browser/build');

const [command, ...commandArguments] = process.argv.slice(2);
const previewPort = PREVIEW_PORT + 10;

findChromium();
await runWithEmulators({ previewPort }, async ({ runCommand, emulatorsReady }) => {
  await runCommand('expo', [
    'export',
    '--platform=web',
    // Metro would otherwise use one worker on a machine with two cores.
    `--max-workers=${availableParallelism()}`,
    `--output-dir=${OUTPUT_DIRECTORY}`,
    'dev/browser',
  ]);
  await once(createServer(sirv(OUTPUT_DIRECTORY)).listen(previewPort, HOST), 'listening');
  await emulatorsReady;
  await runCommand(command, commandArguments);
});
