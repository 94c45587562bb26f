import { readFileSync } from 'node:fs';

import { CONTENT_TYPES, idSchema } from '@guzhi/contract/common';
import { buildAppLink, buildShareUrl } from '@guzhi/contract/links';
import { html } from 'hono/html';
import * as z from 'zod';

import { getVisitorLocale, sendPage } from '../../http/htmlPage.js';
import { pickLocalizedField } from '../../text/localization.js';
import { getTranslator } from '../../text/translator.js';
import { ANONYMOUS_VIEWER } from '../visibility/visibilityFilter.js';
import { renderImage } from './renderImage.js';
import { CONTENT_LOADERS } from './sharedContent.js';

const STYLE_SHEET = readFileSync(new URL('./sharePage.css', import.meta.url), 'utf8');

const OTHER_LANGUAGE_LINKS = {
  zh: html`<a href="?lang=en" lang="en">English</a>`,
  en: html`<a href="?lang=zh-Hans" lang="zh-Hans">中文</a>`,
};

const targetSchema = z.object({ type: z.enum(CONTENT_TYPES), id: idSchema });

const isWeChatBrowser = (c) => /MicroMessenger/i.test(c.req.header('user-agent') ?? '');

const renderHead = (config, target, { title, description, cover, isIndexed }, t) => {
  const url = buildShareUrl(config.publicUrl, target);
  return html`<link rel="canonical" href="${url}" />
    <meta name="description" content="${description}" />
    <meta property="og:site_name" content="${t('sharePage.appName')}" />
    <meta property="og:type" content="${target.type === 'article' ? 'article' : 'website'}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    ${cover && html`<meta property="og:image" content="${cover.url}" />`}
    ${!isIndexed && html`<meta name="robots" content="noindex" />`}`;
};

const renderStoreLink = (url, label) =>
  url && html`<a class="button outlined" href="${url}">${label}</a>`;

const renderAppIntroduction = ({ appStoreUrl, playStoreUrl }, t) =>
  html`<section class="introduction">
    <strong>${t('sharePage.slogan')}</strong>
    <p class="secondary">${t('sharePage.introduction')}</p>
    <div class="stores">
      ${renderStoreLink(appStoreUrl, 'App Store')} ${renderStoreLink(playStoreUrl, 'Google Play')}
    </div>
  </section>`;

const renderContent = (config, { type, viewer, t }, { title, city, cover, details }) => {
  const labels = [t(`sharePage.types.${type}`), city && pickLocalizedField(viewer, city, 'name')];
  return html`<article class="shared">
    ${cover && html`<div class="cover">${renderImage(config, cover)}</div>`}
    <p class="kicker">
      ${labels.filter(Boolean).join(' · ')} ${OTHER_LANGUAGE_LINKS[viewer.language]}
    </p>
    <h1>${title}</h1>
    ${details}
  </article>`;
};

const sendNotFoundPage = (c, config, viewer, t) =>
  sendPage(c, {
    reader: viewer,
    status: 404,
    styleSheet: STYLE_SHEET,
    title: t('sharePage.unavailableTitle'),
    head: html`<meta name="robots" content="noindex" />`,
    content: html`<article class="shared unavailable">
        <h1>${t('sharePage.unavailableTitle')}</h1>
        <p class="secondary">${t('sharePage.unavailableMessage')}</p>
      </article>
      ${renderAppIntroduction(config, t)}`,
  });

/** A malformed address, and missing or hidden content, all get the same 404 page. */
export const showSharePage = async (context, { c }) => {
  const { config } = context;
  const viewer = { ...ANONYMOUS_VIEWER, ...getVisitorLocale(c) };
  const t = getTranslator(viewer);
  const { data: target } = targetSchema.safeParse(c.req.param());
  const request = { ...target, viewer, t };
  const content = target && (await CONTENT_LOADERS[target.type](context, request));
  if (!content) return sendNotFoundPage(c, config, viewer, t);

  return sendPage(c, {
    reader: viewer,
    styleSheet: STYLE_SHEET,
    title: content.title,
    head: renderHead(config, target, content, t),
    content: html`${renderContent(config, request, content)}
      <div class="open-app">
        ${isWeChatBrowser(c) && html`<p class="notice">${t('sharePage.weChatHint')}</p>`}
        <a class="button" href="${buildAppLink(target)}">${t('sharePage.openApp')}</a>
      </div>
      ${renderAppIntroduction(config, t)}`,
  });
};
