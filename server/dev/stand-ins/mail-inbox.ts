import { MailDev } from 'maildev';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

interface MailInboxOptions {
  smtpPort: number;
  webPort: number;
  onMail?: (mail: ReceivedMail) => void;
}

/** A real SMTP server with a web inbox. It listens on loopback, because it shows sign-in codes. */
export class MailInbox {
  private maildev?: MailDev;

  constructor(private readonly options: MailInboxOptions) {}

  get smtpUrl(): string {
    return `smtp://127.0.0.1:${this.options.smtpPort}`;
  }

  get webUrl(): string {
    return `http://127.0.0.1:${this.options.webPort}`;
  }

  async start(): Promise<void> {
    const { smtpPort, webPort, onMail } = this.options;
    this.maildev = new MailDev({
      smtp: smtpPort,
      web: webPort,
      ip: '127.0.0.1',
      webIp: '127.0.0.1',
      silent: true,
    });
    const { smtp } = await this.maildev.start();
    smtp.on('new', ({ to, subject, text = '', html = '' }) => {
      onMail?.({ to: to[0]?.address ?? '', subject, text, html });
    });
  }

  async stop(): Promise<void> {
    await this.maildev?.stop();
    this.maildev = undefined;
  }
}
