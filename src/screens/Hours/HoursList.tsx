import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import {
  AppText,
  Card,
  EmptyState,
  HeroFigure,
  ListCard,
  ListRow,
  ListSkeleton,
  PagedList,
  Row,
  SectionHeader,
  SkeletonBlock,
  SkeletonGroup,
  Stat,
  StatusChip,
} from '@/components';
import type { Schema } from '@/data';
import { useMember } from '@/hooks/members';
import { useMembership } from '@/hooks/session';
import { useOwnHours } from '@/hooks/timesheets';
import {
  formatDuration,
  formatMoney,
  formatNumber,
  MISSING_VALUE,
} from '@/utils';

import { HoursRow } from './HoursRow';

interface Props {
  /** Runs on pull to refresh, beside the refetch of the hours. */
  onRefresh: () => Promise<unknown>;
  /** Undefined for the first pay period. */
  onShowPrevious: (() => void) | undefined;
  period: Schema<'PayPeriod'>;
}

export function HoursList({
  onRefresh,
  onShowPrevious,
  period,
}: Props): ReactElement {
  const query = useOwnHours({ from: period.startDate, to: period.endDate });
  const totals = query.data?.pages[0]?.totals;

  return (
    <PagedList
      empty={
        <EmptyState
          action={
            onShowPrevious && {
              label: 'See the period before',
              onPress: onShowPrevious,
              variant: 'secondary',
            }
          }
          icon={Clock}
          message="Each shift you work appears here with its pay."
          title="No hours in this period"
        />
      }
      header={
        totals && (
          <>
            {totals.rowCount > 0 && (
              <TotalsCard isLocked={period.locked} totals={totals} />
            )}
            <ReliabilityLink />
            {totals.rowCount > 0 && <SectionHeader title="Shifts" />}
          </>
        )
      }
      items={query.items}
      keyExtractor={(row) => row.shiftId}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
      query={query}
      renderItem={(row) => <HoursRow row={row} />}
      skeleton={<HoursSkeleton />}
    />
  );
}

export function HoursSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <SkeletonBlock width="30%" />
        <SkeletonBlock height={40} shape="control" width="60%" />
        <SkeletonBlock width="80%" />
      </Card>
      <ListSkeleton count={4} leading="tile" />
    </SkeletonGroup>
  );
}

function TotalsCard({
  isLocked,
  totals,
}: {
  isLocked: boolean;
  totals: Schema<'TimesheetTotals'>;
}): ReactElement {
  const membership = useMembership();

  return (
    <Card>
      <HeroFigure
        chip={
          isLocked ? (
            <StatusChip icon={Lock} label="Final" tone="positive" />
          ) : (
            <StatusChip icon={Clock} label="So far" tone="accent" />
          )
        }
        label="Your pay"
        value={formatMoney(totals.payMinor, membership, { exact: true })}
      />
      <Row wrap>
        <Stat label="Worked" value={formatDuration(totals.actualMinutes)} />
        <Stat
          label="Contracted"
          value={formatDuration(totals.contractedMinutes)}
        />
      </Row>
      <AppText tone="muted" variant="caption">
        Before tax and any overtime premium.
      </AppText>
    </Card>
  );
}

function ReliabilityLink(): ReactElement {
  const navigation = useNavigation();
  const { memberId } = useMembership();
  const score = useMember(memberId).data?.reliabilityScore ?? null;

  return (
    <ListCard>
      <ListRow
        icon={Gauge}
        onPress={() => navigation.navigate('Reliability', { memberId })}
        subtitle="Last 90 days"
        title="Reliability"
        value={score === null ? MISSING_VALUE : formatNumber(score)}
      />
    </ListCard>
  );
}
