import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Page, Schema, Topic } from '@/data';
import {
  fetchPayPeriodHistory,
  fetchPayPeriods,
  fetchPayroll,
  fetchPayrollEntries,
  lockPayPeriod,
  unlockPayPeriod,
  type PayPeriod,
} from '@/data/services/payroll';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';

const LOCK_TOPICS: Topic[] = ['attention', 'payroll', 'timesheets'];

/** Every pay period, newest first. */
export function usePayPeriods(): UseQueryResult<PayPeriod[]> {
  return useQuery({
    queryFn: ({ signal }) => fetchPayPeriods(signal),
    queryKey: ['payroll', 'periods'],
  });
}

/** Waits while `payPeriodId` is undefined. */
export function usePayroll(
  payPeriodId: string | undefined,
): UseQueryResult<Schema<'Payroll'>> {
  return useQuery({
    queryFn:
      payPeriodId === undefined
        ? skipToken
        : ({ signal }) => fetchPayroll(payPeriodId, signal),
    queryKey: ['payroll', 'detail', payPeriodId],
  });
}

export function usePayrollEntries(
  payPeriodId: string,
  memberId: string,
): PagedQuery<Page<Schema<'PayrollEntry'>>> {
  return usePagedQuery({
    fetchPage: (cursor, signal) =>
      fetchPayrollEntries({ id: payPeriodId, memberId }, cursor, signal),
    queryKey: ['payroll', 'entries', payPeriodId, memberId],
  });
}

export function usePayPeriodHistory(
  payPeriodId: string,
): UseQueryResult<Schema<'PayPeriodAuditRecord'>[]> {
  return useQuery({
    queryFn: ({ signal }) => fetchPayPeriodHistory(payPeriodId, signal),
    queryKey: ['payroll', 'history', payPeriodId],
  });
}

export function useLockPayPeriod(
  payPeriodId: string,
): UseMutationResult<PayPeriod, Error, void> {
  return useMutation({
    meta: { invalidates: LOCK_TOPICS },
    mutationFn: () => lockPayPeriod(payPeriodId),
  });
}

export function useUnlockPayPeriod(
  payPeriodId: string,
): UseMutationResult<PayPeriod, Error, { note: string }> {
  return useMutation({
    meta: { invalidates: LOCK_TOPICS },
    mutationFn: ({ note }) => unlockPayPeriod(payPeriodId, note),
  });
}
