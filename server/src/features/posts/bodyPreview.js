import { splitGraphemes } from '@guzhi/contract/text';

// In either language, these byte counts are about three lines and one line of a card.
const MAX_PREVIEW_BYTES = 180;
const MIN_PREVIEW_BYTES = 45;

// The title, tags and preview share this budget, which keeps a page of 20 cards under 20 KB.
const MAX_CARD_TEXT_BYTES = 220;

const truncateToBytes = (text, maxBytes) => {
  let prefix = '';
  let byteCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    byteCount += Buffer.byteLength(grapheme);
    if (byteCount > maxBytes) return `${prefix.trimEnd()}…`;
    prefix += grapheme;
  }
  return text;
};

export const buildBodyPreview = ({ title, tags, body }) => {
  const freeBytes = MAX_CARD_TEXT_BYTES - Buffer.byteLength([title, ...tags].join(''));
  const maxBytes = Math.min(Math.max(freeBytes, MIN_PREVIEW_BYTES), MAX_PREVIEW_BYTES);
  return truncateToBytes(body.replace(/\s+/g, ' '), maxBytes);
};
