// `npm run dev`: the API with its mail sink, Metro and the browser preview.
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';

const PYTHON_PATH = '.venv/bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';
const { DEV_HOST = '127.0.0.1', METRO_PORT = '8081', PREVIEW_PORT = '5173' } = process.env;

function runPython(args, stdio) {
  return spawnSync(PYTHON_PATH, args, { cwd: 'server', stdio }).status === 0;
}

if (!runPython(['-c', 'import aiosmtpd, fastapi'], 'ignore')) {
  console.error(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  process.exit(1);
}
if (!runPython(['-m', 'dev', 'prepare'], 'inherit')) {
  process.exit(1);
}

console.log(`Preview: http://127.0.0.1:${PREVIEW_PORT}`);
console.log(`Metro: http://${DEV_HOST}:${METRO_PORT}`);

const { result } = concurrently(
  [
    { name: 'server', command: `${PYTHON_PATH} -m dev serve`, cwd: 'server' },
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${DEV_HOST} --port ${METRO_PORT}`,
    },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mts' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'magenta', 'green'] },
);
result.catch(() => process.exit(1));
