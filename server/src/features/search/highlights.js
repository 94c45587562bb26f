import { splitGraphemes } from '@guzhi/contract/text';

import { foldText } from '../../text/foldText.js';
import { findTermRanges } from './terms.js';

// Widths count a Chinese character as 2 and a Latin letter as 1.
const SNIPPET_WIDTH = 160;
const LEADING_CONTEXT_WIDTH = 28;
const ELLIPSIS = { text: '…', isMatch: false };

const getWidth = (grapheme) => (grapheme.text.codePointAt(0) < 0x2e80 ? 1 : 2);

/** Yields `{text, isMatch}` for each grapheme as typed. Folding can change a grapheme's length. */
function* markGraphemes(text, terms) {
  const foldedText = foldText(text);
  const matchFlags = new Uint8Array(foldedText.length);
  for (const { start, end } of terms.flatMap((term) => findTermRanges(foldedText, term))) {
    matchFlags.fill(1, start, end);
  }

  let foldedOffset = 0;
  for (const grapheme of splitGraphemes(text)) {
    const foldedEnd = foldedOffset + foldText(grapheme).length;
    yield { text: grapheme, isMatch: matchFlags.subarray(foldedOffset, foldedEnd).includes(1) };
    foldedOffset = foldedEnd;
  }
}

const joinGraphemes = (graphemes) => {
  let text = '';
  const highlights = [];
  for (const grapheme of graphemes) {
    const start = text.length;
    text += grapheme.text;
    if (!grapheme.isMatch) continue;
    if (highlights.at(-1)?.end === start) highlights.at(-1).end = text.length;
    else highlights.push({ start, end: text.length });
  }
  return { text, highlights };
};

/** Keeps the end of `graphemes`, starting after a space or a punctuation mark if it has one. */
const trimLeadingContext = (graphemes) => {
  let width = 0;
  const cutIndex = graphemes.findLastIndex((grapheme) => {
    width += getWidth(grapheme);
    return width > LEADING_CONTEXT_WIDTH;
  });
  if (cutIndex === -1) return graphemes;
  const context = graphemes.slice(cutIndex);
  const separatorIndex = context.findIndex(({ text }) => /[\s，。！？；：、]/.test(text));
  return [ELLIPSIS, ...context.slice(separatorIndex + 1)];
};

/** Returns `{text, highlights}` for the whole of `text`. */
export const highlightText = (text, terms) => joinGraphemes(markGraphemes(text, terms));

/** Returns `{text, highlights}` for the part of `text` around its first match. */
export const highlightExcerpt = (text, terms) => {
  const leadingContext = [];
  const excerpt = [];
  let width = 0;
  for (const grapheme of markGraphemes(text, terms)) {
    if (excerpt.length === 0 && !grapheme.isMatch) {
      leadingContext.push(grapheme);
    } else if (width < SNIPPET_WIDTH) {
      excerpt.push(grapheme);
      width += getWidth(grapheme);
    } else {
      excerpt.push(ELLIPSIS);
      break;
    }
  }
  return joinGraphemes([...trimLeadingContext(leadingContext), ...excerpt]);
};
