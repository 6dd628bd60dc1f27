import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Page, Schema } from '@/data';
import {
  fetchBreakdown,
  fetchReport,
  type Breakdown,
  type BreakdownItem,
} from '@/data/services/reports';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import type { DateRange } from '@/utils';

export function useReport(range: DateRange): UseQueryResult<Schema<'Report'>> {
  return useQuery({
    queryFn: ({ signal }) => fetchReport(range, signal),
    queryKey: ['reports', 'totals', range],
  });
}

export function useReportBreakdown(
  breakdown: Breakdown,
  range: DateRange,
): PagedQuery<Page<BreakdownItem>> {
  return usePagedQuery({
    fetchPage: (cursor, signal) =>
      fetchBreakdown(breakdown, range, cursor, signal),
    queryKey: ['reports', breakdown, range],
  });
}
