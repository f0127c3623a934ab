export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  sendMail(message: MailMessage): Promise<void>;
}

interface SmtpSettings {
  /** `smtps://host:port` for TLS from the first byte. */
  url: string;
  from: string;
  credentials?: { user: string; pass: string };
}

const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailSender({ url, from, credentials }: SmtpSettings): MailSender {
  return {
    async sendMail(message) {
      const { createTransport } = await import('nodemailer');
      const { hostname, port, protocol } = new URL(url);
      const transport = createTransport({
        host: hostname,
        port: Number(port),
        secure: protocol === 'smtps:',
        auth: credentials,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from });
    },
  };
}
