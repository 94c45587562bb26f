import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getLocaleTag } from '@guzhi/contract/common';
import { buildLegalPath, LEGAL_PAGES } from '@guzhi/contract/legal';
import { html, raw } from 'hono/html';
import { marked } from 'marked';

import { getVisitorLocale, sendPage } from '../../http/htmlPage.js';
import { getTranslator } from '../../text/translator.js';
import { TERMS_VERSION } from './termsAcceptance.js';

const STYLE_SHEET = await readFile(path.join(import.meta.dirname, 'legal.css'), 'utf8');

// The Markdown and SUPPORT_EMAIL are the operator's own, so the HTML needs no sanitizing.
const renderBody = async (config, page, reader) => {
  const filePath = path.join(import.meta.dirname, 'pages', getLocaleTag(reader), `${page}.md`);
  const markdown = await readFile(filePath, 'utf8');
  return raw(marked.parse(markdown.replaceAll('{{supportEmail}}', `<${config.supportEmail}>`)));
};

const renderLink = (page, localeTag, label) =>
  html`<a href="${buildLegalPath(page, localeTag)}">${label}</a>`;

export const showLegalPage = async ({ config }, c, page) => {
  const reader = getVisitorLocale(c);
  const t = getTranslator(reader);
  const title = t(`legal.titles.${page}`);
  const otherLocaleTag = reader.language === 'en' ? 'zh-Hans' : 'en';
  const pageLinks = LEGAL_PAGES.filter((otherPage) => otherPage !== page).map((otherPage) =>
    renderLink(otherPage, getLocaleTag(reader), t(`legal.titles.${otherPage}`)),
  );

  return sendPage(c, {
    reader,
    title,
    styleSheet: STYLE_SHEET,
    content: html`<h1>${title}</h1>
      <p class="secondary version">
        <span>${t('legal.version', { date: TERMS_VERSION })}</span>
        ${renderLink(page, otherLocaleTag, t('legal.otherLanguage'))}
      </p>
      ${await renderBody(config, page, reader)}
      <nav>${pageLinks}</nav>`,
  });
};
