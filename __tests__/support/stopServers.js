const { once } = require('node:events');

module.exports = async function stopServers() {
  await Promise.all(
    global.serverProcesses.map(
      serverProcess => serverProcess.kill() && once(serverProcess, 'exit'),
    ),
  );
};
