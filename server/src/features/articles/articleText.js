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
const convertBody = async (body) => {
  const parts = body
    .split(LINK_DESTINATION)
    .map((part) => (LINK_DESTINATION.test(part) ? part : convertToTraditional(part)));
  return (await Promise.all(parts)).join('');
};

/** The columns that follow from the changed texts. An undefined text leaves its columns undefined. */
export const buildDerivedColumns = async ({ titleZh, bodyZh, bodyEn }) => {
  const bodyZhHant = bodyZh && (await convertBody(bodyZh));
  return {
    titleZhHant: titleZh && (await convertToTraditional(titleZh)),
    bodyZhHant,
    excerptZh: bodyZh && buildExcerpt(bodyZh),
    excerptZhHant: bodyZhHant && buildExcerpt(bodyZhHant),
    excerptEn: bodyEn && buildExcerpt(bodyEn),
  };
};
