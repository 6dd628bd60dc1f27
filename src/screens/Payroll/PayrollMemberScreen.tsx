import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import {
  AppText,
  EmptyState,
  IconButton,
  ListSkeleton,
  NoticeBanner,
  PagedList,
  Row,
  StackScreen,
} from '@/components';
import type { Schema } from '@/data';
import { downloadPayrollCsv } from '@/data/services/payroll';
import { usePayroll, usePayrollEntries } from '@/hooks/payroll';
import { useIsReadOnly } from '@/hooks/session';
import { useShareExport } from '@/hooks/useShareExport';
import type { ScreenProps } from '@/navigation/types';
import {
  containsDate,
  formatExportName,
  formatPeriod,
  TrialBanner,
} from '@/screens/shared';
import { formatCount, formatDuration, joinDetails } from '@/utils';

import { PayrollEntryRow } from './PayrollEntryRow';
import { PayrollSkeleton } from './PayrollSkeleton';
import { PayrollSummary } from './PayrollSummary';

type Workweek = Schema<'PayrollWorkweek'>;

export function PayrollMemberScreen({
  navigation,
  route,
}: ScreenProps<'PayrollMember'>): ReactElement {
  const { memberId, payPeriodId } = route.params;
  const isReadOnly = useIsReadOnly();
  const payrollQuery = usePayroll(payPeriodId);
  const entriesQuery = usePayrollEntries(payPeriodId, memberId);
  const shareExport = useShareExport();
  const payroll = payrollQuery.data;
  const member = payroll?.members.find(
    (candidate) => candidate.memberId === memberId,
  );

  function findWorkweek(entry: Schema<'PayrollEntry'>): undefined | Workweek {
    return member?.workweeks.find((workweek) =>
      containsDate(workweek, entry.accountingDate),
    );
  }

  return (
    <StackScreen
      actions={
        payroll &&
        member && (
          <IconButton
            busy={shareExport.isPending}
            icon={Share}
            label="Export CSV"
            onPress={() =>
              shareExport.mutate({
                download: () => downloadPayrollCsv(payPeriodId, memberId),
                fileName: formatExportName('member-payroll', payroll.payPeriod),
              })
            }
          />
        )
      }
      scroll={false}
      subtitle={
        payroll &&
        joinDetails(
          formatPeriod(payroll.payPeriod),
          member?.active === false && 'Deactivated',
        )
      }
      title={member?.displayName ?? 'Pay'}
    >
      <PagedList
        empty={
          <EmptyState
            icon={Wallet}
            message="Go back to choose another period."
            title="No hours in this period"
          />
        }
        getGroupKey={(entry) => findWorkweek(entry)?.startDate ?? ''}
        header={
          <>
            <TrialBanner />
            {payroll && member && (
              <>
                <PayrollSummary label="Pay" payroll={payroll} totals={member} />
                {member.unratedEntryCount > 0 &&
                  !payroll.payPeriod.locked &&
                  !isReadOnly && (
                    <NoticeBanner
                      action={{
                        label: 'Set a rate',
                        onPress: () =>
                          navigation.navigate('MemberDetail', { memberId }),
                      }}
                      message={`Nothing is paid for ${formatCount(member.unratedEntryCount, 'shift')} without an hourly rate.`}
                      tone="caution"
                    />
                  )}
              </>
            )}
          </>
        }
        items={payroll && entriesQuery.items}
        keyExtractor={(entry) => entry.shiftId}
        onRefresh={() =>
          Promise.all([payrollQuery.refetch(), entriesQuery.refetch()])
        }
        query={payroll ? entriesQuery : payrollQuery}
        renderGroupHeader={(entry) => {
          const workweek = findWorkweek(entry);
          return workweek && <WorkweekHeader workweek={workweek} />;
        }}
        renderItem={(entry) => (
          <PayrollEntryRow
            entry={entry}
            onPress={() =>
              navigation.navigate('TimesheetDetail', { shiftId: entry.shiftId })
            }
          />
        )}
        skeleton={
          payroll ? (
            <ListSkeleton count={3} leading="tile" />
          ) : (
            <PayrollSkeleton leading="tile" />
          )
        }
      />
    </StackScreen>
  );
}

function WorkweekHeader({ workweek }: { workweek: Workweek }): ReactElement {
  const { overtimeMinutes, regularMinutes } = workweek;

  return (
    <Row gap="sm" justify="space-between" wrap>
      <AppText role="heading" variant="heading">
        {formatPeriod(workweek)}
      </AppText>
      <AppText
        tone={overtimeMinutes > 0 ? 'caution' : 'muted'}
        variant="caption"
      >
        {formatDuration(regularMinutes)}
        {overtimeMinutes > 0 &&
          ` + ${formatDuration(overtimeMinutes)} overtime`}
      </AppText>
    </Row>
  );
}
