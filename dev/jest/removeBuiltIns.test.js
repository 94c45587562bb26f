test.each([
  ['Array.prototype', 'toSorted', Array.prototype],
  ['Array', 'fromAsync', Array],
  ['Object', 'groupBy', Object],
  ['Map', 'groupBy', Map],
  ['an iterator', 'map', [].values()],
  ['globalThis', 'crypto', globalThis],
  ['Intl', 'Segmenter', Intl],
  ['Intl', 'PluralRules', Intl],
  ['Intl', 'RelativeTimeFormat', Intl],
  ['Intl', 'ListFormat', Intl],
])('%s has no %s, as on Hermes', (objectName, propertyName, object) => {
  expect(object[propertyName]).toBeUndefined();
});

test('keeps Intl.NumberFormat, which Hermes implements', () => {
  expect(new Intl.NumberFormat('en').format(1500)).toBe('1,500');
});
