import { expect, test } from 'vitest';

import { convertCityName } from './convertCityName.js';

test.each([
  ['温哥华', '溫哥華'],
  ['素里', '素里'],
  ['列克星敦', '列克星敦'],
  ['北干巴鲁', '北干巴魯'],
])('converts %s to %s', (nameZh, expectedName) => {
  expect(convertCityName(nameZh)).toBe(expectedName);
});
