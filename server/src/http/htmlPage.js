import { readFileSync } from 'node:fs';

import { getLocaleTag } from '@guzhi/contract/common';
import { html, raw } from 'hono/html';

const STYLE_SHEET = readFileSync(new URL('./page.css', import.meta.url), 'utf8');

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
};

/** Sends a public page. `head` and `content` come from Hono's `html` template, which escapes. */
export const sendPage = (c, { reader, title, head, content, status = 200 }) =>
  c.html(
    html`<!doctype html>
      <html lang="${getLocaleTag(reader)}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          ${head} ${raw(`<style>${STYLE_SHEET}</style>`)}
        </head>
        <body>
          <header>故知 Guzhi</header>
          <main>${content}</main>
        </body>
      </html>`,
    status,
    PAGE_HEADERS,
  );
