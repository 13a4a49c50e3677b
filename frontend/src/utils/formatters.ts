import type { Language } from '@carrel/common/languages';

const DATE_FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  shortDate: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  dateTime: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Keeps a code or a fraction in left-to-right order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

export function formatDuration(totalSeconds: number): string {
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  return isolateLeftToRight(`${Math.floor(totalSeconds / 60)}:${seconds}`);
}

/** Uses only the Intl classes that Hermes provides. */
export function createFormatters(language: Language) {
  // Constructing a DateTimeFormat is slow, and lists format a date per row.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });

  function formatDate(date: Date, style: keyof typeof DATE_FORMATS, timeZone?: string): string {
    const key = `${style}:${timeZone}`;
    const format =
      dateFormats.get(key) ??
      new Intl.DateTimeFormat(language, { ...DATE_FORMATS[style], timeZone });
    dateFormats.set(key, format);
    return format.format(date);
  }

  return {
    formatDate,
    /** The time for today, otherwise the date. */
    formatRecentDate: (date: Date) =>
      formatDate(date, isSameDay(date, new Date()) ? 'time' : 'shortDate'),
    formatNumber: (value: number) => numberFormat.format(value),
    formatFraction: (value: number, total: number) =>
      isolateLeftToRight(`${numberFormat.format(value)}/${numberFormat.format(total)}`),
  };
}
