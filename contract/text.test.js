import { describe, expect, it } from 'vitest';

import { describeIssue } from './fieldErrors.js';
import { createOptionalTextSchema, createTextSchema, truncateText } from './text.js';

const FAMILY_EMOJI = '👨‍👩‍👧';

const getFieldError = (schema, text) => describeIssue(schema.safeParse(text).error.issues[0]);

describe('createTextSchema', () => {
  const schema = createTextSchema({ min: 10, max: 40 });

  it('counts a multi-code-point emoji as one grapheme', () => {
    expect(schema.parse(FAMILY_EMOJI.repeat(10))).toBe(FAMILY_EMOJI.repeat(10));
  });

  it('trims the text and keeps its width, case and script', () => {
    expect(schema.parse('\u3000 Ｇ２ Road Test 請問 ')).toBe('Ｇ２ Road Test 請問');
  });

  it.each([
    ['5 emoji', FAMILY_EMOJI.repeat(5), { code: 'too_short', limit: 10 }],
    ['41 characters', '字'.repeat(41), { code: 'too_long', limit: 40 }],
    ['only U+3000', '\u3000\u3000', { code: 'required' }],
    ['only invisible characters', '\u200b\u3164', { code: 'required' }],
    ['U+0000', 'long enough\u0000text', { code: 'invalid_characters' }],
    ['an unpaired surrogate', 'long enough\ud83dtext', { code: 'invalid_characters' }],
    ['a grapheme of 17 code points', `a${'\u0301'.repeat(16)}`, { code: 'invalid_characters' }],
  ])('refuses %s', (_, text, expectedError) => {
    expect(getFieldError(schema, text)).toEqual(expectedError);
  });

  it('refuses indexed text whose normalized key exceeds 1000 bytes', () => {
    const indexedSchema = createTextSchema({ max: 40, isIndexed: true });

    expect(getFieldError(indexedSchema, 'ﷺ'.repeat(40))).toEqual({ code: 'invalid_characters' });
  });
});

describe('createOptionalTextSchema', () => {
  it.each([
    [' \u3000', null],
    [null, null],
    [undefined, undefined],
  ])('parses %j as %j', (text, expected) => {
    expect(createOptionalTextSchema({ max: 5 }).parse(text)).toBe(expected);
  });
});

describe('truncateText', () => {
  it('cuts between graphemes', () => {
    expect(truncateText(FAMILY_EMOJI.repeat(3), 2)).toBe(`${FAMILY_EMOJI.repeat(2)}…`);
  });

  it('returns text at the limit unchanged', () => {
    expect(truncateText('你好', 2)).toBe('你好');
  });
});
