import { createTransport } from 'nodemailer';

import type { Mailer } from '../../receipts/Mailer';

const STEP_TIMEOUT_MS = 15_000;

export interface SmtpSettings {
  /** `smtps://host:465` for implicit TLS, or `smtp://host:587` for STARTTLS. */
  url: string;
  senderAddress: string;
  credentials?: { user: string; password: string };
}

export function createSmtpMailer({ url, senderAddress, credentials }: SmtpSettings): Mailer {
  const { protocol, hostname, port } = new URL(url);
  const transport = createTransport({
    host: hostname,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    // Credentials never travel over an unencrypted connection.
    requireTLS: credentials !== undefined,
    auth: credentials && { user: credentials.user, pass: credentials.password },
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });

  return {
    async sendMail({ senderName, recipient, ...content }) {
      const from = { name: senderName, address: senderAddress };
      const failure = await transport.sendMail({ ...content, from, to: recipient }).then(
        () => undefined,
        (error: { code?: string; responseCode?: number }) => error,
      );
      // The server's reply text is omitted because it can quote the customer's address.
      if (failure) throw new Error(`SMTP code ${failure.code}, reply ${failure.responseCode}`);
    },
  };
}
