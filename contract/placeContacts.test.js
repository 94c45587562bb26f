import { describe, expect, it } from 'vitest';

import { describeIssue } from './fieldErrors.js';
import { phoneSchema, websiteSchema } from './placeContacts.js';

const getErrorCode = (schema, input) => describeIssue(schema.safeParse(input).error.issues[0]).code;

describe('websiteSchema', () => {
  it.each([
    ['example.com', 'https://example.com/'],
    [' ＷＷＷ．Example。com ', 'https://www.example.com/'],
    ['HTTP://example.com/Menu?lang=zh', 'http://example.com/Menu?lang=zh'],
    ['example.com:8080/a', 'https://example.com:8080/a'],
    ['\u3000', null],
  ])('normalizes %j to %j', (input, expectedUrl) => {
    expect(websiteSchema.parse(input)).toBe(expectedUrl);
  });

  it.each([
    'javascript:alert(1)',
    'ｊａｖａｓｃｒｉｐｔ：alert(1)',
    'ftp://example.com',
    'owner@example.com',
    'example',
    'example.com/a b',
  ])('rejects %j', (input) => {
    expect(getErrorCode(websiteSchema, input)).toBe('invalid_url');
  });
});

describe('phoneSchema', () => {
  it.each([
    ['(416) 555-0123', '4165550123'],
    ['（４１６）５５５－０１２３', '4165550123'],
    ['\u202a+1 416.555.0123\u202c', '+14165550123'],
    ['416-555-0123, Ext. 12', '4165550123,12'],
    ['416 555 0123 转 12', '4165550123,12'],
    ['4165550123,12', '4165550123,12'],
    ['', null],
  ])('normalizes %j to %j', (input, expectedPhone) => {
    expect(phoneSchema.parse(input)).toBe(expectedPhone);
  });

  it.each(['call me', '12345', '416+5550123', '*21*4165550123#', '4165550123 / 9055550123'])(
    'rejects %j',
    (input) => {
      expect(getErrorCode(phoneSchema, input)).toBe('invalid_phone');
    },
  );
});
