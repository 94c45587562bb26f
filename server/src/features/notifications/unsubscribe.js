import { html } from 'hono/html';
import { timingSafeEqual } from 'hono/utils/buffer';

import { ApiError } from '../../http/ApiError.js';
import { sendPage } from '../../http/htmlPage.js';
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

const verifyUnsubscribeLink = async ({ db, config }, { userId, kind, signature }) => {
  if (!(await timingSafeEqual(signature, signUnsubscribeLink(config, userId, kind)))) {
    throw new ApiError('forbidden', 'signature does not match userId and kind');
  }
  const reader = await findUser(db, userId);
  const t = getTranslator(reader);
  return { reader, t, kindName: t(`notificationMail.kinds.${kind}`) };
};

// A GET changes nothing, because mail scanners open every link.
export const showUnsubscribeForm = async (context, { c, query }) => {
  const { reader, t, kindName } = await verifyUnsubscribeLink(context, query);
  return sendPage(c, {
    reader,
    title: t('unsubscribePage.title'),
    content: html`<h1>${t('unsubscribePage.title')}</h1>
      <p>${t('unsubscribePage.question', { kindName })}</p>
      <form method="post"><button class="button">${t('unsubscribePage.confirm')}</button></form>`,
  });
};

export const unsubscribeFromMail = async (context, { c, query }) => {
  const { reader, t, kindName } = await verifyUnsubscribeLink(context, query);
  await updateNotificationSettings(context, reader.id, { [query.kind]: { email: false } });
  return sendPage(c, {
    reader,
    title: t('unsubscribePage.doneTitle'),
    content: html`<h1>${t('unsubscribePage.doneTitle')}</h1>
      <p>${t('unsubscribePage.done', { kindName })}</p>`,
  });
};
