import { ERROR_STATUSES } from '@guzhi/contract/errorCodes';
import { FIELD_ERROR_CODES } from '@guzhi/contract/fieldErrors';
import { getLocales } from 'expo-localization';

import en from './en';
import { getDeviceLocale } from './i18n';
import zhHans from './zh-Hans';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageTag: 'en-CA' }]) }));

const flattenMessages = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );

// Chinese has no singular form, so `_one` keys exist in English only.
const getPlaceholdersByKey = (messages) =>
  Object.fromEntries(
    flattenMessages(messages)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, message]) => [key, [...new Set(message.match(/{{.+?}}/g))].sort()]),
  );

describe('translations', () => {
  it('has the same keys and placeholders in both languages', () => {
    expect(getPlaceholdersByKey(zhHans)).toEqual(getPlaceholdersByKey(en));
  });

  it('has an English singular for every plural', () => {
    const keys = flattenMessages(en).map(([key]) => key);
    const expectedKeys = keys
      .filter((key) => key.endsWith('_other'))
      .map((key) => key.replace(/_other$/, '_one'));

    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  });

  it('translates every API error code', () => {
    const expectedCodes = [...Object.keys(ERROR_STATUSES), 'network_error', 'timeout', 'cancelled'];

    expect(Object.keys(en.errors.codes).sort()).toEqual(expectedCodes.sort());
  });

  it('translates every field error code', () => {
    expect(Object.keys(en.errors.fields).sort()).toEqual([...FIELD_ERROR_CODES].sort());
  });
});

describe('getDeviceLocale', () => {
  it.each([
    ['zh-Hant-HK', 'zh', 'traditional'],
    ['zh-TW', 'zh', 'traditional'],
    ['zh-Hans-CA', 'zh', 'simplified'],
    ['zh-Hans-HK', 'zh', 'simplified'],
    ['fr-FR', 'en', 'simplified'],
  ])('maps %s to %s with %s script', (languageTag, language, chineseScript) => {
    getLocales.mockReturnValue([{ languageTag }]);

    expect(getDeviceLocale()).toEqual({ language, chineseScript });
  });
});
