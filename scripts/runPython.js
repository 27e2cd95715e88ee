// Runs the server's Python, in the server's directory, with this script's arguments.
const { spawnSync } = require('node:child_process');

const { PYTHON_PATH, SERVER_DIRECTORY, requireServerPackages } = require('./serverEnvironment');

requireServerPackages();
const { status } = spawnSync(PYTHON_PATH, process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.exit(status ?? 1);
