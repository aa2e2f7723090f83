export interface Mail {
  /** The display name. The sender's address is the operator's. */
  senderName: string;
  recipient: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. A rejection's message is safe to log. */
  sendMail(mail: Mail): Promise<void>;
}
