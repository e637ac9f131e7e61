// `npm run bundle`: builds each platform's release bundle and compiles it with Hermes. Needs no SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { resolve, sep } from 'node:path';

const OUTPUT_DIRECTORY = 'build';
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter(source => resolve(source).startsWith(resolve('dev') + sep));
  if (devSources.length > 0) {
    throw new Error(`${platform} bundle contains development code: ${devSources.join(', ')}`);
  }

  execFileSync(HERMES_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of bytecode`);
}
