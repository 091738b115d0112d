import { colors } from '../../../../config/theme';
import type { Mail } from './mailer';

/** All of it is plain text. A path is a screen of the app, such as `/findings`. */
export interface MailContent {
  subject: string;
  paragraphs: string[];
  items?: { title: string; text: string; path: string }[];
  action?: { label: string; path: string };
  footnote?: string;
}

type Block = Pick<Mail, 'text' | 'html'>;

export function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`).replaceAll('\n', '<br>');
}

function paragraph(text: string, style = ''): Block {
  return { text, html: `<p style="margin:0 0 16px;${style}">${escaped(text)}</p>` };
}

function item(title: string, text: string, url: string): Block {
  return {
    text: `${title}\n${text}\n${url}`,
    html: `<p style="margin:0 0 16px;padding:12px 16px;border:1px solid ${colors.line};border-radius:12px">
      <a href="${escaped(url)}" style="color:${colors.brand};font-weight:600">${escaped(title)}</a><br>${escaped(text)}</p>`,
  };
}

function button(label: string, url: string): Block {
  return {
    text: `${label}: ${url}`,
    html: `<p style="margin:0 0 16px"><a href="${escaped(url)}" style="display:inline-block;padding:12px 24px;
      border-radius:12px;background:${colors.brand};color:${colors.white};font-weight:600;text-decoration:none">${escaped(label)}</a></p>`,
  };
}

function codeBox(code: string): Block {
  const lead = 'Or type this code in the app:';
  return {
    text: `${lead} ${code}`,
    html: `<p style="margin:0 0 16px">${lead}<br>
      <strong style="font:700 20px/36px Menlo,Consolas,monospace;color:${colors.heading}">${code}</strong></p>`,
  };
}

function page(title: string, body: string): string {
  return `<!doctype html>
<html lang="en"><head><meta name="viewport" content="width=device-width"><title>${escaped(title)}</title></head>
<body style="margin:0;padding:16px;background:${colors.floor}">
<table role="presentation" align="center" width="100%" cellspacing="0"
  style="max-width:560px;font:15px/22px Inter,'Segoe UI',Helvetica,Arial,sans-serif;color:${colors.body}">
<tr><td style="padding:16px 24px;border-radius:16px 16px 0 0;background:${colors.brand};color:${colors.white};font-size:18px;font-weight:700">Tierwalk</td></tr>
<tr><td style="padding:24px 24px 8px;border-radius:0 0 16px 16px;background:${colors.white}">
<h1 style="margin:0 0 16px;font-size:20px;line-height:28px;color:${colors.heading}">${escaped(title)}</h1>
${body}
</td></tr></table></body></html>`;
}

/** Lays out a mail as text and as HTML. A code is shown, and ends the action's link. */
export function layOut(content: MailContent, appUrl: string, code?: string): Omit<Mail, 'to'> {
  const { paragraphs, items = [], action, footnote } = content;
  const subject = content.subject.replace(/\s+/g, ' ');
  const blocks = [
    ...paragraphs.map((text) => paragraph(text)),
    ...items.map(({ title, text, path }) => item(title, text, appUrl + path)),
  ];
  if (action) blocks.push(button(action.label, appUrl + action.path + (code ? `?code=${code}` : '')));
  if (code) blocks.push(codeBox(code));
  if (footnote) blocks.push(paragraph(footnote, `font-size:13px;color:${colors.secondary}`));
  return {
    subject,
    text: `${[subject, ...blocks.map(({ text }) => text)].join('\n\n')}\n`,
    html: page(subject, blocks.map(({ html }) => html).join('\n')),
  };
}
