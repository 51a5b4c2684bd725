// Uses no Node API, so the bank desk can import it.

export interface CaughtMail {
  id: number;
  /** The addresses of the SMTP envelope, in lower case. */
  recipients: string[];
  headerNames: string[];
  subject: string;
  text: string;
  html: string | null;
}

export interface Mailbox {
  /** True while the mail catcher refuses every connection. */
  isDown: boolean;
  /** Oldest first. */
  messages: CaughtMail[];
}
