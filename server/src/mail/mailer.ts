import { createTransport } from 'nodemailer';
import { ApiError } from '@merchant-delivery/domain/errors';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 8000;

/** Without a mail server, the subject, which holds the code, goes to the console. */
export function mailerFor({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer {
  if (!SMTP_URL) return { send: async ({ to, subject }) => void process.stdout.write(`Mail to ${to}: ${subject}\n`) };

  // Given a URL, nodemailer takes its options from that URL alone.
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from: MAIL_FROM ?? `no-reply@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}` });
  return {
    async send(mail) {
      await transport.sendMail(mail).catch(({ code, responseCode }: { code?: string; responseCode?: number }) => {
        // The mail server's own words may quote the mail, so only its codes reach the log.
        const cause = new Error(`SMTP_URL failed with ${[code, responseCode].join(' ').trim()}`);
        throw Object.assign(new ApiError('unavailable', { message: 'The mail server did not take the sign-in code' }), { cause });
      });
    },
  };
}
