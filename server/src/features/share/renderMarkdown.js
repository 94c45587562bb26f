import { buildShareUrl } from '@guzhi/contract/links';
import { getParagraphLayout, parseMarkdown } from '@guzhi/contract/markdown';
import { html } from 'hono/html';

import { renderImage } from './renderImage.js';

const THUMBNAIL_SIZE = { width: 56, height: 56 };

const renderNodes = (nodes, scope) => nodes.map((node) => RENDERERS[node.type](node, scope));

const renderChildren = (node, scope) => renderNodes(node.children, scope);

// The summary of an untitled post quotes its body, which a public page never shows.
const getPreviewLabel = ({ type, isAvailable, title }, t) => {
  if (!isAvailable) return t('sharePage.unavailableTitle');
  return type === 'post' ? t('sharePage.untitledPost') : title;
};

const renderPreviewCard = (preview, { config, t }) =>
  html`<a class="card" href="${buildShareUrl(config.publicUrl, preview)}">
    ${preview.type !== 'post' && preview.imageUrl && renderImage(config, { url: preview.imageUrl, ...THUMBNAIL_SIZE })}
    <span
      ><small>${t(`sharePage.types.${preview.type}`)}</small>${getPreviewLabel(preview, t)}</span
    >
  </a>`;

const renderParagraph = (node, scope) => {
  const { previews, isTextShown } = getParagraphLayout(node, scope.linkPreviews);
  const text = isTextShown && html`<p>${renderChildren(node, scope)}</p>`;
  return html`${text}${previews.map((preview) => renderPreviewCard(preview, scope))}`;
};

const renderLink = (node, scope) => {
  const preview = scope.linkPreviews.find(({ url }) => url === node.url);
  const url = preview ? buildShareUrl(scope.config.publicUrl, preview) : node.url;
  const bareLabel = preview ? getPreviewLabel(preview, scope.t) : url;
  const label = node.children.length > 0 ? renderChildren(node, scope) : bareLabel;
  return html`<a href="${url}">${label}</a>`;
};

const renderFigure = ({ mediaId, caption }, { config, images }) => {
  const image = images.find(({ id }) => id === mediaId);
  if (!image) return caption;
  return html`<figure>
    ${renderImage(config, image)}
    <figcaption>${caption}</figcaption>
  </figure>`;
};

const renderTable = ({ children: [header, ...rows] }, scope) =>
  html`<table tabindex="0">
    <tr>
      ${header.children.map((cell) => html`<th>${renderChildren(cell, scope)}</th>`)}
    </tr>
    ${renderNodes(rows, scope)}
  </table>`;

const RENDERERS = {
  // The article's title is the page's only h1.
  heading: (node, scope) =>
    node.depth <= 2
      ? html`<h2>${renderChildren(node, scope)}</h2>`
      : html`<h3>${renderChildren(node, scope)}</h3>`,
  paragraph: renderParagraph,
  quote: (node, scope) => html`<blockquote>${renderChildren(node, scope)}</blockquote>`,
  list: (node, scope) =>
    node.start === null
      ? html`<ul>
          ${renderChildren(node, scope)}
        </ul>`
      : html`<ol start="${node.start}">
          ${renderChildren(node, scope)}
        </ol>`,
  listItem: (node, scope) => html`<li>${renderChildren(node, scope)}</li>`,
  table: renderTable,
  tableRow: (node, scope) =>
    html`<tr>
      ${renderChildren(node, scope)}
    </tr>`,
  tableCell: (node, scope) => html`<td>${renderChildren(node, scope)}</td>`,
  codeBlock: ({ text }) => html`<pre>${text}</pre>`,
  rule: () => html`<hr />`,
  image: renderFigure,
  text: ({ text }) => (text === '\n' ? html`<br />` : text),
  code: ({ text }) => html`<code>${text}</code>`,
  strong: (node, scope) => html`<strong>${renderChildren(node, scope)}</strong>`,
  em: (node, scope) => html`<em>${renderChildren(node, scope)}</em>`,
  del: (node, scope) => html`<del>${renderChildren(node, scope)}</del>`,
  link: renderLink,
};

/** `scope` is `{config, t, images, linkPreviews}`. */
export const renderMarkdown = (markdown, scope) =>
  html`<div class="prose">${renderNodes(parseMarkdown(markdown), scope)}</div>`;
