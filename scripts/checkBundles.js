// Fails if a production bundle in build/release contains development code. Run it after
// `expo export --source-maps --output-dir build/release`.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/release';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|__tests__|benchmarks|scripts)\/|react-native-web\//;
const DEVELOPMENT_STRINGS = ['demo-duri', 'demo-api-key', 'test login', 'previewLocation'];

function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((name) => !name.endsWith('.map')),
  );
  const bundle = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  const findings = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text)),
  ];
  if (findings.length > 0) {
    throw new Error(`the ${platform} bundle contains development code: ${findings.join(', ')}`);
  }
  console.log(
    `${platform}: ${sources.length} modules, ${bundle.length} bytes, no development code`,
  );
}

PLATFORMS.forEach(checkBundle);
