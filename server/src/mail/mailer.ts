import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { type MailContent, renderMailHtml, renderMailText } from './mail-template.js';

const SMTP_TIMEOUT_MS = 10_000;

interface MailMessage extends MailContent {
  to: string;
  subject: string;
}

/** Called from jobs only, so that an SMTP outage delays a message instead of failing a request. */
@Injectable()
export class Mailer {
  private readonly transporter: Transporter;

  constructor(@InjectEnvironment() private readonly environment: Environment) {
    this.transporter = createTransport({
      url: environment.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendMail({ to, subject, ...content }: MailMessage): Promise<void> {
    await this.transporter.sendMail({
      from: this.environment.MAIL_FROM,
      to,
      subject,
      text: renderMailText(content),
      html: renderMailHtml(content),
    });
  }
}
