import type { Block, Letter, Link } from './letter';

export interface Frame {
  /** Who it is from. */
  organisation: string;
  /** Where a link's path leads. Without it, such links are left out. */
  appUrl: string | null;
  footer?: string;
}

const TONES = {
  plain: { text: '#6C2BD9', tint: '#F2EBFD' },
  good: { text: '#047857', tint: '#E7F8F2' },
  warning: { text: '#B45309', tint: '#FEF5E7' },
  bad: { text: '#B91C1C', tint: '#FDECEC' },
};
const BRAND = TONES.plain.text;
const INK = '#1A1A2E';
const FAINT = '#4B5563';
const INSET = '#F3F4F6';
const BOX = 'margin:0 0 16px;padding:14px 16px;border-radius:8px';

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`).replace(/\r?\n/g, '<br>');

/** A piece of a mail, in both of its forms. */
interface Written {
  text: string;
  html: string;
}

const NOTHING: Written = { text: '', html: '' };

function writeLink(link: Link | undefined, { appUrl }: Frame, style: string): Written {
  const url = link && ('url' in link ? link.url : appUrl && appUrl + link.path);
  if (!link || !url) return NOTHING;
  const anchor = `<a href="${escaped(url)}" style="display:inline-block;font-weight:bold;${style}">`;
  return { text: `${link.label}:\n${url}`, html: `${anchor}${escaped(link.label)}</a>` };
}

function writeFacts({ title, facts, link }: Extract<Block, { facts: unknown }>, frame: Frame): Written {
  const more = writeLink(link, frame, `padding:8px 0 0;color:${BRAND}`);
  const rows = facts.map(
    ([label, value]) =>
      `<tr valign="top"><td style="width:40%;padding:3px 12px 3px 0;color:${FAINT}">${escaped(label)}</td>` +
      `<td style="padding:3px 0;font-weight:bold">${escaped(value)}</td></tr>`,
  );
  return {
    text: [title, ...facts.map(([label, value]) => `${label}: ${value}`), more.text].filter(Boolean).join('\n'),
    html: `<div style="${BOX};background:${INSET}">
${title ? `<h2 style="margin:0 0 6px;font-size:16px">${escaped(title)}</h2>` : ''}
<table style="width:100%;border-collapse:collapse;font-size:14px">${rows.join('\n')}</table>${more.html}</div>`,
  };
}

function writeBlock(block: Block, frame: Frame): Written {
  if (typeof block === 'string') return { text: block, html: `<p style="margin:0 0 16px">${escaped(block)}</p>` };
  if ('facts' in block) return writeFacts(block, frame);
  if ('note' in block) {
    const style = `${BOX};background:${INSET};border-left:4px solid ${BRAND}`;
    return { text: block.note, html: `<div style="${style}">${escaped(block.note)}</div>` };
  }
  if ('total' in block) {
    const figure = `<div style="font-size:26px;font-weight:bold">${escaped(block.total)}</div>`;
    const style = `${BOX};background:${INK};color:#FFFFFF;text-align:center`;
    return {
      text: `${block.label}: ${block.total}`,
      html: `<div style="${style}">${escaped(block.label)}${figure}</div>`,
    };
  }
  return writeLink(block.button, frame, `${BOX};background:${BRAND};color:#FFFFFF;text-decoration:none`);
}

/** Puts a letter in the one frame that all mail shares, as text and as HTML. */
export function inFrame({ subject, heading = subject, tone, blocks }: Letter, frame: Frame): Written {
  const { organisation, footer = '' } = frame;
  const body = blocks.map((block) => writeBlock(block, frame));
  const { text, tint } = TONES[tone ?? 'plain'];
  return {
    text: [heading, ...body.map((part) => part.text), `-- \n${organisation}\n${footer}\n`].filter(Boolean).join('\n\n'),
    html: `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escaped(subject)}</title></head>
<body style="margin:0;background:${INSET}">
<div style="max-width:600px;margin:0 auto;padding:12px;font:15px/1.5 Arial,sans-serif;color:${INK};word-break:break-word">
<div style="padding:20px;border-radius:12px 12px 0 0;background:${BRAND};color:#FFFFFF;font-size:22px;font-weight:bold;text-align:center">${escaped(organisation)}</div>
<div style="padding:20px 20px 4px;border-radius:0 0 12px 12px;background:#FFFFFF">
<h1 style="${BOX};background:${tint};color:${text};font-size:19px;text-align:center">${escaped(heading)}</h1>
${body.map((part) => part.html).join('\n')}
</div>
<p style="margin:0;padding:16px;color:${FAINT};font-size:12px;text-align:center">${escaped(footer)}</p>
</div></body></html>`,
  };
}
