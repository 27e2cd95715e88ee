// `npm run dev`: migrates the server's database, then runs the server, its stand-ins and Expo.
// With `-- --memory`, the in-memory server takes the real one's place and Python is not needed.
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const { concurrently } = require('concurrently');

const {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  requireServerPackages,
} = require('../scripts/serverEnvironment');
const ports = require('./ports');
const { importSampleReference } = require('./samples/importSampleReference');

const MAINTAINER_EMAIL = 'maintainer@example.com';
const isInMemory = process.argv.includes('--memory');
const appUrl = `http://localhost:${ports.app}`;
const serverUrl = `http://127.0.0.1:${ports.api}`;
const weatherUrl = `http://127.0.0.1:${ports.weather}`;

const env = {
  TIDEMARK_DATA_DIRECTORY: path.join(__dirname, 'data'),
  ...process.env,
  TIDEMARK_SECRET: 'development-secret-for-loopback-use-only',
  TIDEMARK_CORS_ORIGINS: JSON.stringify([appUrl]),
  TIDEMARK_MAINTAINER_EMAILS: JSON.stringify([MAINTAINER_EMAIL]),
  TIDEMARK_ADMIN_REQUIRES_HTTPS: 'false',
  TIDEMARK_SERVER_URL: serverUrl,
  TIDEMARK_SMTP_HOST: '127.0.0.1',
  TIDEMARK_SMTP_PORT: String(ports.mail),
  TIDEMARK_SMTP_SECURITY: 'none',
  TIDEMARK_CODE_REQUESTS_PER_CLIENT_PER_HOUR: '1000',
  TIDEMARK_INBOX_URL: `http://127.0.0.1:${ports.inbox}`,
  TIDEMARK_FORECAST_URL: weatherUrl,
  TIDEMARK_MARINE_URL: weatherUrl,
};

function runServerCommand(...commandArguments) {
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'tidemark', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  if (status === 0) return;
  console.error(
    `\nThe server command "${commandArguments[0]}" failed. If a module is missing, run:\n`,
  );
  console.error('  poetry -C server install\n');
  process.exit(1);
}

/** Prepares the real server's data, and returns the processes that run it. */
function prepareRealServer() {
  requireServerPackages();
  runServerCommand('migrate');
  importSampleReference(runServerCommand, env.TIDEMARK_DATA_DIRECTORY);
  console.log(`\nBack office  ${serverUrl}/admin (${MAINTAINER_EMAIL})`);
  return [
    {
      name: 'server',
      command: `"${PYTHON_PATH}" -m tidemark serve --port ${ports.api}`,
      cwd: SERVER_DIRECTORY,
      env,
    },
    { name: 'weather', command: 'tsx weather/start.js', cwd: __dirname, env },
  ];
}

const serverProcesses = isInMemory ? [] : prepareRealServer();
console.log(`API          ${serverUrl}\nApp preview  ${appUrl}\n`);

const { result } = concurrently(
  [
    ...serverProcesses,
    {
      name: 'mail',
      command: `tsx --conditions=import dev/accounts/start.js ${isInMemory ? '--memory' : ''}`,
      cwd: path.dirname(__dirname),
      env,
    },
    {
      name: 'app',
      command: `expo start --port ${ports.app} --offline`,
      cwd: __dirname,
      env,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
result.catch(() => process.exit(1));
