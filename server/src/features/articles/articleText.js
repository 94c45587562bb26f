import { findNodes, getPlainText, parseMarkdown } from '@guzhi/contract/markdown';
import { truncateText } from '@guzhi/contract/text';

import { convertToTraditional } from '../../text/convertToTraditional.js';

const EXCERPT_LENGTH = 120;
const LINK_DESTINATION = /(\]\(https?:\/\/[^\s)]+)/;

const buildExcerpt = (body) => {
  const text = getPlainText(findNodes(parseMarkdown(body), 'paragraph'));
  return truncateText(text.replace(/\s+/g, ' '), EXCERPT_LENGTH);
};

/** A URL with converted characters would name another page, so link destinations stay as typed. */
const convertArticle = (title, body) => {
  const parts = body.split(LINK_DESTINATION);
  const [convertedTitle, ...convertedParts] = convertToTraditional([title, ...parts]);
  const bodyParts = parts.map((part, index) =>
    LINK_DESTINATION.test(part) ? part : convertedParts[index],
  );
  return { title: convertedTitle, body: bodyParts.join('') };
};

/** The columns that follow from the changed texts. An undefined text leaves its columns undefined. */
export const buildDerivedColumns = ({ titleZh, bodyZh, bodyEn }) => {
  const converted = convertArticle(titleZh ?? '', bodyZh ?? '');
  const bodyZhHant = bodyZh && converted.body;
  return {
    titleZhHant: titleZh && converted.title,
    bodyZhHant,
    excerptZh: bodyZh && buildExcerpt(bodyZh),
    excerptZhHant: bodyZhHant && buildExcerpt(bodyZhHant),
    excerptEn: bodyEn && buildExcerpt(bodyEn),
  };
};
