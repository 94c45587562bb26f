import { splitGraphemes } from '@guzhi/contract/text';

// A byte budget gives about three lines in either language, and bounds a feed page's size.
const MAX_PREVIEW_BYTES = 180;

export const buildBodyPreview = (body) => {
  let preview = '';
  for (const grapheme of splitGraphemes(body.replace(/\s+/g, ' '))) {
    if (Buffer.byteLength(preview + grapheme) > MAX_PREVIEW_BYTES) return `${preview.trimEnd()}…`;
    preview += grapheme;
  }
  return preview;
};
