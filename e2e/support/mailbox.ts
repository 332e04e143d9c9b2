import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from '../../server/test/wait';

/** A mail server on loopback. */
export async function openMailbox() {
  const texts = new Map<string, string>();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      texts.set(envelope.rcptTo[0].address, (await simpleParser(stream)).text);
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    codeFor: (email: string) => eventually(() => /\d{6}/.exec(texts.get(email) ?? '')?.[0], `a code for ${email}`),
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
