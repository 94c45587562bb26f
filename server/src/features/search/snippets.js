import { foldText } from '../../text/foldText.js';
import { highlightExcerpt } from './highlights.js';
import { findTermRanges } from './terms.js';

const countMatchedTerms = (text, terms) => {
  const foldedText = foldText(text);
  return terms.filter((term) => findTermRanges(foldedText, term).length > 0).length;
};

/** The first of the lines that contain the most terms, or null if none contains any. */
const findBestLine = (lines, terms) => {
  let best = { line: null, termCount: 0 };
  for (const line of lines) {
    const termCount = countMatchedTerms(line, terms);
    if (termCount === terms.length) return line;
    if (termCount > best.termCount) best = { line, termCount };
  }
  return best.line;
};

/** Returns null when only a title matched. A passage in the reader's `locale` wins a tie. */
export const buildSnippet = ({ sourceType, passages }, terms, locale) => {
  const orderedPassages = [
    ...passages.filter((passage) => passage.locale === locale),
    ...passages.filter((passage) => passage.locale !== locale),
  ];
  const line = findBestLine(
    orderedPassages.flatMap(({ text }) => text.split('\n')),
    terms,
  );
  return line && { source: sourceType, ...highlightExcerpt(line.trim(), terms) };
};
