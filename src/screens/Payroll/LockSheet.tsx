import type { ReactElement } from 'react';

import {
  ConfirmationSheet,
  DetailRow,
  NoticeBanner,
  showToast,
} from '@/components';
import { getErrorMessage, type Schema } from '@/data';
import { useLockPayPeriod } from '@/hooks/payroll';
import { useMembership } from '@/hooks/session';
import { formatPeriod } from '@/screens/shared';
import {
  formatCount,
  formatDate,
  formatDuration,
  formatMoney,
  getToday,
} from '@/utils';

type Props = { onClose: () => void; payroll: Schema<'Payroll'> };

export function LockSheet({
  onClose,
  payroll: { payPeriod, totals },
}: Props): ReactElement {
  const membership = useMembership();
  const lockPeriod = useLockPayPeriod(payPeriod.id);
  const isEarly = getToday(membership.timezone) <= payPeriod.endDate;

  function confirmLock(): void {
    lockPeriod.mutate(undefined, {
      onSuccess: () => {
        onClose();
        showToast('Period locked');
      },
    });
  }

  return (
    <ConfirmationSheet
      busy={lockPeriod.isPending}
      confirmLabel={isEarly ? 'Lock early' : 'Lock'}
      errorMessage={lockPeriod.error && getErrorMessage(lockPeriod.error)}
      message="Its hours and pay can’t be changed until an owner unlocks it."
      onClose={onClose}
      onConfirm={confirmLock}
      title={`Lock ${formatPeriod(payPeriod)}?`}
      visible
    >
      {isEarly && (
        <NoticeBanner
          message={`It runs through ${formatDate(payPeriod.endDate, undefined, 'monthDay')}. Crew can still check in, and those hours go into the next period.`}
          title="This period hasn’t ended"
          tone="caution"
        />
      )}
      <DetailRow
        label="Total pay"
        value={formatMoney(totals.payMinor, membership, { exact: true })}
      />
      <DetailRow label="Hours" value={formatDuration(totals.actualMinutes)} />
      {totals.unapprovedEntryCount > 0 && (
        <DetailRow
          label="Not approved"
          tone="caution"
          value={formatCount(totals.unapprovedEntryCount, 'shift')}
        />
      )}
      {totals.unratedEntryCount > 0 && (
        <DetailRow
          label="Without a rate"
          tone="caution"
          value={formatCount(totals.unratedEntryCount, 'shift')}
        />
      )}
    </ConfirmationSheet>
  );
}
