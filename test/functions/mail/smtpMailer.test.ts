import { randomUUID } from 'node:crypto';
import {
  listCaughtMail,
  setMailServerDown,
} from '../../../dev/emulators/controls';
import { MAIL_CATCHER_SMTP_SETTINGS } from '../../../dev/emulators/environment';
import { createSmtpMailer } from '../../../functions/src/mail/smtpMailer';

const mailer = createSmtpMailer(() => MAIL_CATCHER_SMTP_SETTINGS);

afterEach(() => setMailServerDown(false));

async function sendAndReceive(fields) {
  const to = `${randomUUID()}@example.com`;
  await mailer.sendMail({ to, subject: 'Subject', text: 'Text', ...fields });
  const [mail] = await listCaughtMail(to);
  return mail;
}

test('sends markup, accents and formulas as plain text', async () => {
  const subject = "O'Brien & Söhne <b>";
  const text = `${subject}\n.\n=1+1\n`;

  expect(await sendAndReceive({ subject, text })).toMatchObject({
    subject,
    text,
    html: null,
  });
});

test('keeps a line break in the subject from starting a header', async () => {
  const mail = await sendAndReceive({ subject: 'Hi\r\nCc: other@example.com' });

  expect(mail.subject).toBe('Hi Cc: other@example.com');
  expect(mail.headerNames).not.toContain('cc');
  expect(mail.recipients).toHaveLength(1);
});

test('rejects while the mail server is down', async () => {
  await setMailServerDown(true);

  await expect(sendAndReceive({})).rejects.toThrow('Simulated outage');
});
