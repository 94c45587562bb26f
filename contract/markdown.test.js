import { describe, expect, it } from 'vitest';

import {
  buildImageMarkdown,
  findNodes,
  getParagraphLayout,
  getPlainText,
  parseMarkdown,
} from './markdown.js';

const ID = '0b9f1c1e-5a4b-4c56-8a2d-3f6e7d8c9b0a';
const PLACE_LINK = `guzhi://share/place/${ID}`;

const parseNodes = (markdown, type) => findNodes(parseMarkdown(markdown), type);

describe('parseMarkdown', () => {
  it.each(['<script>alert(1)</script>', 'a <b>b</b> &amp; c', '3~5天或7~9天'])(
    'keeps %s as text',
    (markdown) => {
      expect(getPlainText(parseMarkdown(markdown))).toBe(markdown);
    },
  );

  it('parses strong text that ends in Chinese punctuation', () => {
    expect(getPlainText(parseNodes('**注意：**请带护照', 'strong'))).toBe('注意：');
  });

  it('ends a bare URL at Chinese text', () => {
    expect(parseNodes('详情见https://example.com/a，很好', 'link')).toMatchObject([
      { url: 'https://example.com/a' },
    ]);
  });

  it.each(['javascript:alert(1)', 'tel:911', '/relative', 'guzhi://settings'])(
    'reduces a link to %s to its label',
    (url) => {
      expect(parseMarkdown(`[label](${url})`)).toEqual(parseMarkdown('label'));
    },
  );

  it('splits a paragraph at an image', () => {
    expect(parseMarkdown(`before ${buildImageMarkdown(ID, 'caption')} after`)).toMatchObject([
      { type: 'paragraph' },
      { type: 'image', mediaId: ID, caption: 'caption' },
      { type: 'paragraph' },
    ]);
  });

  it('drops the address of an external image', () => {
    expect(parseMarkdown('![a](https://example.com/a.png)')).toEqual([
      { type: 'image', mediaId: null, caption: 'a' },
    ]);
  });

  it('returns plain text for Markdown that is too complex', () => {
    const markdown = '>'.repeat(50_000);

    expect(getPlainText(parseMarkdown(markdown))).toBe(markdown);
  });
});

describe('getPlainText', () => {
  it('puts each block on a line, without markup', () => {
    const markdown = '## 标题\n\n- **一**项\n- [二](https://example.com)\n\n> 引文';

    expect(getPlainText(parseMarkdown(markdown))).toBe('标题\n一项\n二\n引文');
  });
});

describe('getParagraphLayout', () => {
  const previews = [{ url: PLACE_LINK }];

  it.each([
    [PLACE_LINK, { previews, isTextShown: false }],
    [`推荐[这家](${PLACE_LINK})`, { previews, isTextShown: true }],
    ['https://example.com', { previews: [], isTextShown: true }],
  ])('lays out %s', (markdown, expectedLayout) => {
    expect(getParagraphLayout(parseMarkdown(markdown)[0], previews)).toEqual(expectedLayout);
  });
});
