import { insertBlock, markBold, toggleLinePrefix } from './markdownEdits';

const createCursor = (index) => ({ start: index, end: index });

test.each([
  ['a\nb', 'a\n## b'],
  ['a\n## b', 'a\nb'],
  ['a\n- b', 'a\n## b'],
])('toggleLinePrefix turns %j into %j', (text, expectedText) => {
  expect(toggleLinePrefix(text, createCursor(text.length), '## ')).toBe(expectedText);
});

test('markBold wraps each selected line and leaves spaces outside', () => {
  expect(markBold('a b \nc', { start: 1, end: 6 }, 'text')).toBe('a **b** \n**c**');
});

test('markBold inserts the placeholder at a cursor', () => {
  expect(markBold('a', createCursor(1), 'text')).toBe('a**text**');
});

test.each([
  ['', 0, 'block\n\n'],
  ['one\ntwo', 1, 'one\n\nblock\n\ntwo'],
  ['one', 99, 'one\n\nblock\n\n'],
])('insertBlock in %j at index %i gives %j', (text, index, expectedText) => {
  expect(insertBlock(text, createCursor(index), 'block')).toBe(expectedText);
});
