import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Creates an SMTP server that delivers nothing, and calls `onCode(email, code)` for each message. */
export function createMailSink(onCode) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ text }) => {
        onCode(session.envelope.rcptTo[0].address, text.match(/\d{6}/)?.[0]);
        callback();
      }, callback);
    },
  });
  // A sender that disconnects abruptly must not end the process.
  server.on('error', (error) => {
    if (error.code !== 'ECONNRESET') throw error;
  });
  return server;
}
