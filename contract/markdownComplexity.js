// marked's time is exponential in the depth of quotes, and quadratic in the markers of one block.
const MAX_NESTING_DEPTH = 6;
const MAX_PARSE_COST = 1_000_000;

const INDENT_WIDTH = 4;
const LINE_PREFIX = /^(?:[ \t>]|(?:[-+*]|\d{1,9}[.)])[ \t])*/;
const CONTAINER_MARKER = /[-+*.)>]/g;
const SPACED_RULE = /^(?:[- ]+|[* ]+)$/;
const COSTLY_MARKER = /[*_~`[!|>]/g;
const BLANK_LINE = /\n *\n/;

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

const getNestingDepth = (line) => {
  if (SPACED_RULE.test(line)) return 0;
  const prefix = LINE_PREFIX.exec(line)[0].trimEnd();
  const indentWidth = prefix.length - prefix.trimStart().length;
  return Math.floor(indentWidth / INDENT_WIDTH) + countMatches(prefix, CONTAINER_MARKER);
};

const estimateParseCost = (block) => {
  const markerCount = countMatches(block, COSTLY_MARKER);
  return markerCount * (markerCount + countMatches(block, /\n/g));
};

/** Whether parsing `markdown` could block the thread for seconds. The check takes linear time. */
export const isMarkdownTooComplex = (markdown) => {
  const lines = markdown.split(/\r\n?|\n/);
  if (lines.some((line) => getNestingDepth(line) > MAX_NESTING_DEPTH)) return true;

  const blocks = lines.join('\n').split(BLANK_LINE);
  return blocks.reduce((sum, block) => sum + estimateParseCost(block), 0) > MAX_PARSE_COST;
};
