import { html } from "hono/html";
import type { Letter } from "./outbox.ts";

/** Made by hono's `html` tag, which escapes whatever is put into it. */
export type Html = ReturnType<typeof html>;

/** A whole document around `body`, for mail and for paper. */
export function page(title: string, body: Html): string {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}</title>
      </head>
      <body style="margin:0;background:#fff;color:#211a14;font:16px/1.5 system-ui,sans-serif">
        <div style="max-width:640px;margin:0 auto;padding:24px">${body}</div>
      </body>
    </html>`;
  // oxlint-disable-next-line typescript/no-base-to-string -- only a promise inside makes it a promise
  return document.toString();
}

/** A mail of plain paragraphs. */
export function letter(subject: string, ...paragraphs: string[]): Letter {
  const body = paragraphs.map(
    (text) => html`<p dir="auto" style="white-space:pre-wrap">${text}</p>`,
  );
  return { subject, html: page(subject, html`${body}`), text: paragraphs.join("\n\n") };
}
