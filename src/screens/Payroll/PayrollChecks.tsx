import BadgeDollarSign from 'lucide-react-native/icons/badge-dollar-sign';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { ListCard, ListRow, NoticeBanner, SectionHeader } from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { useOpenTab } from '@/navigation/useOpenTab';
import { formatCount, formatList, formatMoney } from '@/utils';

import { listAffectedMembers, type MemberIssue } from './MemberIssueSheet';

type Props = {
  onOpenIssue: (issue: MemberIssue) => void;
  payroll: Schema<'Payroll'>;
};

/** What is open, without a rate or unapproved. While the period is unlocked, each row leads to its fix. */
export function PayrollChecks({
  onOpenIssue,
  payroll,
}: Props): null | ReactElement {
  const membership = useMembership();
  const openTab = useOpenTab();
  const { endDate, locked, startDate } = payroll.payPeriod;
  const {
    entryCount,
    openEntryCount,
    unapprovedEntryCount,
    unapprovedPayMinor,
    unratedEntryCount,
  } = payroll.totals;

  function formatNames(issue: MemberIssue): string {
    return formatList(
      listAffectedMembers(payroll, issue).map((member) => member.displayName),
    );
  }

  function openTimesheets(): void {
    openTab('Timesheets', {
      filter: 'unapproved',
      from: startDate,
      to: endDate,
    });
  }

  if (openEntryCount + unapprovedEntryCount + unratedEntryCount === 0) {
    return locked || entryCount === 0 ? null : (
      <NoticeBanner
        message="Every shift is checked out, approved and has a rate."
        tone="positive"
      />
    );
  }

  return (
    <>
      <SectionHeader title={locked ? 'Locked with' : 'Before you lock'} />
      <ListCard>
        {openEntryCount > 0 && (
          <ListRow
            icon={LogOut}
            onPress={() => onOpenIssue('open')}
            subtitle={formatNames('open')}
            title={`${formatCount(openEntryCount, 'shift')} not checked out`}
            tone="negative"
          />
        )}
        {unratedEntryCount > 0 && (
          <ListRow
            icon={BadgeDollarSign}
            onPress={locked ? undefined : () => onOpenIssue('unrated')}
            subtitle={formatNames('unrated')}
            title={`${formatCount(unratedEntryCount, 'shift')} without a rate`}
            tone="caution"
          />
        )}
        {unapprovedEntryCount > 0 && (
          <ListRow
            icon={ClipboardCheck}
            onPress={locked ? undefined : openTimesheets}
            subtitle={`${formatMoney(unapprovedPayMinor, membership)}, included in the total`}
            title={`${formatCount(unapprovedEntryCount, 'shift')} not approved`}
            tone="caution"
          />
        )}
      </ListCard>
    </>
  );
}
