import { buildDateRangePresets, type DateRangePreset } from '@/components';
import { usePayPeriods } from '@/hooks/payroll';
import { useMembership } from '@/hooks/session';
import { getCalendarRange, getToday } from '@/utils';

const PERIOD_LABELS = ['This pay period', 'Last pay period'];

/** The first preset is the default. It includes the latest weekend on every day of the week. */
export function useRangePresets(): [DateRangePreset, ...DateRangePreset[]] {
  const { timezone } = useMembership();
  const today = getToday(timezone);
  const periods = usePayPeriods().data ?? [];
  const startedPeriods = periods.filter(({ startDate }) => startDate <= today);
  const periodPresets = PERIOD_LABELS.flatMap((label, index) => {
    const period = startedPeriods[index];
    return period
      ? [{ label, range: { from: period.startDate, to: period.endDate } }]
      : [];
  });

  const defaultRange = {
    from: getCalendarRange('week', today, -1).from,
    to: getCalendarRange('week', today).to,
  };
  // A biweekly pay period can equal the default, and two presets would then show as selected.
  const otherPresets = [
    ...periodPresets,
    ...buildDateRangePresets(timezone),
  ].filter(
    ({ range }) =>
      range.from !== defaultRange.from || range.to !== defaultRange.to,
  );

  return [
    { label: 'This week and last', range: defaultRange },
    ...otherPresets,
  ];
}
