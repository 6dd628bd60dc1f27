import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  IconButton,
  NoticeBanner,
  PagedList,
  Row,
  SectionHeader,
  StackScreen,
} from '@/components';
import { usePayPeriods, usePayroll } from '@/hooks/payroll';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import {
  containsDate,
  formatPeriod,
  PeriodSelector,
  TrialBanner,
} from '@/screens/shared';
import { formatCount, getToday } from '@/utils';

import { ExportSheet } from './ExportSheet';
import { LockSheet } from './LockSheet';
import { MemberIssueSheet, type MemberIssue } from './MemberIssueSheet';
import { PayrollChecks } from './PayrollChecks';
import { PayrollMemberRow } from './PayrollMemberRow';
import { PayrollSkeleton } from './PayrollSkeleton';
import { PayrollSummary } from './PayrollSummary';
import { PeriodHistory } from './PeriodHistory';
import { UnlockSheet } from './UnlockSheet';

type SheetName = 'export' | 'lock' | 'unlock' | MemberIssue;

export function PayrollScreen({
  navigation,
  route,
}: ScreenProps<'Payroll'>): ReactElement {
  const { timezone } = useMembership();
  const isReadOnly = useIsReadOnly();
  // A date rather than an id, so that the selection survives a schedule change.
  const [selectedDate, setSelectedDate] = useState(
    () => route.params?.date ?? getToday(timezone),
  );
  const [openSheet, setOpenSheet] = useState<null | SheetName>(null);
  const periodsQuery = usePayPeriods();
  const periods = periodsQuery.data ?? [];
  const period =
    periods.find((candidate) => containsDate(candidate, selectedDate)) ??
    periods[0];
  const previousPeriod = period && periods[periods.indexOf(period) + 1];
  const isCurrentPeriod = period && containsDate(period, getToday(timezone));
  const payrollQuery = usePayroll(period?.id);
  const payroll = payrollQuery.data;
  const closeSheet = (): void => setOpenSheet(null);
  const isLocked = payroll?.payPeriod.locked === true;

  return (
    <StackScreen
      actions={
        <IconButton
          icon={CalendarCog}
          label="Pay schedule"
          onPress={() => navigation.navigate('PaySchedule')}
        />
      }
      footer={
        payroll && (
          <Row>
            {isLocked && !isReadOnly && (
              <Button
                fill
                icon={LockOpen}
                label="Unlock"
                onPress={() => setOpenSheet('unlock')}
                variant="secondary"
              />
            )}
            <Button
              disabled={payroll.members.length === 0}
              fill
              icon={Share}
              label="Export"
              onPress={() => setOpenSheet('export')}
              variant={isLocked || isReadOnly ? 'primary' : 'secondary'}
            />
            {!isLocked && !isReadOnly && (
              <Button
                fill
                icon={Lock}
                label="Lock period"
                onPress={() =>
                  setOpenSheet(
                    payroll.totals.openEntryCount > 0 ? 'open' : 'lock',
                  )
                }
              />
            )}
          </Row>
        )
      }
      scroll={false}
      title="Payroll"
    >
      <PagedList
        empty={
          <EmptyState
            icon={Wallet}
            message="Hours and pay appear here as your crew check in and out."
            title="No hours in this period"
          />
        }
        footer={payroll && <PeriodHistory payPeriodId={payroll.payPeriod.id} />}
        header={
          <>
            <TrialBanner />
            {period && (
              <PeriodSelector
                onSelect={setSelectedDate}
                periods={periods}
                selectedPeriod={period}
              />
            )}
            {isCurrentPeriod &&
              !isReadOnly &&
              previousPeriod?.locked === false && (
                <NoticeBanner
                  action={{
                    label: 'Review it',
                    onPress: () => setSelectedDate(previousPeriod.startDate),
                  }}
                  message={`${formatPeriod(previousPeriod)} has ended and isn’t locked.`}
                />
              )}
            {payroll && (
              <PayrollSummary
                label="Total pay"
                payroll={payroll}
                totals={payroll.totals}
              />
            )}
            {payroll && payroll.members.length > 0 && (
              <>
                <PayrollChecks onOpenIssue={setOpenSheet} payroll={payroll} />
                <SectionHeader
                  detail={formatCount(
                    payroll.members.length,
                    'person',
                    'people',
                  )}
                  title="Crew"
                />
              </>
            )}
          </>
        }
        items={payroll?.members}
        keyExtractor={(member) => member.memberId}
        onRefresh={() =>
          Promise.all([
            periodsQuery.refetch(),
            period && payrollQuery.refetch(),
          ])
        }
        query={period ? payrollQuery : periodsQuery}
        renderItem={(member) =>
          period && (
            <PayrollMemberRow
              member={member}
              onPress={() =>
                navigation.navigate('PayrollMember', {
                  memberId: member.memberId,
                  payPeriodId: period.id,
                })
              }
            />
          )
        }
        skeleton={<PayrollSkeleton leading="avatar" />}
      />
      {payroll && (
        <>
          {openSheet === 'lock' && (
            <LockSheet onClose={closeSheet} payroll={payroll} />
          )}
          {openSheet === 'unlock' && (
            <UnlockSheet onClose={closeSheet} period={payroll.payPeriod} />
          )}
          {openSheet === 'export' && (
            <ExportSheet
              onClose={closeSheet}

              period={payroll.payPeriod}
            />
          )}
          {(openSheet === 'open' || openSheet === 'unrated') && (
            <MemberIssueSheet
              issue={openSheet}
              onClose={closeSheet}
              payroll={payroll}
            />
          )}
        </>
      )}
    </StackScreen>
  );
}
