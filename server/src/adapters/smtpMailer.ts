import { createTransport, type NodemailerError, type SMTPPoolOptions } from 'nodemailer';
import { type Mailer, MailRefused } from '../features/mail/mailer';
import { isLoopbackHost } from '../runtime/settings';

const CONNECT_LIMIT = 10_000;
const SILENCE_LIMIT = 30_000;

/** Mail leaves this machine only over TLS: from the start with `smtps:`, or else after STARTTLS. */
export function connectionOptions(smtpUrl: string): SMTPPoolOptions {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/[[\]]/g, '');
  const secure = protocol === 'smtps:' || port === '465';
  const isLocal = isLoopbackHost(hostname);
  return {
    host,
    port: Number(port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
  };
}

function rethrow(error: NodemailerError): never {
  const { code, command, responseCode } = error;
  const aboutThisMail = code === 'EMESSAGE' || (code === 'EENVELOPE' && command !== 'MAIL FROM');
  // The server's own words usually quote the address.
  throw aboutThisMail ? new MailRefused(`The mail server refused a mail (${responseCode ?? code}).`) : error;
}

export function smtpMailer(settings: { SMTP_URL: string; MAIL_FROM: string }): Mailer & { close(): void } {
  const transport = createTransport({
    ...connectionOptions(settings.SMTP_URL),
    pool: true,
    maxConnections: 1,
    connectionTimeout: CONNECT_LIMIT,
    greetingTimeout: CONNECT_LIMIT,
    socketTimeout: SILENCE_LIMIT,
  });
  return {
    async send({ to, ...mail }) {
      await transport
        .sendMail({
          ...mail,
          from: settings.MAIL_FROM,
          to: { name: '', address: to },
          headers: { 'Auto-Submitted': 'auto-generated' },
        })
        .catch(rethrow);
    },
    close: () => transport.close(),
  };
}
