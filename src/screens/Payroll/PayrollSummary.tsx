import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';

import { AppText, Card, HeroFigure, Row, Stat, StatusChip } from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { formatDuration, formatMoney, getToday, MISSING_VALUE } from '@/utils';

type Props = {
  label: string;
  payroll: Schema<'Payroll'>;
  /** The totals of the period, or of one member. */
  totals: Schema<'PayrollTotals'>;
};

export function PayrollSummary({
  label,
  payroll,
  totals,
}: Props): ReactElement {
  const membership = useMembership();
  const hasOvertime = totals.overtimeMinutes > 0;

  return (
    <Card>
      <HeroFigure
        chip={<PeriodStatusChip period={payroll.payPeriod} />}
        label={label}
        value={formatMoney(totals.payMinor, membership, { exact: true })}
      />
      <Row wrap>
        <Stat label="Regular" value={formatDuration(totals.regularMinutes)} />
        <Stat
          label="Overtime"
          tone={hasOvertime ? 'caution' : 'muted'}
          value={
            hasOvertime ? formatDuration(totals.overtimeMinutes) : MISSING_VALUE
          }
        />
      </Row>
      <AppText tone="muted" variant="caption">
        Overtime starts after {formatDuration(payroll.overtimeThresholdMinutes)}{' '}
        a week. Your payroll provider adds the premium.
      </AppText>
    </Card>
  );
}

function PeriodStatusChip({
  period,
}: {
  period: Schema<'PayPeriod'>;
}): ReactElement {
  const today = getToday(useMembership().timezone);

  if (period.locked) {
    return <StatusChip icon={Lock} label="Locked" tone="positive" />;
  }
  return period.endDate < today ? (
    <StatusChip icon={LockOpen} label="Not locked" tone="caution" />
  ) : (
    <StatusChip
      icon={Clock}
      label={period.startDate > today ? 'Upcoming' : 'In progress'}
      tone="accent"
    />
  );
}
