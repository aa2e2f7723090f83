import { REJECTED_DOMAIN, startFakeSmtp } from '../../../../test/fakes/smtp';
import { createSmtpMailer } from './createSmtpMailer';

const MAIL = { senderName: 'Shop', recipient: 'a@example.com', subject: 'S', text: 'T', html: 'H' };

let server;
let settings;

beforeAll(async () => {
  server = await startFakeSmtp({ port: 0, smtpPort: 0 });
  settings = { url: server.smtpUrl, senderAddress: 'receipts@example.com' };
});
afterAll(() => server.close());

it('does not send credentials to a server without TLS', async () => {
  const mailer = createSmtpMailer({ ...settings, credentials: { user: 'user', password: 'test' } });

  await expect(mailer.sendMail(MAIL)).rejects.toThrow('ETLS');
});

it("reports a rejection by its codes, without the server's text", async () => {
  const sending = createSmtpMailer(settings).sendMail({
    ...MAIL,
    recipient: `a@${REJECTED_DOMAIN}`,
  });

  await expect(sending).rejects.toThrow(/^SMTP code EENVELOPE, reply 550$/);
});
