import { splitGraphemes } from '@guzhi/contract/text';

// In either language, these byte counts are about three lines and one line of a card.
const MAX_PREVIEW_BYTES = 180;
const MIN_PREVIEW_BYTES = 45;

// Keeps a page of 20 cards under 20 KB.
const MAX_CARD_BYTES = 950;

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

export const buildBodyPreview = (body) =>
  truncateToBytes(body.replace(/\s+/g, ' '), MAX_PREVIEW_BYTES);

/** Shortens `bodyPreview` when the title, tags and media take the card past MAX_CARD_BYTES. */
export const limitCardSize = (card) => {
  const excessBytes = Buffer.byteLength(JSON.stringify(card)) - MAX_CARD_BYTES;
  if (excessBytes <= 0) return card;

  const maxBytes = Math.max(MIN_PREVIEW_BYTES, Buffer.byteLength(card.bodyPreview) - excessBytes);
  return { ...card, bodyPreview: truncateToBytes(card.bodyPreview, maxBytes) };
};
