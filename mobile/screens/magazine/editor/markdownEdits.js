// Each edit takes the body and its `{start, end}` selection, and returns the new body.

const LINE_PREFIX = /^(#{1,6}|-|>) /;

const findLineStart = (text, index) => text.slice(0, index).lastIndexOf('\n') + 1;

const findLineEnd = (text, index) => `${text}\n`.indexOf('\n', Math.min(index, text.length));

export const toggleLinePrefix = (text, { start }, prefix) => {
  const lineStart = findLineStart(text, start);
  const remainder = text.slice(lineStart);
  const nextPrefix = remainder.startsWith(prefix) ? '' : prefix;
  return text.slice(0, lineStart) + nextPrefix + remainder.replace(LINE_PREFIX, '');
};

/** With nothing selected, it inserts `placeholder` in bold. */
export const markBold = (text, { start, end }, placeholder) => {
  const selectedText = text.slice(start, end) || placeholder;
  return text.slice(0, start) + selectedText.replace(/\S(.*\S)?/g, '**$&**') + text.slice(end);
};

/** Adds `block` as a paragraph after the cursor's line. */
export const insertBlock = (text, { end }, block) => {
  const lineEnd = findLineEnd(text, end);
  const precedingText = text.slice(0, lineEnd).trimEnd();
  return `${precedingText}\n\n${block}\n\n`.trimStart() + text.slice(lineEnd).trimStart();
};
