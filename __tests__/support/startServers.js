const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function waitUntilHealthy(serverProcess, apiUrl) {
  while (serverProcess.exitCode === null) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(100);
  }
  throw new Error(`test server exited with code=${serverProcess.exitCode}`);
}

async function startServer(workerId) {
  const apiPort = await findFreePort();
  const controlPort = await findFreePort();
  const serverProcess = spawn(
    '.venv/bin/python',
    ['-m', 'dev', 'serve', '--temporary', '--no-seed'],
    {
      cwd: 'server',
      env: { ...process.env, DEV_HOST: '127.0.0.1', API_PORT: apiPort, CONTROL_PORT: controlPort },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  process.env[`TEST_API_URL_${workerId}`] = apiUrl;
  process.env[`TEST_CONTROL_URL_${workerId}`] = `http://127.0.0.1:${controlPort}`;
  await waitUntilHealthy(serverProcess, apiUrl);
  return serverProcess;
}

module.exports = async function startServers({ maxWorkers }) {
  global.serverProcesses = await Promise.all(
    Array.from({ length: maxWorkers }, (_, index) => startServer(index + 1)),
  );
};
