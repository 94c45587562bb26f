import { readFileSync } from 'node:fs';

import { getLocaleTag } from '@guzhi/contract/common';
import { html, raw } from 'hono/html';
import { detectFromHeader, detectFromQuery } from 'hono/language';

const STYLE_SHEET = readFileSync(new URL('./page.css', import.meta.url), 'utf8');
const LOGO_BASE64 = readFileSync(new URL('./logo.png', import.meta.url), 'base64');
const LOGO_URL = `data:image/png;base64,${LOGO_BASE64}`;

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
};

const ENGLISH = { language: 'en', chineseScript: 'simplified' };
const SIMPLIFIED = { language: 'zh', chineseScript: 'simplified' };
const TRADITIONAL = { language: 'zh', chineseScript: 'traditional' };

// A requested tag matches the longest of these that it starts with.
const LOCALES_BY_TAG = {
  en: ENGLISH,
  zh: SIMPLIFIED,
  'zh-Hant': TRADITIONAL,
  'zh-HK': TRADITIONAL,
  'zh-MO': TRADITIONAL,
  'zh-TW': TRADITIONAL,
};

const DETECTION_OPTIONS = {
  lookupQueryString: 'lang',
  lookupFromHeaderKey: 'accept-language',
  supportedLanguages: Object.keys(LOCALES_BY_TAG),
  ignoreCase: true,
};

/** Returns `{language, chineseScript}` from the `lang` parameter, or else from Accept-Language. */
export const getVisitorLocale = (c) => {
  const tag = detectFromQuery(c, DETECTION_OPTIONS) ?? detectFromHeader(c, DETECTION_OPTIONS);
  return LOCALES_BY_TAG[tag ?? 'en'];
};

/** Sends a public page. `head` and `content` come from Hono's `html` template, which escapes. */
export const sendPage = (c, { reader, title, head, content, styleSheet = '', status = 200 }) =>
  c.html(
    html`<!doctype html>
      <html lang="${getLocaleTag(reader)}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          <link rel="icon" href="${LOGO_URL}" />
          ${head} ${raw(`<style>${STYLE_SHEET}${styleSheet}</style>`)}
        </head>
        <body>
          <header><img src="${LOGO_URL}" alt="" />故知 Guzhi</header>
          <main>${content}</main>
        </body>
      </html>`,
    status,
    PAGE_HEADERS,
  );
