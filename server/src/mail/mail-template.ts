import { escape } from 'html-escaper';

/** Every value is plain text; the HTML renderer escapes it. */
export interface MailContent {
  imageUrl?: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  quote?: string;
  facts?: { label: string; value: string }[];
  action?: { label: string; url: string };
  footnote?: string;
}

export function renderMailText(content: MailContent): string {
  const { heading, paragraphs, code, quote, facts, action, footnote } = content;
  const factLines = facts?.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const actionLine = action && `${action.label}: ${action.url}`;
  return [heading, ...paragraphs, code, quote, factLines, actionLine, footnote]
    .filter(Boolean)
    .join('\n\n');
}

/** A web page in the same design passes its forms as `trailingHtml`, already escaped. */
export function renderMailHtml(content: MailContent, trailingHtml: string = ''): string {
  const { imageUrl, heading, paragraphs, code, quote, facts, action, footnote } = content;
  const blocks = [
    `<h1 style="margin:0 0 12px;font-size:22px;color:#0F172A">${escape(heading)}</h1>`,
    ...paragraphs.map((text) => `<p style="margin:0 0 16px">${escape(text)}</p>`),
    code &&
      `<p style="margin:0 0 16px;padding:16px;border-radius:12px;background:#EFF6FF;color:#1D4ED8;font-size:30px;font-weight:700;letter-spacing:4px;text-align:center">${escape(code)}</p>`,
    quote &&
      `<p style="margin:0 0 16px;padding:14px 16px;border-radius:12px;background:#FFFAEC;white-space:pre-wrap">${escape(quote)}</p>`,
    facts &&
      `<table role="presentation" width="100%" style="margin:0 0 20px;border-collapse:collapse">${facts.map(renderFactRow).join('')}</table>`,
    action &&
      `<a href="${escape(action.url)}" style="display:block;margin:0 0 16px;padding:14px;border-radius:14px;background:#2563EB;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${escape(action.label)}</a>`,
    footnote && `<p style="margin:0;font-size:13px;color:#617088">${escape(footnote)}</p>`,
    trailingHtml,
  ];
  const image = imageUrl
    ? `<img src="${escape(imageUrl)}" alt="" width="480" style="display:block;width:100%;max-height:220px;object-fit:cover">`
    : '';
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escape(heading)}</title></head>
<body style="margin:0;padding:24px 16px;background:#F7F8FA;color:#475569;font:15px/1.45 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<div style="max-width:480px;margin:0 auto;border-radius:20px;overflow:hidden;background:#FFFFFF">
<div style="padding:20px 24px;background:#1E40AF;color:#FFFFFF;font-size:19px;font-weight:700">Homestretch</div>
${image}<div style="padding:24px;overflow-wrap:anywhere">${blocks.filter(Boolean).join('\n')}</div>
</div>
</body>
</html>`;
}

function renderFactRow({ label, value }: { label: string; value: string }): string {
  const cellStyle = 'padding:10px 0;border-top:1px solid #ECEFF3';
  return `<tr><td style="${cellStyle}">${escape(label)}</td><td style="${cellStyle};color:#0F172A;font-weight:600;text-align:right">${escape(value)}</td></tr>`;
}
