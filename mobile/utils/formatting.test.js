import i18n from '../locales/i18n';
import { formatRelativeTime } from './dates';
import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

const translateToEnglish = i18n.getFixedT('en');
const translateToChinese = i18n.getFixedT('zh-Hans');

describe('formatRelativeTime', () => {
  const now = new Date(2027, 2, 20, 12, 0);

  it.each([
    ['2027-03-20T12:05', 'Just now', '刚刚'],
    ['2027-03-20T11:01', '59 min ago', '59 分钟前'],
    ['2027-03-19T13:00', '23 h ago', '23 小时前'],
    ['2027-03-19T08:00', 'Yesterday', '昨天'],
    ['2027-03-18T23:00', '2 days ago', '2 天前'],
    ['2027-01-05T12:00', 'Jan 5', '1月5日'],
    ['2026-12-31T12:00', 'Dec 31, 2026', '2026年12月31日'],
  ])('formats %s as "%s"', (timestamp, expectedEnglish, expectedChinese) => {
    expect(formatRelativeTime(timestamp, translateToEnglish, now)).toBe(expectedEnglish);
    expect(formatRelativeTime(timestamp, translateToChinese, now)).toBe(expectedChinese);
  });
});

describe('getErrorMessage', () => {
  it.each([
    [1, '1 second.'],
    [45, '45 seconds.'],
    [61, '2 minutes.'],
    [7200, '2 hours.'],
  ])('states the delay of a 429 with Retry-After %d', (retryAfterSec, expectedDelay) => {
    const message = getErrorMessage({ code: 'rate_limited', retryAfterSec }, translateToEnglish);

    expect(message).toBe(`Too many attempts. Try again in ${expectedDelay}`);
  });

  it('returns the generic message for an unknown code', () => {
    expect(getErrorMessage({ code: 'new_code' }, translateToChinese)).toBe('出了点问题，请重试。');
  });
});

describe('getFieldErrorMessage', () => {
  it('includes the limit', () => {
    const message = getFieldErrorMessage({ code: 'too_long', limit: 30 }, translateToChinese);

    expect(message).toBe('最多 30 个字');
  });
});
