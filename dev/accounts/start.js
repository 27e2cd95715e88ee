// Runs the mail sink and its inbox, and fills the sample account. With --memory it also runs the
// in-memory server in place of the real one.
import { createServer } from 'node:http';

import { createMemoryApi } from '../memoryServer/createMemoryApi';
import { createMemoryServer } from '../memoryServer/createMemoryServer';
import ports from '../ports';
import { createMailSink } from './mailSink';
import { fillSampleAccount, SAMPLE_EMAIL } from './sampleAccount';

const HOST = '127.0.0.1';
const codesByEmail = new Map();
let isSampleFilling = true;

function recordCode(email, code) {
  codesByEmail.set(email, code);
  if (!isSampleFilling || email !== SAMPLE_EMAIL) console.log(`Sign-in code for ${email}: ${code}`);
}

createMailSink(recordCode).listen(ports.mail, HOST);

// The inbox: the latest code of each address, for the dev panel and the browser tests.
createServer((request, response) => {
  response.writeHead(200, {
    'Content-Type': 'application/json',
    'Access-Control-Allow-Origin': `http://localhost:${ports.app}`,
  });
  response.end(JSON.stringify(Object.fromEntries(codesByEmail)));
}).listen(ports.inbox, HOST);

if (process.argv.includes('--memory')) {
  createMemoryServer(createMemoryApi({ onCode: recordCode })).listen(ports.api, HOST);
}

fillSampleAccount(`http://${HOST}:${ports.api}`, (email) => codesByEmail.get(email))
  .then(
    () => console.log(`Sample account: sign in as ${SAMPLE_EMAIL}; its code is printed here.`),
    (error) => console.error('The sample account was not filled:', error),
  )
  .finally(() => {
    isSampleFilling = false;
    codesByEmail.delete(SAMPLE_EMAIL);
  });
