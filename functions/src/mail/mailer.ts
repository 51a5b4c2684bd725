export interface MailMessage {
  /** One address. */
  to: string;
  subject: string;
  /** Plain text; mail has no HTML part. */
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  sendMail(message: MailMessage): Promise<void>;
}
