import { describe, expect, test } from 'vitest';

import { convertInterfaceText } from './convertInterfaceText.js';
import { buildTraditionalFiles, LOCALE_DIRECTORIES, readLocaleFiles } from './localeFiles.js';

test.each(LOCALE_DIRECTORIES)('%s/zh-Hant is generated from the current zh-Hans', (directory) => {
  const failureMessage = `${directory}/zh-Hant is stale. Run "npm run locales".`;

  expect(readLocaleFiles(directory, 'zh-Hant'), failureMessage).toEqual(
    buildTraditionalFiles(directory),
  );
});

describe('convertInterfaceText', () => {
  test('converts vocabulary as well as characters', () => {
    expect(convertInterfaceText('视频设置')).toBe('影片設定');
  });

  test('keeps account deletion distinct from sign-out', () => {
    expect(['注销账号', '退出登录'].map(convertInterfaceText)).toEqual(['註銷帳號', '登出']);
  });

  test('applies the longest matching override', () => {
    expect(convertInterfaceText('手机号码')).toBe('手機號碼');
  });

  test('preserves keys and placeholders', () => {
    expect(convertInterfaceText('"replyTo": "回复 {{name}}"')).toBe('"replyTo": "回覆 {{name}}"');
  });
});
