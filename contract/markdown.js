import { Marked } from 'marked';

import { APP_SCHEME, findLinks } from './links.js';
import { isMarkdownTooComplex } from './markdownComplexity.js';

/*
 * Reduces Markdown to the nodes that the app and the share page draw.
 *
 * With `children`: heading {depth}, paragraph, quote, list {start: number or null}, listItem,
 * table, tableRow (the first is the header), tableCell, strong, em, del, link {url}.
 * Without: text {text}, code {text}, codeBlock {text}, rule, image {mediaId or null, caption}.
 * A link with no children is a bare URL.
 */

const IMAGE_REFERENCE = /^media:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const ALLOWED_URL = new RegExp(`^(https?://|${APP_SCHEME}://share/)`, 'i');
const STRONG_SPAN = /^\*\*([^\s*](?:[^\n*]*[^\s*])?)\*\*(?!\*)/;

// A tokenizer returns undefined for "no token", and false to defer to marked's own.
const marked = new Marked({
  breaks: true,
  tokenizer: {
    html: () => undefined,
    tag: () => undefined,
    // `findLinks` detects bare URLs instead, because it ends them at Chinese text.
    url: () => undefined,
    // Chinese writes ranges with a single tilde, as in 3~5天.
    del: (source) => (source.startsWith('~~') ? false : undefined),
    // CommonMark needs a space after `**注意：**`, and Chinese has none.
    emStrong(source) {
      const [raw, text] = STRONG_SPAN.exec(source) ?? [];
      return raw ? { type: 'strong', raw, text, tokens: this.lexer.inlineTokens(text) } : false;
    },
  },
});

const createText = (text) => ({ type: 'text', text });

const convertTokens = (tokens) =>
  tokens.flatMap((token) => CONVERTERS[token.type]?.(token) ?? createText(token.raw));

const createParent = (type, { tokens }) => ({ type, children: convertTokens(tokens) });

const splitAtLinks = (text) => {
  const nodes = [];
  let index = 0;
  for (const { url, startIndex, endIndex } of findLinks(text)) {
    nodes.push(createText(text.slice(index, startIndex)), { type: 'link', url, children: [] });
    index = endIndex;
  }
  return [...nodes, createText(text.slice(index))].filter((node) => node.text !== '');
};

const isBlank = (node) => node.type === 'text' && node.text.trim() === '';

const createParagraphs = (nodes) => {
  const startIndex = nodes.findIndex((node) => !isBlank(node));
  const endIndex = nodes.findLastIndex((node) => !isBlank(node)) + 1;
  return startIndex === -1
    ? []
    : [{ type: 'paragraph', children: nodes.slice(startIndex, endIndex) }];
};

/** Native text cannot hold a full-width image, so each image splits its paragraph. */
const convertParagraph = ({ tokens }) => {
  const blocks = [];
  let inlineNodes = [];
  for (const node of convertTokens(tokens)) {
    if (node.type === 'image') {
      blocks.push(...createParagraphs(inlineNodes), node);
      inlineNodes = [];
    } else {
      inlineNodes.push(node);
    }
  }
  return [...blocks, ...createParagraphs(inlineNodes)];
};

const convertLink = ({ href, text, tokens }) => {
  if (!ALLOWED_URL.test(href)) return convertTokens(tokens);
  const label = convertTokens(tokens).map((node) => (node.url ? createText(node.url) : node));
  return { type: 'link', url: href, children: text === href ? [] : label };
};

const convertTableRow = (cells) => ({
  type: 'tableRow',
  children: cells.map((cell) => createParent('tableCell', cell)),
});

const CONVERTERS = {
  space: () => [],
  def: () => [],
  checkbox: () => [],
  hr: () => ({ type: 'rule' }),
  code: ({ text }) => ({ type: 'codeBlock', text }),
  heading: (token) => ({ ...createParent('heading', token), depth: token.depth }),
  paragraph: convertParagraph,
  blockquote: (token) => createParent('quote', token),
  list: ({ ordered, start, items }) => ({
    type: 'list',
    start: ordered ? start : null,
    children: items.map((item) => createParent('listItem', item)),
  }),
  table: ({ header, rows }) => ({
    type: 'table',
    children: [header, ...rows].map(convertTableRow),
  }),
  // In a list item, marked gives a paragraph the type `text`.
  text: (token) => (token.tokens ? convertParagraph(token) : splitAtLinks(token.text)),
  escape: ({ text }) => createText(text),
  br: () => createText('\n'),
  codespan: ({ text }) => ({ type: 'code', text }),
  strong: (token) => createParent('strong', token),
  em: (token) => createParent('em', token),
  del: (token) => createParent('del', token),
  link: convertLink,
  image: ({ href, text }) => ({
    type: 'image',
    mediaId: IMAGE_REFERENCE.exec(href)?.[1] ?? null,
    caption: text,
  }),
};

/** A save refuses Markdown that is too complex, but the editor's preview also gets unsaved text. */
export const parseMarkdown = (markdown) =>
  isMarkdownTooComplex(markdown)
    ? createParagraphs([createText(markdown)])
    : convertTokens(marked.lexer(markdown));

export const buildImageMarkdown = (mediaId, caption = '') => `![${caption}](media:${mediaId})`;

/** Every node of `type` in `nodes`, at any depth, in reading order. */
export const findNodes = (nodes, type) =>
  nodes.flatMap((node) => (node.type === type ? node : findNodes(node.children ?? [], type)));

const LINE_NODE_TYPES = ['heading', 'paragraph', 'tableCell', 'codeBlock', 'image'];

const getNodeText = (node) => {
  const text = node.children?.map(getNodeText).join('') ?? node.text ?? node.caption ?? '';
  return LINE_NODE_TYPES.includes(node.type) ? `${text}\n` : text;
};

/** The words of `nodes`, one block a line, without markup or URLs. */
export const getPlainText = (nodes) => nodes.map(getNodeText).join('').trim();

/**
 * The preview cards that follow a paragraph. `isTextShown` is false when the paragraph is only a
 * link, which its card replaces.
 */
export const getParagraphLayout = ({ children }, linkPreviews) => {
  const urls = findNodes(children, 'link').map((link) => link.url);
  const previews = linkPreviews.filter((preview) => urls.includes(preview.url));
  const isLinkOnly = children.length === 1 && children[0].type === 'link';
  return { previews, isTextShown: previews.length === 0 || !isLinkOnly };
};
