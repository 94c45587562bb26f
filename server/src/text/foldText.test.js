import { expect, it } from 'vitest';

import { foldText } from './foldText.js';

it.each([
  ['留學', '留学'],
  ['牙醫', '牙医'],
  ['Ｇ２路考', 'g2路考'],
  ['Montréal', 'montreal'],
  ['帳號', '账号'],
  ['한국', '한국'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it('folds a character the same alone and inside a phrase', () => {
  expect(foldText('乾隆')).toContain(foldText('乾'));
});
