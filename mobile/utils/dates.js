import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';
import { parseISO } from 'date-fns/parseISO';

import i18n from '../locales/i18n';

const DATE_LOCALES = { en: enUS, 'zh-Hans': zhCN, 'zh-Hant': zhTW };

/** Formats a Date or an ISO string. `formatName` is a key of `common.dateFormats`. */
export const formatDate = (value, t, formatName = 'date') => {
  const date = typeof value === 'string' ? parseISO(value) : value;
  return format(date, t(`common.dateFormats.${formatName}`), {
    locale: DATE_LOCALES[i18n.language],
  });
};

/** Formats an ISO string, with its year unless that is the year of `now`. */
export const formatDateTime = (value, t, now = new Date()) =>
  formatDate(value, t, isSameYear(now, parseISO(value)) ? 'dateTime' : 'dateTimeWithYear');

export const formatRelativeTime = (timestamp, t, now = new Date()) => {
  const date = parseISO(timestamp);
  const minuteCount = differenceInMinutes(now, date);
  const hourCount = differenceInHours(now, date);
  const dayCount = differenceInCalendarDays(now, date);

  if (minuteCount < 1) return t('common.relativeTime.now');
  if (hourCount < 1) return t('common.relativeTime.minutes', { amount: minuteCount });
  if (hourCount < 24) return t('common.relativeTime.hours', { amount: hourCount });
  if (dayCount < 2) return t('common.relativeTime.yesterday');
  if (dayCount < 7) return t('common.relativeTime.days', { amount: dayCount });
  return formatDate(date, t, isSameYear(now, date) ? 'monthDay' : 'date');
};
