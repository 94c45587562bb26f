import { LinkifyIt } from 'linkify-it';
import * as z from 'zod';

import { CONTENT_TYPES, idSchema } from './common.js';

export const APP_SCHEME = 'guzhi';
export const MAX_LINK_PREVIEW_COUNT = 10;

const APP_LINK_PREFIX = `${APP_SCHEME}://`;
const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const SHARE_PATH = new RegExp(
  `^share/(${CONTENT_TYPES.join('|')})/(${UUID_PATTERN})(?![\\w-])`,
  'i',
);

// Chinese is written without spaces, so these characters end a URL: Han, CJK and full-width
// punctuation, curly quotes, the ellipsis, the em dash and emoji.
const URL_DELIMITER =
  /[\p{Script=Han}\u3000-\u303f\uff00-\uffef\u2014\u2018-\u201d\u2026\p{Extended_Pictographic}]/gu;

// Han characters belong to a URL that is incomplete without them: the title of a Wikipedia or Baidu
// Baike entry, a query value, and a path segment that a slash or a file extension follows.
const HAN_URL_PARTS = [
  /(?<=\/wiki\/|\/item\/|[?&]\w{1,30}=)\p{Script=Han}[\p{Script=Han}\d_()·+-]*/gu,
  /(?<=\/)\p{Script=Han}[\p{Script=Han}\d_-]*(?=\/|\.(?:html?|pdf)\b)/gu,
];
const HAN_CHARACTER = /\p{Script=Han}/gu;

/** Keeps the length of `text`, so that offsets into the result are offsets into `text`. */
const maskMatches = (text, pattern, character) =>
  text.replace(pattern, (match) => character.repeat(match.length));

const maskHanUrlParts = (text) =>
  HAN_URL_PARTS.reduce(
    (maskedText, pattern) =>
      maskedText.replace(pattern, (part) => maskMatches(part, HAN_CHARACTER, 'x')),
    text,
  );

const measureAppLinkPath = (text, startIndex) =>
  SHARE_PATH.exec(text.slice(startIndex))?.[0].length ?? 0;

const linkify = new LinkifyIt({ fuzzyEmail: false })
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null)
  .add(APP_LINK_PREFIX, { validate: measureAppLinkPath });

/** Returns the http(s) and app-scheme links in `text`, with their UTF-16 offsets. */
export const findLinks = (text) => {
  if (!text.includes('://')) return [];

  const maskedText = maskMatches(maskHanUrlParts(text), URL_DELIMITER, ' ');
  return (linkify.match(maskedText) ?? []).map((match) => ({
    url: text.slice(match.index, match.lastIndex),
    startIndex: match.index,
    endIndex: match.lastIndex,
  }));
};

const buildSharePath = ({ type, id }) => `share/${type}/${id}`;

export const buildShareUrl = (publicUrl, target) => `${publicUrl}/${buildSharePath(target)}`;

export const buildAppLink = (target) => `${APP_LINK_PREFIX}${buildSharePath(target)}`;

/** Returns `{type, id}` for an in-app link, and null for any other URL. */
export const parseShareUrl = (publicUrl, url) => {
  const lowerCaseUrl = url.toLowerCase();
  const prefix = [APP_LINK_PREFIX, `${publicUrl.toLowerCase()}/`].find((candidate) =>
    lowerCaseUrl.startsWith(candidate),
  );
  const match = prefix && SHARE_PATH.exec(lowerCaseUrl.slice(prefix.length));
  return match ? { type: match[1], id: match[2] } : null;
};

/** What a preview card, a notification or a saved item shows of its target. */
export const contentSummarySchema = z.object({
  type: z.enum(CONTENT_TYPES),
  id: idSchema,
  isAvailable: z.boolean(),
  title: z.string().optional(),
  imageUrl: z.string().optional(),
});

export const linkPreviewSchema = contentSummarySchema
  .extend({ url: z.string() })
  .meta({ id: 'LinkPreview' });
