import { foldText } from '../../text/foldText.js';
import { CJK_CHARACTER, WORD, WORD_START } from '../searchIndex/tokens.js';

// These symbols stay with a word, as in T&T, C++ and 13%. Other punctuation separates terms.
const TERM_PATTERN = new RegExp(`${CJK_CHARACTER}+|${WORD}(?:[&+#%]${WORD}?)*`, 'gu');
const STARTS_WITH_WORD = new RegExp(`^${WORD_START}`, 'u');
const ENDS_WITH_WORD = new RegExp(`${WORD_START}$`, 'u');

/** The folded terms that a result must contain. Symbols that stand alone are a term too. */
export const parseTerms = (query) => {
  const chunks = foldText(query).match(/\S+/g) ?? [];
  return [...new Set(chunks.flatMap((chunk) => chunk.match(TERM_PATTERN) ?? chunk))];
};

/** The ranges of `term` in `foldedText`. A word matches only where a word starts. */
export const findTermRanges = (foldedText, term) => {
  const isWord = STARTS_WITH_WORD.test(term);
  const ranges = [];
  let start = foldedText.indexOf(term);
  while (start !== -1) {
    const isInsideWord = isWord && ENDS_WITH_WORD.test(foldedText.substring(start - 2, start));
    if (!isInsideWord) ranges.push({ start, end: start + term.length });
    start = foldedText.indexOf(term, start + term.length);
  }
  return ranges;
};
