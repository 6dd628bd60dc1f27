import { useState, type ReactElement } from 'react';

import {
  buildDateRangePresets,
  DateRangeSheet,
  RangeNavigator,
  SegmentedControl,
} from '@/components';
import { useMembership } from '@/hooks/session';
import { getCalendarRange, getToday } from '@/utils';

import {
  formatReportRange,
  getAdjacentRange,
  RANGE_LIMITS,
  type RangeUnit,
  type ReportRange,
} from './reportRange';

const UNIT_OPTIONS = [
  { label: 'Week', value: 'week' },
  { label: 'Month', value: 'month' },
  { label: 'Year', value: 'year' },
  { label: 'Custom', value: 'custom' },
] as const;

type Props = { onChange: (range: ReportRange) => void; range: ReportRange };

export function RangeControls({ onChange, range }: Props): ReactElement {
  const { timezone } = useMembership();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const previousRange = getAdjacentRange(range, -1);
  const nextRange = getAdjacentRange(range, 1);

  function selectUnit(unit: RangeUnit): void {
    if (unit === 'custom') {
      setIsSheetOpen(true);
    } else {
      onChange({ dates: getCalendarRange(unit, getToday(timezone)), unit });
    }
  }

  return (
    <>
      <SegmentedControl
        label="Range"
        onChange={selectUnit}
        options={UNIT_OPTIONS}
        value={range.unit}
      />
      <RangeNavigator
        onChoose={() => setIsSheetOpen(true)}
        onNext={nextRange && (() => onChange(nextRange))}
        onPrevious={previousRange && (() => onChange(previousRange))}
        title={formatReportRange(range)}
        unitName={range.unit === 'custom' ? 'dates' : range.unit}
      />
      <DateRangeSheet
        maxDayCount={RANGE_LIMITS.maxDayCount}
        minimumDate={RANGE_LIMITS.from}
        onChange={(dates) => onChange({ dates, unit: 'custom' })}
        onClose={() => setIsSheetOpen(false)}
        presets={buildDateRangePresets(timezone)}
        value={range.dates}
        visible={isSheetOpen}
      />
    </>
  );
}
