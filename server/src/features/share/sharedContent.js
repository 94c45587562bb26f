import { getLocaleTag } from '@guzhi/contract/common';
import { html } from 'hono/html';

import { pickLocalizedField } from '../../text/localization.js';
import { findArticle } from '../articles/articleViews.js';
import { getEventStatus } from '../events/eventTimes.js';
import { formatMedia } from '../media/mediaViews.js';
import { renderMarkdown } from './renderMarkdown.js';
import { selectPublicEvent, selectPublicPlace, selectPublicPost } from './shareQueries.js';

const loadPost = async ({ db }, { id, t }) => {
  const [post] = await selectPublicPost(db, { id });
  if (!post) return null;
  return {
    title: post.title ?? t('sharePage.untitledPost'),
    description: t('sharePage.postNote'),
    city: post.city,
    details: html`<p class="secondary">${t('sharePage.postNote')}</p>`,
  };
};

const loadPlace = async ({ db, config }, { id, viewer, t }) => {
  const [place] = await selectPublicPlace(db, { id });
  if (!place) return null;

  const { address, ratingAvg, ratingCount: count } = place;
  const rating =
    count > 0
      ? t('sharePage.rating', { average: ratingAvg.toFixed(1), count })
      : t('sharePage.noRating');
  return {
    title: pickLocalizedField(viewer, place, 'name'),
    description: `${rating} · ${address}`,
    city: place.city,
    cover: place.cover && formatMedia(config, place.cover),
    isIndexed: true,
    details: html`<p class="rating">${rating}</p>
      <p class="secondary">${address}</p>`,
  };
};

// The times are wall-clock strings, so they are read and formatted in UTC without conversion.
const formatTimeRange = (viewer, { startLocal, endLocal }) => {
  const formatTime = (localTime, dateStyle) =>
    new Date(`${localTime}Z`).toLocaleString(getLocaleTag(viewer), {
      dateStyle,
      timeStyle: 'short',
      timeZone: 'UTC',
    });
  const isSameDay = startLocal.split('T')[0] === endLocal.split('T')[0];
  return `${formatTime(startLocal, 'full')} – ${formatTime(endLocal, isSameDay ? undefined : 'full')}`;
};

const loadEvent = async ({ db, config, clock }, { id, viewer, t }) => {
  const [event] = await selectPublicEvent(db, { id });
  if (!event) return null;

  const timeRange = formatTimeRange(viewer, event);
  const note = t(`sharePage.eventNotes.${getEventStatus(event, clock.now())}`);
  return {
    title: event.title,
    description: `${timeRange} · ${note}`,
    city: event.city,
    cover: event.cover && formatMedia(config, event.cover),
    details: html`<p class="time">${timeRange}</p>
      <p class="secondary">${note}</p>`,
  };
};

const loadArticle = async (context, { id, viewer, t }) => {
  const article = await findArticle(context, viewer, id);
  if (!article) return null;
  return {
    title: pickLocalizedField(viewer, article, 'title'),
    description: pickLocalizedField(viewer, article, 'excerpt'),
    city: article.city,
    cover: article.cover,
    isIndexed: true,
    details: renderMarkdown(pickLocalizedField(viewer, article, 'body'), {
      config: context.config,
      t,
      images: article.images,
      linkPreviews: article.linkPreviews.filter(({ language }) => language === viewer.language),
    }),
  };
};

/** Each resolves to `{title, description, city, details, cover?, isIndexed?}`, or null if hidden. */
export const CONTENT_LOADERS = {
  post: loadPost,
  place: loadPlace,
  event: loadEvent,
  article: loadArticle,
};
