import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components';
import type { Schema } from '@/data';
import { useIsReadOnly, useMembership } from '@/hooks/session';

import { TrialBanner } from '../billing/TrialBanner';

/** Tells a lead or an owner why they cannot change a timesheet row. Otherwise nothing. */
export function EditRestrictionNotice({
  row,
}: {
  row: Schema<'TimesheetRow'>;
}): null | ReactElement {
  const { role } = useMembership();
  const isReadOnly = useIsReadOnly();

  if (row.canEdit || role === 'crew') {
    return null;
  }
  if (isReadOnly) {
    return <TrialBanner />;
  }
  if (row.locked) {
    return (
      <NoticeBanner
        icon={Lock}
        message={
          role === 'owner'
            ? 'Unlock it in Payroll to make changes.'
            : 'An owner can unlock it in Payroll.'
        }
        title="Pay period locked."
        tone="caution"
      />
    );
  }
  return (
    <NoticeBanner
      message={
        row.status === 'cancelled' && !row.timeEntry
          ? 'This shift was cancelled, so it can’t have hours.'
          : 'Only an owner can change or approve the hours of a lead or an owner.'
      }
    />
  );
}
