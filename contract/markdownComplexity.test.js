import { describe, expect, it } from 'vitest';

import { isMarkdownTooComplex } from './markdownComplexity.js';

describe('isMarkdownTooComplex', () => {
  it.each([
    ['7 nested quotes', '>>>>>>> a'],
    ['7 nested lists on one line', '1. - + * 2) - - a'],
    ['a list item indented by 6 levels', `${' '.repeat(24)}- a`],
    ['nested quotes after a carriage return', 'a\r>>>>>>> a'],
    ['1,001 emphasis markers in a paragraph', 'a_'.repeat(1001)],
    ['50,000 exclamation marks', '!'.repeat(50_000)],
    ['25 paragraphs of 999 markers', `${'a*'.repeat(999)}\n\n`.repeat(25)],
    [
      'a table of 100 columns and 20,000 short rows',
      `${'|a'.repeat(100)}\n${'|-'.repeat(100)}\n${'a\n'.repeat(20_000)}`,
    ],
  ])('returns true for %s', (_, markdown) => {
    expect(isMarkdownTooComplex(markdown)).toBe(true);
  });

  it.each([
    ['6 nested quotes', '>>>>>> a'],
    ['a rule of spaced hyphens', '- '.repeat(20)],
    ['a signature aligned with spaces', `${' '.repeat(60)}编辑部`],
    ['25,000 lines without markers', '字\n'.repeat(25_000)],
    ['1,000 formatted paragraphs', '**注意：**见[官网](https://example.com)\n\n'.repeat(1000)],
    ['a table of 5 columns and 100 rows', '| a | b | c | d | e |\n'.repeat(100)],
  ])('returns false for %s', (_, markdown) => {
    expect(isMarkdownTooComplex(markdown)).toBe(false);
  });
});
