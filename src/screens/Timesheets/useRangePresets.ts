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

  return [
    {
      label: 'This week and last',
      range: {
        from: getCalendarRange('week', today, -1).from,
        to: getCalendarRange('week', today).to,
      },
    },
    ...periodPresets,
    ...buildDateRangePresets(timezone),
  ];
}
