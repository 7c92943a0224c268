import { escape } from 'html-escaper';
import type { Environment } from '../config/environment.js';
import { renderMailHtml } from '../mail/mail-template.js';
import { createTransferContent } from './transfer-messages.js';
import type { TransferResponse } from './transfers.dto.js';
import { getLinkPath } from './transfers.mapper.js';

const APP_SCHEME = 'homestretch';

const CONTROL_STYLE =
  'display:block;box-sizing:border-box;width:100%;margin:0 0 12px;padding:14px;border-radius:14px;font:inherit;font-size:16px;text-align:center;text-decoration:none';
const BUTTON_STYLE = `${CONTROL_STYLE};border:1.5px solid #DBEAFE;background:#FFFFFF;color:#1D4ED8;font-weight:600;cursor:pointer`;

type StoreUrls = Pick<Environment, 'APP_STORE_URL' | 'PLAY_STORE_URL'>;

/** The page behind a transfer's link, for a device that does not open the link in the app. */
export function renderTransferPage(transfer: TransferResponse, storeUrls: StoreUrls): string {
  const content = createTransferContent(transfer);
  const action = { label: 'Open in the app', url: `${APP_SCHEME}://transfers/${transfer.id}` };
  const form = `<form method="post" action="${getLinkPath(transfer)}/code"><button style="${BUTTON_STYLE}">No app yet? Accept here</button></form>`;
  return renderMailHtml({ ...content, action }, form + renderStoreLinks(storeUrls));
}

export function renderCodePage(
  transfer: TransferResponse,
  challengeId: string,
  errorText?: string,
): string {
  const path = getLinkPath(transfer);
  const content = {
    heading: 'Check your email',
    paragraphs: [`We sent a code to ${transfer.toEmail}. Enter it to accept.`],
  };
  const form = `<form method="post" action="${path}">
<input type="hidden" name="challengeId" value="${escape(challengeId)}">
<label for="code" style="display:block;margin:0 0 6px;color:#0F172A;font-weight:600">Code</label>
<input id="code" name="code" required inputmode="numeric" pattern="[0-9]{6,12}" autocomplete="one-time-code" style="${CONTROL_STYLE};border:1.5px solid #CBD5E1;font-size:22px;letter-spacing:4px">
${errorText ? `<p role="alert" style="margin:0 0 12px;color:#B91C1C">${escape(errorText)}</p>` : ''}
<button style="${BUTTON_STYLE};border:0;background:#2563EB;color:#FFFFFF">Accept</button>
</form>
<form method="post" action="${path}/code"><button style="${BUTTON_STYLE}">Send a new code</button></form>`;
  return renderMailHtml(content, form);
}

export function renderAcceptedPage(transfer: TransferResponse, storeUrls: StoreUrls): string {
  const content = {
    ...createTransferContent(transfer),
    footnote: `Get the app and sign in as ${transfer.toEmail} before you travel.`,
  };
  return renderMailHtml(content, renderStoreLinks(storeUrls));
}

export function renderUnavailablePage(): string {
  return renderMailHtml({
    heading: 'No longer available',
    paragraphs: [
      'This transfer was cancelled, has expired or was already accepted. Tickets that you accepted are in the Homestretch app.',
    ],
  });
}

function renderStoreLinks({ APP_STORE_URL, PLAY_STORE_URL }: StoreUrls): string {
  const stores = [
    { name: 'the App Store', url: APP_STORE_URL },
    { name: 'Google Play', url: PLAY_STORE_URL },
  ];
  return stores
    .map(({ name, url }) =>
      url
        ? `<a href="${escape(url)}" style="${CONTROL_STYLE};margin:0;color:#1D4ED8">Get Homestretch on ${name}</a>`
        : '',
    )
    .join('');
}
