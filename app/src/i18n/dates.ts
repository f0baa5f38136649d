import type { Language } from '@naranhi/domain/common/language';
import {
  DAY,
  type Day,
  daysBetween,
  HOUR,
  type Instant,
  millisecondsBetween,
  MINUTE,
  seoulDay,
} from '@naranhi/domain/common/time';
import type { TFunction } from 'i18next';

/** Every date and time is Seoul's, wherever the phone is. */
export interface DateWords {
  /** `7 Jan` */
  day(day: Day): string;
  /** `7 Jan`, in any year. */
  monthDay(day: Day): string;
  /** `7 January` */
  longDay(day: Day): string;
  /** `Thu 7 Jan` */
  weekday(day: Day): string;
  /** `14:05` */
  time(moment: Instant): string;
  /** `5 min ago`, `Yesterday`, `2 Jan` */
  ago(moment: Instant, now: Instant): string;
  /** `11 days`, `3 hours` */
  span(start: Instant, end: Instant): string;
}

const LOCALES = { en: 'en-GB', ko: 'ko-KR' };

export function dateWords(t: TFunction, language: Language): DateWords {
  const locale = LOCALES[language];
  const clock = new Intl.DateTimeFormat(locale, {
    timeZone: 'Asia/Seoul',
    hour: language === 'en' ? '2-digit' : 'numeric',
    minute: '2-digit',
  });
  const day = dayFormat(locale, { month: 'short' });
  const noYear = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'short',
  });

  return {
    day,
    monthDay: (date) => noYear.format(new Date(date)),
    longDay: dayFormat(locale, { month: 'long' }),
    weekday: dayFormat(locale, { month: 'short', weekday: 'short' }),
    time: (moment) => clock.format(new Date(moment)),

    ago(moment, now) {
      const elapsed = millisecondsBetween(moment, now);
      const daysAgo = daysBetween(seoulDay(moment), seoulDay(now));
      if (elapsed < MINUTE) return t('common.justNow');
      if (elapsed < HOUR) return t('common.minutesAgo', { count: Math.floor(elapsed / MINUTE) });
      if (daysAgo === 0) return t('common.hoursAgo', { count: Math.floor(elapsed / HOUR) });
      return daysAgo === 1 ? t('common.yesterday') : day(seoulDay(moment));
    },

    span(start, end) {
      const length = millisecondsBetween(start, end);
      if (length >= DAY) return t('common.days', { count: Math.round(length / DAY) });
      if (length >= HOUR) return t('common.hours', { count: Math.floor(length / HOUR) });
      return t('common.minutes', { count: Math.max(1, Math.floor(length / MINUTE)) });
    },
  };
}

/** The year is shown only when it is not this one. */
function dayFormat(locale: string, parts: Intl.DateTimeFormatOptions): (day: Day) => string {
  const options = { timeZone: 'UTC', day: 'numeric', ...parts } as const;
  const thisYear = new Intl.DateTimeFormat(locale, options);
  const otherYear = new Intl.DateTimeFormat(locale, { ...options, year: 'numeric' });
  return (day) => {
    const year = seoulDay(new Date().toISOString()).slice(0, 4);
    return (day.startsWith(year) ? thisYear : otherYear).format(new Date(day));
  };
}
