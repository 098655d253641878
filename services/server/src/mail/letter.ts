import { palettes, radii } from "@lambkin/theme";
import { escape } from "es-toolkit";
import { logoContentId, type Mail } from "./mailer";

/** What a mail says, all in plain text. */
export interface Letter {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  link?: { label: string; url: string };
  footnote?: string;
}

const {
  page,
  card,
  ink,
  soft,
  clay,
  "on-clay": onClay,
  "clay-deep": clayDeep,
  "clay-wash": clayWash,
} = palettes.light;
const serif = "font-family:Alegreya,Georgia,serif;font-weight:800";

function htmlOf({ heading, paragraphs, code, link, footnote }: Letter): string {
  const parts = [
    `<h1 style="${serif};font-size:28px;line-height:1.2;margin:0 0 16px">${escape(heading)}</h1>`,
    ...paragraphs.map((paragraph) => `<p style="margin:0 0 16px">${escape(paragraph)}</p>`),
    code &&
      `<p style="background:${clayWash};color:${clayDeep};border-radius:${radii.field}px;font-size:36px;font-weight:800;letter-spacing:8px;margin:0;padding:16px;text-align:center">${escape(code)}</p>`,
    link &&
      `<a href="${escape(link.url)}" style="background:${clay};color:${onClay};border-radius:99px;display:inline-block;font-weight:700;padding:14px 28px;text-decoration:none">${escape(link.label)}</a>`,
    footnote && `<p style="color:${soft};font-size:14px;margin:20px 0 0">${escape(footnote)}</p>`,
  ];
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(heading)}</title></head>
<body style="background:${page};color:${ink};font:16px/1.45 'Nunito Sans',Helvetica,Arial,sans-serif;margin:0;padding:24px 16px">
<div style="margin:0 auto;max-width:480px;word-break:break-word">
<p style="${serif};color:${clay};font-size:24px;margin:0 0 16px 4px"><img src="cid:${logoContentId}" alt="" width="44" height="44" style="margin-right:10px;vertical-align:middle">Lambkin</p>
<div style="background:${card};border-radius:${radii.card}px;padding:28px">${parts.filter(Boolean).join("\n")}</div>
</div>
</body>
</html>`;
}

export function composeMail(letter: Letter): Mail {
  const { to, subject, heading, paragraphs, code, link, footnote } = letter;
  const lines = [heading, ...paragraphs, code, link && `${link.label}: ${link.url}`, footnote];
  return { to, subject, text: lines.filter(Boolean).join("\n\n"), html: htmlOf(letter) };
}
