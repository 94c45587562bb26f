import { describe, expect, it } from 'vitest';

import { findLinks, parseShareUrl } from './links.js';

const PUBLIC_URL = 'https://guzhi.example';
const ID = '3f0c2c1e-7b0a-4d5e-9a41-0c6f1d2e3a4b';

describe('findLinks', () => {
  it.each([
    ['详情见https://example.com/a，很好', ['https://example.com/a']],
    ['（https://example.com/a）。', ['https://example.com/a']],
    ['“https://example.com/a?b=1”', ['https://example.com/a?b=1']],
    ['👉https://example.com/a👈', ['https://example.com/a']],
    ['See (http://example.com/a).', ['http://example.com/a']],
    [`看guzhi://share/post/${ID}这个`, [`guzhi://share/post/${ID}`]],
    ['javascript:alert(1) ftp://example.com mei@example.com //example.com', []],
  ])('finds the links in %j', (text, expectedUrls) => {
    expect(findLinks(text).map((link) => link.url)).toEqual(expectedUrls);
  });

  it.each([
    'https://zh.wikipedia.org/wiki/多伦多',
    'https://zh.wikipedia.org/wiki/伦敦_(安大略省)',
    'https://baike.baidu.com/item/多伦多/33226',
    'https://www.google.com/search?q=牙医+北约克&hl=zh',
    'https://example.com/指南/新移民手册.pdf',
  ])('keeps the Han characters of %s', (url) => {
    expect(findLinks(`详情见${url}，很好`)).toMatchObject([{ url }]);
  });

  it.each([
    'https://example.com/',
    'https://example.com/visa/',
    'https://example.com/?token=YQ==',
    'https://en.wikipedia.org/wiki/Toronto',
  ])('ends %s at the Chinese text that follows it', (url) => {
    expect(findLinks(`${url}上面有说明`)).toMatchObject([{ url }]);
  });

  it('returns offsets into the original text after astral characters', () => {
    const text = '𠮷野家😋https://example.com/a很好';

    const [{ startIndex, endIndex }] = findLinks(text);

    expect(text.slice(startIndex, endIndex)).toBe('https://example.com/a');
  });
});

describe('parseShareUrl', () => {
  it.each([
    `${PUBLIC_URL}/share/event/${ID}`,
    `${PUBLIC_URL}/share/event/${ID}?from=groupmessage`,
    `${PUBLIC_URL}/share/event/${ID}/`.toUpperCase(),
    `guzhi://share/event/${ID}`,
  ])('parses %s', (url) => {
    expect(parseShareUrl(PUBLIC_URL, url)).toEqual({ type: 'event', id: ID });
  });

  it.each([
    `https://guzhi.example.other.example/share/event/${ID}`,
    `${PUBLIC_URL}/share/user/${ID}`,
    `${PUBLIC_URL}/share/event/${ID}0`,
  ])('returns null for %s', (url) => {
    expect(parseShareUrl(PUBLIC_URL, url)).toBeNull();
  });
});
