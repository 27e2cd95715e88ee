import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

// The Node build by name, since under Jest's phone presets axios has no adapter that does real HTTP.
import axios from 'axios/dist/node/axios.cjs';

import { createMailSink } from '../../dev/accounts/mailSink';

const HOST = '127.0.0.1';
// Relative to the working directory, because a bundled benchmark has no __dirname.
const SERVER_DIRECTORY = path.resolve('server');
const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python',
);

export const MAINTAINER_EMAIL = 'maintainer@example.com';

/** The axios adapter that makes real HTTP requests. */
export const sendHttpRequest = axios.getAdapter('http');

/** Listens on a free loopback port, and returns it. */
export async function listenOnFreePort(server) {
  const listener = server.listen(0, HOST);
  await once(listener, 'listening');
  return listener.address().port;
}

async function findFreePort() {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await new Promise((resolve) => server.close(resolve));
  return port;
}

function waitUntilListening(child) {
  return new Promise((resolve, reject) => {
    let output = '';
    child.stderr.on('data', (chunk) => {
      output = (output + chunk).slice(-4000);
      if (output.includes('Uvicorn running')) resolve();
    });
    child.on('exit', () => reject(new Error(`The server exited:\n${output}`)));
  });
}

/** Runs the Python server on loopback with an empty data directory and its own mail sink. */
export async function startRealServer() {
  const codesByEmail = new Map();
  const mailSink = createMailSink((email, code) => codesByEmail.set(email, code));
  const directory = await mkdtemp(path.join(tmpdir(), 'tidemark-server-'));
  const options = {
    // Not the server directory, so that a developer's .env file is not read.
    cwd: directory,
    env: {
      PATH: process.env.PATH,
      PYTHONPATH: SERVER_DIRECTORY,
      TIDEMARK_SECRET: randomUUID(),
      TIDEMARK_SMTP_HOST: HOST,
      TIDEMARK_SMTP_PORT: String(await listenOnFreePort(mailSink)),
      TIDEMARK_SMTP_SECURITY: 'none',
      TIDEMARK_MAINTAINER_EMAILS: JSON.stringify([MAINTAINER_EMAIL]),
      TIDEMARK_CODE_REQUESTS_PER_CLIENT_PER_HOUR: '100000',
    },
  };
  const runCommand = (...commandArguments) =>
    promisify(execFile)(PYTHON_PATH, ['-m', 'tidemark', ...commandArguments], options);

  await runCommand('migrate');
  const port = await findFreePort();
  const child = spawn(PYTHON_PATH, ['-m', 'tidemark', 'serve', '--port', String(port)], options);
  const exit = once(child, 'exit');
  await waitUntilListening(child);

  return {
    serverUrl: `http://${HOST}:${port}`,
    sendRequest: sendHttpRequest,
    getCode: (email) => codesByEmail.get(email),
    runCommand,

    async createBackup() {
      const backupDirectory = randomUUID();
      await runCommand('backup', backupDirectory);
      return backupDirectory;
    },
    restoreBackup: (backupDirectory) => runCommand('restore', backupDirectory, '--yes'),

    async stop() {
      child.kill('SIGKILL');
      await exit;
      await new Promise((resolve) => mailSink.close(resolve));
      await rm(directory, { recursive: true });
    },
  };
}
