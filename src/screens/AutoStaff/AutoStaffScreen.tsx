import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  IconButton,
  ListSkeleton,
  PagedList,
  SegmentedControl,
  showToast,
  StackScreen,
} from '@/components';
import type { Schema } from '@/data';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import { showErrorToast } from '@/hooks/showErrorToast';
import {
  useApproveProposals,
  useGenerateProposals,
  useStaffPlan,
} from '@/hooks/staffing';
import type { ScreenProps } from '@/navigation/types';
import { useOpenTab } from '@/navigation/useOpenTab';
import { TrialBanner } from '@/screens/shared';
import { formatMonth, formatNumber, getCalendarRange, getToday } from '@/utils';

import { ApprovalSheet } from './ApprovalSheet';
import {
  buildPlanItems,
  computeTotals,
  type PlanItem,
  type ProposalItem,
} from './planItems';
import { AssignedCrewRow, BookingHeader, UnfilledSeatsRow } from './PlanRows';
import { PlanSummary } from './PlanSummary';
import { ProposalRow } from './ProposalRow';
import { SwapSheet } from './SwapSheet';

export function AutoStaffScreen({
  route,
}: ScreenProps<'AutoStaff'>): ReactElement {
  const today = getToday(useMembership().timezone);
  const currentMonth = getCalendarRange('month', today).from;
  const nextMonth = getCalendarRange('month', today, 1).from;
  const [month, setMonth] = useState(
    route.params && route.params.date < nextMonth ? currentMonth : nextMonth,
  );
  const [swappedItem, setSwappedItem] = useState<ProposalItem>();
  const isReadOnly = useIsReadOnly();
  const query = useStaffPlan(month);
  const generation = useGenerateProposals();
  const approval = useApproveProposals();
  const plan = query.data;
  const items = useMemo(() => plan && buildPlanItems(plan), [plan]);
  const isLocked = isReadOnly || generation.isPending || approval.isPending;

  function generateProposals(): void {
    generation.mutate(month, {
      onError: showErrorToast,
      onSuccess: ({ proposals }) => {
        if (proposals.length === 0) {
          showToast('Nobody is free for the open seats.', 'info');
        }
      },
    });
  }

  function renderItem(item: PlanItem): ReactElement {
    if (item.kind === 'crew') {
      return <AssignedCrewRow names={item.names} />;
    }
    if (item.kind === 'unfilled') {
      const canSuggest = !isLocked && plan?.proposals.length !== 0;
      return (
        <UnfilledSeatsRow
          onSuggest={canSuggest ? generateProposals : undefined}
          seats={item.seats}
        />
      );
    }
    // The key resets the row's state when the list recycles its cell.
    return (
      <ProposalRow
        disabled={isLocked}
        item={item}
        key={item.key}
        onSwap={() => setSwappedItem(item)}
      />
    );
  }

  function renderPrimaryAction(): ReactElement | undefined {
    if (!plan || items?.length === 0) {
      return undefined;
    }
    const { acceptedCount } = computeTotals(plan);
    return plan.proposals.length === 0 ? (
      <Button
        busy={generation.isPending}
        disabled={isReadOnly}
        icon={Sparkles}
        label="Suggest crew"
        onPress={generateProposals}
      />
    ) : (
      <Button
        busy={approval.isPending}
        disabled={isReadOnly || generation.isPending || acceptedCount === 0}
        label={`Approve all accepted (${formatNumber(acceptedCount)})`}
        onPress={() => approval.mutateAsync(month).catch(showErrorToast)}
      />
    );
  }

  return (
    <StackScreen
      actions={
        plan?.proposals.length ? (
          <IconButton
            busy={generation.isPending}
            disabled={isLocked}
            icon={RefreshCw}
            label="Suggest again"
            onPress={generateProposals}
          />
        ) : null
      }
      footer={renderPrimaryAction()}
      scroll={false}
      subtitle={formatMonth(month)}
      title="Auto-staff"
    >
      <PagedList
        empty={<NothingToStaff month={month} plan={plan} />}
        getGroupKey={(item) => item.booking.id}
        header={
          <>
            <TrialBanner />
            <SegmentedControl
              disabled={generation.isPending || approval.isPending}
              label="Month"
              onChange={setMonth}
              options={[
                { label: 'This month', value: currentMonth },
                { label: formatMonth(nextMonth), value: nextMonth },
              ]}
              value={month}
            />
            {plan && plan.bookings.length > 0 && (
              <PlanSummary
                disabled={isLocked}
                isGenerating={generation.isPending}
                plan={plan}
              />
            )}
          </>
        }
        items={items}
        keyExtractor={(item) => item.key}
        query={query}
        renderGroupHeader={(item) => <BookingHeader booking={item.booking} />}
        renderItem={renderItem}
        skeleton={<ListSkeleton />}
      />
      {swappedItem && (
        <SwapSheet
          item={swappedItem}
          onClose={() => setSwappedItem(undefined)}
        />
      )}
      {approval.data && (
        <ApprovalSheet onClose={approval.reset} result={approval.data} />
      )}
    </StackScreen>
  );
}

function NothingToStaff({
  month,
  plan,
}: {
  month: string;
  plan: Schema<'StaffPlan'> | undefined;
}): ReactElement {
  const openTab = useOpenTab();
  const action = {
    label: 'Open bookings',
    onPress: () => openTab('Bookings'),
    variant: 'secondary',
  } as const;

  return plan?.bookings.length ? (
    <EmptyState
      action={action}
      icon={CalendarCheck}
      message="Every upcoming booking has its crew."
      title={`${formatMonth(month)} is fully staffed`}
      tone="positive"
    />
  ) : (
    <EmptyState
      action={action}
      icon={CalendarPlus}
      message="Add or import bookings, and Crewpin suggests who should work them."
      title={`No upcoming bookings in ${formatMonth(month)}`}
    />
  );
}
