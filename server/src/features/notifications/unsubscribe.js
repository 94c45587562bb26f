import { html } from 'hono/html';
import { timingSafeEqual } from 'hono/utils/buffer';

import { getVisitorLocale, sendPage } from '../../http/htmlPage.js';
import { getTranslator } from '../../text/translator.js';
import { computeHmac } from '../auth/secrets.js';
import { findUser } from '../users/userQueries.js';
import { updateNotificationSettings } from './notificationSettings.js';

const signUnsubscribeLink = (config, userId, kind) =>
  computeHmac(config, `unsubscribe:${userId}:${kind}`);

export const buildUnsubscribeUrl = (config, userId, kind) => {
  const signature = signUnsubscribeLink(config, userId, kind);
  return `${config.publicUrl}/unsubscribe?${new URLSearchParams({ userId, kind, signature })}`;
};

const hasValidSignature = (config, { userId, kind, signature = '' }) =>
  timingSafeEqual(signature, signUnsubscribeLink(config, userId, kind));

/** `pageName` is `confirm`, `done` or `invalid`. */
const sendUnsubscribePage = (c, pageName, { reader, kind, status }) => {
  const t = getTranslator(reader);
  const title = t(`unsubscribePage.${pageName}.title`);
  const kindName = kind && t(`notificationMail.kinds.${kind}`);
  const form = html`<form method="post">
    <button class="button">${t('unsubscribePage.confirm.action')}</button>
  </form>`;
  const content = html`<h1>${title}</h1>
    <p>${t(`unsubscribePage.${pageName}.message`, { kindName })}</p>
    ${pageName === 'confirm' && form}`;
  return sendPage(c, { reader, title, content, status });
};

const sendInvalidLinkPage = (c) =>
  sendUnsubscribePage(c, 'invalid', { reader: getVisitorLocale(c), status: 403 });

// A GET changes nothing, because mail scanners open every link.
export const showUnsubscribeForm = async ({ db, config }, { c, query }) => {
  if (!(await hasValidSignature(config, query))) return sendInvalidLinkPage(c);
  const reader = await findUser(db, query.userId);
  return sendUnsubscribePage(c, 'confirm', { reader, kind: query.kind });
};

export const unsubscribeFromMail = async (context, { c, query }) => {
  if (!(await hasValidSignature(context.config, query))) return sendInvalidLinkPage(c);
  const reader = await findUser(context.db, query.userId);
  await updateNotificationSettings(context, reader.id, { [query.kind]: { email: false } });
  return sendUnsubscribePage(c, 'done', { reader, kind: query.kind });
};
