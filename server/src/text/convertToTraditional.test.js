import { Converter } from 'opencc-js/cn2t';
import { from } from 'opencc-js/preset/cn2t';
import { expect, test } from 'vitest';

import { convertToTraditional } from './convertToTraditional.js';

const SAMPLE_COUNT = 50;

test.each([
  ['a character by its phrase', '理发店的发展', '理髮店的發展'],
  ["to Taiwan's variants", '里面的面条', '裡面的麵條'],
  ['a phrase that has a compatibility ideograph', '\uF9E4发', '理髮'],
  ['a character of two code units', '𫚉鱼', '魟魚'],
  ['nothing in a text without Chinese', 'Toronto | 2027 🍜', 'Toronto | 2027 🍜'],
  ['nothing in an empty text', '', ''],
])('converts %s', (_, text, expectedText) => {
  expect(convertToTraditional([text])).toEqual([expectedText]);
});

test('matches no phrase across two texts', () => {
  expect(convertToTraditional(['理', '发', '理发'])).toEqual(['理', '發', '理髮']);
});

test("agrees with OpenCC's whole converter on every dictionary entry", () => {
  const convertWithWholeDictionaries = Converter({ from: 'cn', to: 'tw' });
  const entries = from.cn.flat().flatMap((dictionary) => dictionary.split('|'));
  const sources = entries.map((entry) => entry.split(' ')[0]);

  for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex += 1) {
    const text = sources.filter((_, index) => index % SAMPLE_COUNT === sampleIndex).join('');

    expect(convertToTraditional([text])).toEqual([convertWithWholeDictionaries(text)]);
  }
});
