import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { smtpMailer } from '../../server/src/adapters/smtpMailer';
import type { Mail, Mailer } from '../../server/src/features/mail/mailer';

export interface SmtpStandIn {
  url: string;
  /** The real adapter, pointed at this server. */
  mailer: Mailer;
  received: Mail[];
  /** Addresses that it answers with "no such mailbox". */
  refused: Set<string>;
  goDown(): Promise<void>;
  comeBack(): Promise<void>;
  close(): Promise<void>;
}

export function printMail({ to, text }: Mail): void {
  console.log(`\nMail to ${to}\n${text.trim().replace(/^/gm, '  │ ')}\n`);
}

async function listen(port: number, refused: Set<string>, onMail: (mail: Mail) => void): Promise<SMTPServer> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) =>
      done(refused.has(address) ? new Error(`No such mailbox: ${address}`) : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream, { skipTextToHtml: true }).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text, html: html || '' });
        done();
      }, done);
    },
  });
  // A client that hangs up is no fault of this server's.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return smtp;
}

/** A real SMTP server on a free loopback port, which keeps what it receives and passes nothing on. */
export async function startSmtpStandIn(onMail?: (mail: Mail) => void): Promise<SmtpStandIn> {
  const received: Mail[] = [];
  const refused = new Set<string>();
  const keep = (mail: Mail): void => {
    received.push(mail);
    onMail?.(mail);
  };
  let smtp = await listen(0, refused, keep);
  const { port } = smtp.server.address() as AddressInfo;
  const url = `smtp://127.0.0.1:${port}`;
  const mailer = smtpMailer({ SMTP_URL: url, MAIL_FROM: 'Tierwalk <audits@tierwalk.test>' });
  const goDown = (): Promise<void> => new Promise((resolve) => smtp.close(resolve));

  return {
    url,
    mailer,
    received,
    refused,
    goDown,
    async comeBack() {
      smtp = await listen(port, refused, keep);
    },
    close() {
      mailer.close();
      return goDown();
    },
  };
}
