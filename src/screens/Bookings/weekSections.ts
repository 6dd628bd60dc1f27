import { formatDateRange, getCalendarRange, splitInstant } from '@/utils';

const NAMED_WEEKS = [
  { offset: -1, title: 'Last week' },
  { offset: 0, title: 'This week' },
  { offset: 1, title: 'Next week' },
];

/**
 * Returns a function that names the week, from Monday, of an instant: "This week" or "June 21 – 27".
 * It caches its results, because a list asks several times for each item and zone lookups are slow.
 */
export function createWeekTitleFormatter(
  today: string,
  timeZone: string,
): (instant: string) => string {
  const titlesByMonday = new Map(
    NAMED_WEEKS.map(({ offset, title }) => [
      getCalendarRange('week', today, offset).from,
      title,
    ]),
  );
  const titlesByInstant = new Map<string, string>();

  function formatTitle(instant: string): string {
    const week = getCalendarRange('week', splitInstant(instant, timeZone).date);
    return titlesByMonday.get(week.from) ?? formatDateRange(week);
  }

  return (instant) => {
    const title = titlesByInstant.get(instant) ?? formatTitle(instant);
    titlesByInstant.set(instant, title);
    return title;
  };
}
