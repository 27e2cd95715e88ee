const { existsSync } = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python',
);

/** Exits with the install command if the server's virtual environment does not exist. */
function requireServerPackages() {
  if (existsSync(PYTHON_PATH)) return;
  console.error("The server's packages are not installed. Run this once, then try again:\n");
  console.error('  poetry -C server install\n');
  process.exit(1);
}

module.exports = { PYTHON_PATH, SERVER_DIRECTORY, requireServerPackages };
