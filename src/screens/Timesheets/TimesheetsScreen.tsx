import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import {
  DateRangeSheet,
  IconButton,
  SegmentedControl,
  TabScreen,
  type Option,
} from '@/components';
import type { Schema } from '@/data';
import { downloadTimesheet } from '@/data/services/timesheets';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import { useTimesheet, type TimesheetFilter } from '@/hooks/timesheets';
import { useShareExport } from '@/hooks/useShareExport';
import type { ScreenProps } from '@/navigation/types';
import {
  formatDateRange,
  formatNumber,
  joinDetails,
  type DateRange,
} from '@/utils';

import { ApproveAllButton, OpenPayrollButton } from './FooterButtons';
import { TimesheetList } from './TimesheetList';
import { useRangePresets } from './useRangePresets';

/** The API's limit on a range. */
const MAX_DAY_COUNT = 3660;

export function TimesheetsScreen({
  navigation,
  route,
}: ScreenProps<'Timesheets'>): ReactElement {
  const { role } = useMembership();
  const isReadOnly = useIsReadOnly();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const [chosenRange, setChosenRange] = useState<DateRange>();
  const csvExport = useShareExport();

  const presets = useRangePresets();
  const [defaultPreset] = presets;
  const filter = route.params?.filter ?? 'all';
  const tabRange = chosenRange ?? defaultPreset.range;
  const range = {
    from: route.params?.from ?? tabRange.from,
    to: route.params?.to ?? tabRange.to,
  };
  const query = useTimesheet(range, filter);
  const totals = query.data?.pages[0]?.totals;

  function chooseRange(nextRange: DateRange): void {
    setChosenRange(nextRange);
    navigation.setParams({ from: undefined, to: undefined });
  }

  function renderFooter(): null | ReactElement {
    if (!totals || totals.rowCount === 0 || isReadOnly) {
      return null;
    }
    if (totals.approvableCount > 0) {
      return (
        <ApproveAllButton
          count={totals.approvableCount}
          disabled={query.isPlaceholderData}
          range={range}
        />
      );
    }
    return role === 'owner' && totals.unapprovedCount === 0 ? (
      <OpenPayrollButton date={query.items[0]?.date} />
    ) : null;
  }

  return (
    <TabScreen
      actions={
        <>
          <IconButton
            icon={CalendarRange}
            label="Choose dates"
            onPress={() => setIsChoosingRange(true)}
          />
          <IconButton
            busy={csvExport.isPending}
            icon={Share}
            label="Export CSV"
            onPress={() =>
              csvExport.mutate({
                download: () => downloadTimesheet(range),
                fileName: `timesheets-${range.from}-to-${range.to}.csv`,
              })
            }
          />
        </>
      }
      footer={renderFooter()}
      scroll={false}
      subtitle={formatDateRange(range)}
      title="Timesheets"
      toolbar={
        <SegmentedControl
          label="Filter"
          onChange={(value) => navigation.setParams({ filter: value })}
          options={buildFilterOptions(totals)}
          value={filter}
        />
      }
    >
      <TimesheetList
        filter={filter}
        key={joinDetails(range.from, range.to, filter)}
        onChooseRange={() => setIsChoosingRange(true)}
        query={query}
      />
      <DateRangeSheet
        maxDayCount={MAX_DAY_COUNT}
        onChange={chooseRange}
        onClose={() => setIsChoosingRange(false)}
        presets={presets}
        value={range}
        visible={isChoosingRange}
      />
    </TabScreen>
  );
}

function buildFilterOptions(
  totals: Schema<'TimesheetTotals'> | undefined,
): Option<TimesheetFilter>[] {
  const options = [
    { count: totals?.rowCount, name: 'All', value: 'all' },
    { count: totals?.flaggedCount, name: 'Flagged', value: 'flagged' },
    { count: totals?.unapprovedCount, name: 'To approve', value: 'unapproved' },
  ] as const;
  return options.map(({ count, name, value }) => ({
    label: joinDetails(name, count !== undefined && formatNumber(count)),
    value,
  }));
}
