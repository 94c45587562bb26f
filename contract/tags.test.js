import { describe, expect, it } from 'vitest';

import { describeIssue } from './fieldErrors.js';
import { normalizeTag, tagListSchema } from './tags.js';

describe('normalizeTag', () => {
  it.each([
    ['ＵｏｆＴ', 'uoft'],
    ['＃uoft', 'uoft'],
    [' #UofT ', 'uoft'],
    ['#租房#', '租房'],
    ['C#', 'c#'],
    ['road\u3000 test', 'road test'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeTag(text)).toBe(expected);
  });
});

describe('tagListSchema', () => {
  it('removes duplicates before it applies the count limit', () => {
    const tags = ['ＵｏｆＴ', '＃uoft', ' #UofT ', 'a', 'b', 'c', 'd'];

    expect(tagListSchema.parse(tags)).toEqual(['uoft', 'a', 'b', 'c', 'd']);
  });

  it.each([
    [['a', 'b', 'c', 'd', 'e', 'f'], { code: 'too_many', limit: 5 }],
    [['字'.repeat(21)], { code: 'too_long', limit: 20 }],
    [['#'], { code: 'required' }],
  ])('refuses %j', (tags, expectedError) => {
    expect(describeIssue(tagListSchema.safeParse(tags).error.issues[0])).toEqual(expectedError);
  });
});
