import { api, fetchAllPages, type Page, type Schema } from '@/data';

export type PayPeriod = Schema<'PayPeriod'>;

export function fetchPayPeriods(signal: AbortSignal): Promise<PayPeriod[]> {
  return fetchAllPages((cursor) =>
    api.get('/payperiods', { query: { cursor, limit: 500 }, signal }),
  );
}

export function fetchPayPeriodHistory(
  id: string,
  signal: AbortSignal,
): Promise<Schema<'PayPeriodAuditRecord'>[]> {
  return fetchAllPages((cursor) =>
    api.get('/payperiods/{id}/history', {
      path: { id },
      query: { cursor },
      signal,
    }),
  );
}

export function fetchPayroll(
  id: string,
  signal: AbortSignal,
): Promise<Schema<'Payroll'>> {
  return api.get('/payperiods/{id}/payroll', { path: { id }, signal });
}

export function fetchPayrollEntries(
  path: { id: string; memberId: string },
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Schema<'PayrollEntry'>>> {
  return api.get('/payperiods/{id}/members/{memberId}/entries', {
    path,
    query: { cursor },
    signal,
  });
}

export function lockPayPeriod(id: string): Promise<PayPeriod> {
  return api.post('/payperiods/{id}/lock', { path: { id } });
}

export function unlockPayPeriod(id: string, note: string): Promise<PayPeriod> {
  return api.post('/payperiods/{id}/unlock', { body: { note }, path: { id } });
}

export function downloadPayrollCsv(
  id: string,
  memberId?: string,
): Promise<ArrayBuffer> {
  return api.download('/payperiods/{id}/payroll.csv', {
    path: { id },
    query: { memberId },
  });
}

export function downloadGustoCsv(id: string): Promise<ArrayBuffer> {
  return api.download('/payperiods/{id}/gusto.csv', { path: { id } });
}
