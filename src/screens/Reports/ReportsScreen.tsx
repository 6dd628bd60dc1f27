import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';

import {
  EmptyState,
  ListSkeleton,
  PagedList,
  SectionHeader,
  StackScreen,
  StaleDataBanner,
} from '@/components';
import type { Breakdown } from '@/data/services/reports';
import { useReport, useReportBreakdown } from '@/hooks/reports';
import { useMembership } from '@/hooks/session';
import { TrialBanner } from '@/screens/shared';
import { getCalendarRange, getToday } from '@/utils';

import { BreakdownRow, getBreakdownKey } from './BreakdownRow';
import { RangeControls } from './RangeControls';
import type { ReportRange } from './reportRange';
import { ReportSkeleton, ReportSummary } from './ReportSummary';

const BREAKDOWNS = {
  bookings: {
    other: 'locations',
    switchLabel: 'By location',
    title: 'Profit by booking',
  },
  locations: {
    other: 'bookings',
    switchLabel: 'By booking',
    title: 'Profit by location',
  },
} as const;

export function ReportsScreen(): ReactElement {
  const { timezone } = useMembership();
  const [range, setRange] = useState<ReportRange>(() => ({
    dates: getCalendarRange('week', getToday(timezone)),
    unit: 'week',
  }));
  const [breakdown, setBreakdown] = useState<Breakdown>('bookings');
  const reportQuery = useReport(range.dates);
  const breakdownQuery = useReportBreakdown(breakdown, range.dates);
  const report = reportQuery.data;
  const { other, switchLabel, title } = BREAKDOWNS[breakdown];
  const isEmpty =
    breakdownQuery.data !== undefined && breakdownQuery.items.length === 0;

  return (
    <StackScreen scroll={false} title="Reports">
      <PagedList
        empty={
          <EmptyState
            icon={ChartColumn}
            message="There are no bookings or hours on these dates. Choose other dates above."
            title="Nothing to report"
          />
        }
        header={
          <>
            {!breakdownQuery.data && <StaleDataBanner query={reportQuery} />}
            <TrialBanner />
            <RangeControls onChange={setRange} range={range} />
            {/* The key clears the chart's selection when the dates change. */}
            {report && (
              <ReportSummary
                key={range.dates.from + range.dates.to}
                report={report}
              />
            )}
            {report && !isEmpty && (
              <SectionHeader
                action={{
                  label: switchLabel,
                  onPress: () => setBreakdown(other),
                }}
                title={title}
              />
            )}
          </>
        }
        items={report && breakdownQuery.items}
        keyExtractor={getBreakdownKey}
        onRefresh={() =>
          Promise.all([reportQuery.refetch(), breakdownQuery.refetch()])
        }
        query={report ? breakdownQuery : reportQuery}
        renderItem={(item) => <BreakdownRow item={item} />}
        skeleton={
          report ? (
            <ListSkeleton count={3} leading="none" />
          ) : (
            <ReportSkeleton />
          )
        }
      />
    </StackScreen>
  );
}
