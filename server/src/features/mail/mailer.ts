export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects with `MailRefused` when this one mail is at fault, and with any other error when none can go. */
  send(mail: Mail): Promise<void>;
}

/** Its message is logged, so it holds no address. */
export class MailRefused extends Error {}
